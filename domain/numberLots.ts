import { range } from 'es-toolkit';
import type { LotDetails } from './schemas/lot';

/** The number after the highest in a number draft, or 1 if it has no lots. */
export function getNextNumber(lots: readonly LotDetails[]): number {
  const numbers = lots.map(lot => Number(lot.label)).filter(Number.isSafeInteger);
  return Math.max(0, ...numbers) + 1;
}

export function createNumberLots(firstNumber: number, count: number, basePrice: number) {
  return range(firstNumber, firstNumber + count).map((number): LotDetails => ({
    label: String(number),
    role: null,
    basePrice,
  }));
}
