import { deburr } from 'es-toolkit';
import type { PreviewLot } from './preview';

function getNameKey(label: string): string {
  return deburr(label).toLowerCase();
}

/** A note for each lot whose name the list or the auction already has. */
export function findRepeatedNames(
  lots: PreviewLot[],
  existingLots: { label: string }[],
): Map<PreviewLot, string> {
  const existingKeys = new Set(existingLots.map(lot => getNameKey(lot.label)));
  const firstLotsByKey = new Map<string, PreviewLot>();
  const notes = new Map<PreviewLot, string>();
  for (const lot of lots) {
    const key = getNameKey(lot.label);
    const firstLot = firstLotsByKey.get(key);
    if (existingKeys.has(key)) {
      notes.set(lot, 'Already in this auction');
    } else if (firstLot) {
      notes.set(lot, `Also on line ${firstLot.lineNumber}`);
      if (!notes.has(firstLot)) notes.set(firstLot, `Also on line ${lot.lineNumber}`);
    } else {
      firstLotsByKey.set(key, lot);
    }
  }
  return notes;
}
