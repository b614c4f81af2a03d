import { deburr } from 'es-toolkit';
import { getLotTitle } from './lotText';
import type { Lot } from './schemas/lot';

const NON_ASCII_PATTERN = /[^ -~]+/g;

/** `deburr` loops over each character, which is too slow for all the text of 5,000 lots. */
function normalizeText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, deburr).toLowerCase();
}

/** The items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return words.every(word => text.includes(word));
  });
}

/** Searches the title and the role. */
export function searchLots(lots: readonly Lot[], query: string): Lot[] {
  return filterByQuery(lots, query, lot => `${getLotTitle(lot)} ${lot.role ?? ''}`);
}
