import { isAmountText } from '../amountParsing';
import { isPhoneNumber, isTrueForMost } from './cellPatterns';
import type { Column } from './columns';
import { findNoteMultiplier, findTitleMultiplier } from './headerTitles';
import type { ImportTable } from './table';

const AGE_RANGE = { min: 14, max: 65, roundStep: 5 };
const YEAR_RANGE = { min: 1940, max: 2040, roundStep: 50 };

/** `uncertainColumn` might hold the base prices, which only the host can tell. */
interface PriceDetection {
  column?: Column;
  uncertainColumn?: Column;
}

function hasAmounts({ values }: Column): boolean {
  return (
    values.filter(isAmountText).length >= values.length / 2 && !isTrueForMost(values, isPhoneNumber)
  );
}

/** A long column is sampled at a fixed stride, so serial numbers can step by more than 1. */
function hasSerialNumbers({ values }: Column): boolean {
  const steps = values.slice(1).map((value, index) => Number(value) - Number(values[index]));
  const isEvenlySpaced = steps.length > 1 && steps.every(step => step > 0 && step === steps[0]);
  return isTrueForMost(steps, step => step === 1) || (isEvenlySpaced && Number(values[0]) <= 1);
}

/** True for plain numbers within the range that are not all round, as a list's base prices tend to be. */
function fitsRange({ values }: Column, { min, max, roundStep }: typeof AGE_RANGE): boolean {
  const numbers = values.filter(isAmountText).map(Number);
  return (
    numbers.every(number => number >= min && number <= max) &&
    numbers.some(number => number % roundStep !== 0)
  );
}

function detectUntitledPriceColumn(columns: Column[], nameIndex: number): PriceDetection {
  const numericColumns = columns.filter(hasAmounts);
  const columnsWithUnit = numericColumns.filter(({ values }) =>
    values.some(value => isAmountText(value) && /[^\d.]/.test(value)),
  );
  const candidates =
    columnsWithUnit.length > 0
      ? columnsWithUnit
      : numericColumns.filter(column => column.index > nameIndex);
  const likelyColumns = candidates.filter(
    column =>
      !hasSerialNumbers(column) && !fitsRange(column, AGE_RANGE) && !fitsRange(column, YEAR_RANGE),
  );
  if (likelyColumns.length === 1) return { column: likelyColumns[0] };
  return { uncertainColumn: likelyColumns[0] ?? candidates[0] };
}

/** In the results of an earlier auction, a plain "Price" is what the player was sold for. */
function hasSaleResults({ kind, values }: Column): boolean {
  return kind === 'soldPrice' || values.some(value => /^(un)?sold$/i.test(value));
}

function detectTitledPriceColumn(columns: Column[]): PriceDetection {
  const basePriceColumns = columns.filter(column => column.kind === 'basePrice');
  if (basePriceColumns.length > 0) {
    return { column: basePriceColumns.find(hasAmounts) ?? basePriceColumns[0] };
  }
  // Beside a team or contact details, "Amount" is more often a sale or an entry fee.
  const isAmountPrice = !columns.some(({ kind }) => kind === 'team' || kind === 'other');
  const priceColumns = columns.filter(
    ({ kind }) => kind === 'price' || (kind === 'amount' && isAmountPrice),
  );
  if (priceColumns.length === 1 && !columns.some(hasSaleResults)) {
    return { column: priceColumns[0] };
  }
  const possibleColumns = columns.filter(
    ({ kind }) => kind === 'possiblePrice' || kind === 'amount',
  );
  return { uncertainColumn: priceColumns[0] ?? possibleColumns.find(hasAmounts) };
}

export function detectPriceColumn(columns: Column[], nameIndex: number): PriceDetection {
  if (columns.some(column => column.kind !== null)) return detectTitledPriceColumn(columns);
  const { column, uncertainColumn } = detectUntitledPriceColumn(columns, nameIndex);
  // An unknown title could say "age" or "sold for".
  return column?.hasTitle ? { uncertainColumn: column } : { column, uncertainColumn };
}

/** The scale that the column's title or a note above the list names; 1 if neither does. */
export function detectPriceMultiplier(table: ImportTable, priceColumn: number | null): number {
  if (priceColumn === null) return 1;
  return (
    findTitleMultiplier(table.titles[priceColumn] ?? '') ??
    table.notes.map(findNoteMultiplier).find(Boolean) ??
    1
  );
}
