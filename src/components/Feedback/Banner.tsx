import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, getTintColor } from '../../theme/tokens';
import type { IconComponent } from '../Button/ActionButton';
import { AppText, type TextTone } from '../Text/AppText';

interface BannerProps {
  icon: IconComponent;
  tone: TextTone;
  title: string;
  message?: string;
  onPress?(): void;
}

/** A condition that lasts, such as being offline. A passing event is a toast. */
export function Banner({ icon: Icon, tone, title, message, onPress }: BannerProps) {
  useAnnouncement(title);
  const content = (
    <View
      className="min-h-9 flex-row items-center gap-2.5 rounded-input px-3 py-2"
      style={{ backgroundColor: getTintColor(tone) }}
    >
      <Icon size={16} color={colors[tone]} />
      <AppText role="alert" variant="caption" tone={tone} className="flex-1">
        <AppText variant="captionStrong" tone={tone}>
          {title}
        </AppText>
        {message !== undefined && ` ${message}`}
      </AppText>
      {onPress && <ChevronRight size={16} color={colors[tone]} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={message === undefined ? title : `${title} ${message}`}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
