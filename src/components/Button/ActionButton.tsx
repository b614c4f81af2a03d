import { clsx } from 'clsx';
import type { ComponentType } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { AppText, type TextTone, type TextVariant } from '../Text/AppText';

/** A lucide icon, or artwork with the same props. */
export type IconComponent = ComponentType<{ size: number; color: string }>;

interface Appearance {
  className: string;
  tone: TextTone;
}

const VARIANTS = {
  primary: { className: 'border-action bg-action', tone: 'text' },
  secondary: { className: 'border-borderActive bg-surface', tone: 'text' },
  highlight: { className: 'border-highlight bg-highlight', tone: 'onHighlight' },
  danger: { className: 'border-danger/40 bg-danger/15', tone: 'danger' },
  light: { className: 'border-text bg-text', tone: 'background' },
  link: { className: 'border-transparent', tone: 'actionText' },
} satisfies Record<string, Appearance>;

/** Not dimmed, because the label of a disabled button often gives the reason. */
const DISABLED_APPEARANCES = {
  filled: { className: 'border-transparent bg-actionText/15', tone: 'textSubtle' },
  link: { className: 'border-transparent', tone: 'textSubtle' },
} satisfies Record<string, Appearance>;

const SIZES = {
  compact: { className: 'min-h-11 gap-1.5 px-3.5', textVariant: 'captionStrong', iconSize: 16 },
  regular: { className: 'min-h-[54px] gap-2 px-5', textVariant: 'heading', iconSize: 20 },
} satisfies Record<string, { className: string; textVariant: TextVariant; iconSize: number }>;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  /** The screen must say why, in the label or beside the button. */
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** Ignores presses, also one that has already begun, without a change of appearance. */
  isLocked?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isDisabled = false,
  isPending = false,
  isLocked = false,
  accessibilityLabel = label,
  className,
}: ActionButtonProps) {
  const disabledAppearance = DISABLED_APPEARANCES[variant === 'link' ? 'link' : 'filled'];
  const appearance = isDisabled ? disabledAppearance : VARIANTS[variant];
  const { tone } = appearance;
  const { textVariant, iconSize } = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending || isLocked}
      onPress={isLocked ? undefined : () => onPress()}
      className={clsx(
        'flex-row items-center justify-center rounded-full border py-1.5 active:opacity-70',
        appearance.className,
        SIZES[size].className,
        className,
      )}
    >
      {isPending && <ActivityIndicator size="small" color={colors[tone]} />}
      {Icon && !isPending && (
        <View>
          <Icon size={iconSize} color={colors[tone]} />
        </View>
      )}
      <AppText variant={textVariant} tone={tone} numberOfLines={2} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
