import { View } from 'react-native';
import { AppText } from '../Text/AppText';

/** The last line of a pressable card. `actionLabel` names what pressing the card does. */
export function CardFooter({ summary, actionLabel }: { summary: string; actionLabel: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <AppText variant="caption" tone="textSubtle" className="flex-1">
        {summary}
      </AppText>
      <AppText variant="captionStrong" tone="actionText">
        {actionLabel}
      </AppText>
    </View>
  );
}
