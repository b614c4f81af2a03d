import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { actionGlow } from '../../../theme/tokens';
import { FittedAmount } from '../motion/FittedAmount';

/** Two lines at this scale fill the button, whose height never changes. */
const MAX_LABEL_SCALE = 1.3;

interface BidButtonProps {
  amountText: string;
  /** Why the button is disabled; null enables it. */
  disabledLabel: string | null;
  isLeading: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function BidButton({
  amountText,
  disabledLabel,
  isLeading,
  isLocked,
  onPress,
}: BidButtonProps) {
  const canBid = disabledLabel === null;
  const isPressable = canBid && !isLocked;
  const disabledClass = isLeading
    ? 'border-success/50 bg-success/15'
    : 'border-transparent bg-actionText/15';
  return (
    <Pressable
      role="button"
      aria-label={disabledLabel ?? `Bid ${amountText}`}
      disabled={!isPressable}
      // `disabled` does not cancel a press that began before the amount changed.
      onPress={isPressable ? () => onPress() : undefined}
      className={clsx(
        'h-16 flex-1 items-center justify-center rounded-full border px-3 active:opacity-70',
        canBid ? 'border-action bg-action' : disabledClass,
      )}
      style={canBid ? actionGlow : undefined}
    >
      {canBid ? (
        <FittedAmount text={`BID ${amountText}`} tone="text" maxFontSize={30} isCentered />
      ) : (
        <AppText
          variant="bodyStrong"
          tone={isLeading ? 'success' : 'textSubtle'}
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="text-center"
        >
          {disabledLabel}
        </AppText>
      )}
    </Pressable>
  );
}
