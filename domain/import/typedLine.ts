import { partition } from 'es-toolkit';
import { isAmountText } from '../amountParsing';
import { isContactDetail, isPhoneNumber, isRoleText, isSingleWord } from './cellPatterns';
import { normalizeCell } from './sourceRows';

/** Commas are split later, because one can be part of a name or of a number. */
const SEPARATOR_PATTERN = /\s[=@/]\s|\s-|-\s|[\t;|:()[\]–—]/;
const TRAILING_AMOUNT_PATTERN =
  /^(.*?[^\d\s,])(?: ?-| )((?:[$€£₹]|rs\.?|inr)? ?\d[\d.,]*(?: ?[^\d\s]+)?)$/i;

/** What the list as a whole shows about its lines. */
export interface LineStyle {
  /** In "Arjun Mehta 500" the number is a price; in "Player 1" it is part of the name. */
  hasTrailingPrices: boolean;
  /** The word after a comma recurs, as a role does and the given name in "D'Souza, Neil" does not. */
  hasRoleAfterComma: boolean;
}

/** "Arjun Mehta 50k" gives its text and its amount; null if it does not end in an amount. */
export function splitTrailingAmount(text: string): [text: string, amountText: string] | null {
  const [, leadingText, amountText] = TRAILING_AMOUNT_PATTERN.exec(text) ?? [];
  if (!leadingText || !amountText || isAmountText(text)) return null;
  return isAmountText(amountText) ? [leadingText, amountText] : null;
}

function removeContactDetails(line: string): string {
  return line
    .replace(/\+?\d(?:[ -]?\d){7,}/g, digits => (isPhoneNumber(digits) ? '\t' : digits))
    .replace(/[^\s,;|]+/g, word => (isContactDetail(word) ? '\t' : word));
}

function splitOnCommas(field: string): string[] {
  return field
    .replace(/(\D),/g, '$1\t')
    .split(/\t|,(?!\d)/)
    .map(normalizeCell)
    .filter(Boolean);
}

function splitFields(line: string, style: LineStyle): string[] {
  const [firstParts = [], ...otherParts] = removeContactDetails(line)
    .split(SEPARATOR_PATTERN)
    .map(splitOnCommas)
    .filter(parts => parts.length > 0);
  const [surname = '', secondPart, ...laterParts] = firstParts;
  const isInvertedName =
    secondPart !== undefined &&
    !style.hasRoleAfterComma &&
    !isAmountText(secondPart) &&
    !isRoleText(splitTrailingAmount(secondPart)?.[0] ?? secondPart) &&
    (laterParts.length === 0 || isSingleWord(surname));
  const nameParts = isInvertedName ? [`${surname}, ${secondPart}`, ...laterParts] : firstParts;
  return [...nameParts, ...otherParts.flat()];
}

/** Splits a line such as "Arjun Mehta - Batter - 50k" into its name, role and numbers, last first. */
export function splitTypedLine(line: string, style: LineStyle): string[] {
  const [name = '', ...details] = splitFields(line, style).flatMap((field, index, fields) => {
    const parts = index === fields.length - 1 ? splitTrailingAmount(field) : null;
    if (!parts) return [field];
    const isPartOfName = index === 0 && /^\d+$/.test(parts[1]) && !style.hasTrailingPrices;
    const isPartOfLabel = index > 0 && /^\d+$/.test(parts[1]) && !isRoleText(parts[0]);
    return isPartOfName || isPartOfLabel ? [field] : parts;
  });
  const [numbers, texts] = partition(
    details,
    field => isAmountText(field) || /^-?\d{2}/.test(field),
  );
  const role = texts.find(isRoleText) ?? texts[0] ?? '';
  // In "Name - Batter - TBD" the last field stands where a price would, and must not go unnoticed.
  const priceFields = numbers.length === 0 && texts[0] === role ? texts.slice(1) : numbers;
  return [name, role, ...priceFields.reverse()];
}
