import { View } from 'react-native';
import { colors, getTintColor } from '../../theme/tokens';
import { AppText, type TextTone } from './AppText';

interface BadgeProps {
  label: string;
  tone: TextTone;
  hasDot?: boolean;
}

export function Badge({ label, tone, hasDot = false }: BadgeProps) {
  return (
    <View
      className="shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: getTintColor(tone) }}
    >
      {hasDot && (
        <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[tone] }} />
      )}
      <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
