import type { AmountUnit } from './schemas/auction';

export const LAKH = 100_000;
export const CRORE = 10_000_000;

export const UNIT_SYMBOLS: Record<AmountUnit, string> = {
  points: '',
  INR: '₹',
  USD: '$',
  EUR: '€',
  GBP: '£',
};

const NO_BREAK_SPACE = '\u00A0';
const westernFormat = new Intl.NumberFormat('en-US');
const indianFormat = new Intl.NumberFormat('en-IN');

export function formatInteger(value: number): string {
  return westernFormat.format(value);
}

/** Uses crore or lakh only where two decimals state `amount` exactly: a bid is never rounded. */
function formatRupees(amount: number): string {
  const [scale, suffix] = amount >= CRORE ? [CRORE, 'Cr'] : [LAKH, 'L'];
  if (amount < LAKH || amount % (scale / 100) !== 0) return indianFormat.format(amount);
  return `${indianFormat.format(amount / scale)}${NO_BREAK_SPACE}${suffix}`;
}

export function formatAuctionAmount(amount: number, unit: AmountUnit): string {
  return UNIT_SYMBOLS[unit] + (unit === 'INR' ? formatRupees(amount) : formatInteger(amount));
}
