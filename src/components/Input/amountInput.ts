import { formatAuctionAmount } from '../../../domain/amountFormat';
import type { AmountUnit } from '../../../domain/schemas/auction';

/** The initial text of an AmountField. Units other than INR use a number pad, which has no comma. */
export function formatAmountInput(amount: number, unit: AmountUnit): string {
  return unit === 'INR' ? formatAuctionAmount(amount, unit) : String(amount);
}
