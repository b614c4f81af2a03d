import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '../../theme/tokens';
import type { IconComponent } from '../Button/ActionButton';
import { AppText } from '../Text/AppText';

export interface ListRowProps {
  title: string;
  /** For a disabled row, the reason. */
  subtitle?: string;
  icon?: IconComponent;
  /** Artwork before the text, where an icon is not enough. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  onPress,
  trailing = onPress && <ChevronRight size={18} color={colors.textSubtle} />,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps) {
  // The subtitle of a disabled row gives the reason, so it keeps its contrast.
  const dimmingClass = clsx(isDisabled && 'opacity-50');
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-3 py-2">
      {Icon && (
        <View className={dimmingClass}>
          <Icon size={20} color={isDestructive ? colors.danger : colors.actionText} />
        </View>
      )}
      {leading && <View className={dimmingClass}>{leading}</View>}
      <View className="flex-1">
        <AppText
          variant={leading ? 'bodyStrong' : 'body'}
          tone={isDestructive ? 'danger' : 'text'}
          numberOfLines={2}
          className={clsx('text-left', dimmingClass)}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="textSubtle" className="text-left">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
