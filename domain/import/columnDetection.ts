import { compact, maxBy } from 'es-toolkit';
import { isAmountText } from '../amountParsing';
import type { AuctionFormat } from '../schemas/lot';
import {
  hasLetter,
  isContactDetail,
  isMostlyDistinct,
  isRoleText,
  isSingleWord,
  isTrueForMost,
} from './cellPatterns';
import { describeColumns, findColumnByKind, type Column } from './columns';
import { isNameTitle } from './headerTitles';
import { detectPriceColumn, detectPriceMultiplier } from './priceDetection';
import type { ListSheet, ListSheets } from './readList';
import type { ImportTable } from './table';

/** Columns are given by index. */
export interface ColumnMapping {
  nameColumn: number | null;
  /** The rest of a name that is split over two columns. */
  surnameColumn: number | null;
  roleColumn: number | null;
  priceColumn: number | null;
  /** Scales a price that has no scale word of its own. */
  priceMultiplier: number;
  /** Asks the host about a column that might hold the base prices. */
  priceWarning: string | null;
}

function hasText({ values }: Column): boolean {
  return isTrueForMost(
    values,
    value => hasLetter(value) && !isAmountText(value) && !isContactDetail(value),
  );
}

function hasRoles({ values }: Column): boolean {
  return isTrueForMost(values, isRoleText);
}

function hasSingleWords({ values }: Column): boolean {
  return isTrueForMost(values, isSingleWord);
}

function findTitledNameColumns(columns: Column[], format: AuctionFormat): Column[] {
  const team = findColumnByKind(columns, ['team']);
  if (format === 'team' && team) return [team];

  const name = findColumnByKind(columns, ['playerName', 'player', 'name']);
  const firstName = findColumnByKind(columns, ['firstName']);
  const lastName = findColumnByKind(columns, ['lastName']);
  if (name && !hasSingleWords(name)) return [name];
  if (firstName && lastName) return [firstName, lastName];
  // Beside "Surname", a column called "Name" holds the given names, and the reverse.
  const nameParts = compact([firstName, name, lastName]);
  return nameParts.length > 0 ? nameParts : compact([findColumnByKind(columns, ['otherName'])]);
}

function hasShortCodes({ values }: Column): boolean {
  return isTrueForMost(values, value => /^[A-Z]{1,3}$/.test(value));
}

function couldHoldNames(column: Column): boolean {
  if (hasRoles(column)) return false;
  return (
    !column.hasTitle || column.kind === 'team' || (column.kind === null && !hasShortCodes(column))
  );
}

/** Names differ from each other, and unlike ids they have no digits. */
function countDistinctNames({ values }: Column): number {
  return new Set(values.filter(value => !/\d/.test(value))).size;
}

function findUntitledNameColumns(columns: Column[]): Column[] {
  const candidates = columns.filter(couldHoldNames);
  const maxValueCount = Math.max(...candidates.map(column => column.values.length));
  const name =
    candidates.find(column => countDistinctNames(column) > maxValueCount / 2) ??
    maxBy(candidates, column => new Set(column.values).size);
  if (!name) return [];
  const next = candidates.find(column => column.index === name.index + 1);
  const isSurnameNext =
    next?.hasTitle === false &&
    hasSingleWords(name) &&
    isMostlyDistinct(next.values) &&
    !next.values.some(isRoleText) &&
    !hasShortCodes(next);
  return isSurnameNext ? [name, next] : [name];
}

function findNameColumns(columns: Column[], format: AuctionFormat): Column[] {
  const titledColumns = findTitledNameColumns(columns, format);
  return titledColumns.length > 0 ? titledColumns : findUntitledNameColumns(columns);
}

function findRoleColumn(columns: Column[]): Column | undefined {
  const [onlyColumn] = columns.length === 1 ? columns : [];
  return (
    findColumnByKind(columns, ['role']) ??
    findColumnByKind(columns.filter(hasRoles), ['category']) ??
    columns.find(hasRoles) ??
    findColumnByKind(columns, ['category']) ??
    (onlyColumn?.hasTitle ? undefined : onlyColumn)
  );
}

export function detectMapping(table: ImportTable, format: AuctionFormat): ColumnMapping {
  const columns = describeColumns(table);
  const textColumns = columns.filter(hasText);
  const nameColumns = table.isTypedList
    ? columns.slice(0, 1)
    : findNameColumns(textColumns, format);
  const role = findRoleColumn(textColumns.filter(column => !nameColumns.includes(column)));
  const price = detectPriceColumn(columns, nameColumns[0]?.index ?? 0);
  const priceColumn = price.column?.index ?? null;
  return {
    nameColumn: nameColumns[0]?.index ?? null,
    surnameColumn: nameColumns[1]?.index ?? null,
    roleColumn: role?.index ?? null,
    priceColumn,
    priceMultiplier: detectPriceMultiplier(table, priceColumn),
    priceWarning: price.uncertainColumn
      ? `"${price.uncertainColumn.label}" may not hold base prices, so it is not used. If it does, choose it under Base price`
      : null,
  };
}

/** The first sheet with a name column, so that a cover sheet is skipped. */
export function detectSheet(sheets: ListSheets): ListSheet {
  return sheets.find(({ table }) => table.titles.some(isNameTitle)) ?? sheets[0];
}
