import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/tokens';
import { AppText } from '../Text/AppText';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <CircleAlert size={15} color={colors.danger} />
      <AppText role="alert" variant="captionStrong" tone="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
