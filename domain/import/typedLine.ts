import { partition } from 'es-toolkit';
import { isAmountText } from '../amountParsing';
import {
  isContactDetail,
  isMostlyDistinct,
  isPhoneNumber,
  isRoleText,
  isSingleWord,
  isTrueForMost,
} from './cellPatterns';
import { normalizeCell } from './sourceRows';

/** A comma or a slash is handled apart, because either can be part of a name. */
const SEPARATOR_PATTERN = /\s[=@]\s|\s-(?!\d)|-\s|[\t;|:()[\]–—]/;
const TRAILING_AMOUNT_PATTERN =
  /^(.*?[^\d\s,])(?: ?-| )((?:[$€£₹]|rs\.?|inr)? ?\d[\d.,]*(?: ?[^\d\s]+)?)$/i;
const PLAIN_NUMBER_PATTERN = /^[\d.,]+$/;
const BASE_PRICE_LABEL_PATTERN = /\b(base price|base|bp)[\s:=-]*(?=[$€£₹\d]|rs\b)/gi;
/** A number that its label marks as something other than a base price. */
const OTHER_NUMBER_PATTERN =
  /\b(age|jersey)[\s:=#-]*\d+|\bsold\b\D*\d[\d.,]*( ?[a-z]+)?|\d+ ?(yrs?|years?)\b( old)?/gi;
const MAX_ROLE_COUNT = 12;

/** What the list as a whole shows about its lines. */
interface LineStyle {
  /** In "Arjun Mehta 500" the number is a price; in "Player 1" it is part of the name. */
  hasTrailingPrices: boolean;
  /** In "Arjun Mehta Batter" the last word is a role; in a lone "Tom Bowler" it is a surname. */
  hasTrailingRoles: boolean;
  /** The word after a comma recurs, as a role does and the given name in "D'Souza, Neil" does not. */
  hasRoleAfterComma: boolean;
}

/** "Arjun Mehta 50k" gives its text and its amount; null if it does not end in an amount. */
function splitTrailingAmount(text: string): [text: string, amountText: string] | null {
  const [, leadingText, amountText] = TRAILING_AMOUNT_PATTERN.exec(text) ?? [];
  if (!leadingText || !amountText || isAmountText(text)) return null;
  return isAmountText(amountText) ? [leadingText, amountText] : null;
}

function removeTrailingAmount(text: string): string {
  return splitTrailingAmount(text)?.[0] ?? text;
}

/** "Sam Okafor Fast bowler" gives its name and its role; null if it does not end in a role. */
function splitTrailingRole(text: string): [name: string, role: string] | null {
  const index = [...text.matchAll(/[ -]/g)].find(match =>
    isRoleText(text.slice(match.index)),
  )?.index;
  return index ? [text.slice(0, index), text.slice(index + 1)] : null;
}

export function detectLineStyle(lines: string[]): LineStyle {
  const textsBeforeAmount = lines.flatMap(line => splitTrailingAmount(line)?.[0] ?? []);
  const textsAfterComma = lines
    .flatMap(line => line.split(', ')[1] ?? [])
    .filter(text => !isAmountText(text));
  return {
    hasTrailingPrices:
      textsBeforeAmount.length > lines.length / 2 && isMostlyDistinct(textsBeforeAmount),
    hasTrailingRoles: isTrueForMost(
      lines,
      line => splitTrailingRole(removeTrailingAmount(line)) !== null,
    ),
    hasRoleAfterComma:
      new Set(textsAfterComma).size <= Math.min(textsAfterComma.length / 2, MAX_ROLE_COUNT),
  };
}

/** Replaces contact details, ages, sold prices and the label of a base price with a separator. */
function removeUnusedDetails(line: string): string {
  return line
    .replace(/\+?\d(?:[ -]?\d){7,}/g, digits => (isPhoneNumber(digits) ? '\t' : digits))
    .replace(/[^\s,;|]+/g, word => (isContactDetail(word) ? '\t' : word))
    .replace(OTHER_NUMBER_PATTERN, '\t')
    .replace(BASE_PRICE_LABEL_PATTERN, '\t');
}

/** A slash also joins a pair, "Ana / Luis", so it separates only a role or an amount. */
function splitOnSlashes(field: string): string[] {
  const parts = field.split(' / ');
  const detailIndex = parts.findIndex(part => isRoleText(part) || isAmountText(part));
  return detailIndex > 0
    ? [parts.slice(0, detailIndex).join(' / '), ...parts.slice(detailIndex)]
    : [field];
}

function splitOnCommas(field: string): string[] {
  return field
    .replace(/(\D),/g, '$1\t')
    .split(/\t|,(?!\d)/)
    .map(normalizeCell)
    .filter(Boolean);
}

function splitFields(line: string, style: LineStyle): string[] {
  const [firstParts = [], ...otherParts] = removeUnusedDetails(line)
    .split(SEPARATOR_PATTERN)
    .flatMap(splitOnSlashes)
    .map(splitOnCommas)
    .filter(parts => parts.length > 0);
  const [surname = '', secondPart, ...laterParts] = firstParts;
  const isInvertedName =
    secondPart !== undefined &&
    !style.hasRoleAfterComma &&
    !/^\W?\d/.test(secondPart) &&
    !isAmountText(secondPart) &&
    !isRoleText(removeTrailingAmount(secondPart)) &&
    (laterParts.length === 0 || isSingleWord(surname));
  const nameParts = isInvertedName ? [`${surname}, ${secondPart}`, ...laterParts] : firstParts;
  return [...nameParts, ...otherParts.flat()];
}

/** Splits an amount that only a space separates from the last field. */
function splitLastField(fields: string[], style: LineStyle): string[] {
  const parts = splitTrailingAmount(fields.at(-1) ?? '');
  if (!parts) return fields;
  const [text, amountText] = parts;
  const isPriceExpected = fields.length === 1 ? style.hasTrailingPrices : isRoleText(text);
  return isPriceExpected || !PLAIN_NUMBER_PATTERN.test(amountText)
    ? [...fields.slice(0, -1), ...parts]
    : fields;
}

/** Splits a line such as "Arjun Mehta - Batter - 50k" into its name, role and reversed numbers. */
export function splitTypedLine(line: string, style: LineStyle): string[] {
  const [firstField = '', ...details] = splitLastField(splitFields(line, style), style);
  const [numbers, otherFields] = partition(
    details,
    field => isAmountText(field) || /^[-\d]\d/.test(field),
  );
  const nameAndRole =
    style.hasTrailingRoles && otherFields.length === 0 && splitTrailingRole(firstField);
  const [name = '', ...texts] = nameAndRole || [firstField, ...otherFields];
  const role = texts.find(isRoleText) ?? texts[0] ?? '';
  // In "Name - Batter - TBD" the last field stands where a price would, and must not go unnoticed.
  const priceFields = numbers.length === 0 && texts[0] === role ? texts.slice(1) : numbers;
  return [name, role, ...priceFields.reverse()];
}
