import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { getLotTitle } from '../../../domain/lotText';
import type { AmountUnit } from '../../../domain/schemas/auction';
import type { Lot, LotStatus } from '../../../domain/schemas/lot';
import { colors } from '../../theme/tokens';
import { LotAvatar } from '../Artwork/LotAvatar';
import { AppText, type TextTone } from '../Text/AppText';

const AMOUNT_TONES: Record<LotStatus, TextTone> = {
  pending: 'text',
  open: 'text',
  sold: 'highlight',
  unsold: 'textSubtle',
};

interface LotRowProps {
  lot: Lot;
  unit: AmountUnit;
  /** Defaults to the lot's role. */
  subtitle?: string | null;
  /** Outside the pressable area, so it can be a control of its own, such as a drag handle. */
  trailing?: ReactNode;
  /** Makes a pressable row a checkbox. */
  isChecked?: boolean;
  onPress?(): void;
}

/** A lot with its price in gold once sold, and otherwise its base price. It has no side padding. */
export function LotRow({
  lot,
  unit,
  subtitle = lot.role,
  trailing,
  isChecked,
  onPress,
}: LotRowProps) {
  const amount = formatAuctionAmount(lot.soldPrice ?? lot.basePrice, unit);
  const label = [getLotTitle(lot), subtitle, amount].filter(Boolean).join(', ');
  const content = (
    <View className="min-h-[60px] flex-row items-center gap-3 py-2">
      <LotAvatar lot={lot} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-28">
          <AppText variant="bodyStrong" numberOfLines={3} className="text-left">
            {getLotTitle(lot)}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone="textSubtle" numberOfLines={2} className="text-left">
              {subtitle}
            </AppText>
          )}
        </View>
        <AppText variant="displaySmall" tone={AMOUNT_TONES[lot.status]}>
          {amount}
        </AppText>
      </View>
      {isChecked === true && <SquareCheck size={22} color={colors.actionText} />}
      {isChecked === false && <Square size={22} color={colors.textPlaceholder} />}
    </View>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          aria-label={label}
          onPress={() => onPress()}
          className="flex-1 active:opacity-70"
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={label} className="flex-1">
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
