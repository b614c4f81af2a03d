import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { AppText } from '../Text/AppText';

interface OptionRowProps {
  title: string;
  /** For a disabled option, the reason. */
  subtitle: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One choice of a radio group, as a card. */
export function OptionRow({
  title,
  subtitle,
  leading,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionRowProps) {
  const UnselectedIcon = isDisabled ? Lock : Circle;
  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[62px] flex-row items-center gap-3 rounded-card border px-4 py-2 active:opacity-70',
        isSelected ? 'border-action bg-action/15' : 'border-border bg-surface',
      )}
    >
      {leading && <View className={clsx(isDisabled && 'opacity-50')}>{leading}</View>}
      <View className="flex-1">
        <AppText
          variant="bodyStrong"
          tone={isDisabled ? 'textSubtle' : 'text'}
          numberOfLines={2}
          className="text-left"
        >
          {title}
        </AppText>
        <AppText variant="caption" tone="textSubtle">
          {subtitle}
        </AppText>
      </View>
      {isSelected ? (
        <CircleCheck size={22} color={colors.actionText} />
      ) : (
        <UnselectedIcon size={22} color={colors.textPlaceholder} />
      )}
    </Pressable>
  );
}
