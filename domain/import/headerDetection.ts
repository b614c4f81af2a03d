import { compact, maxBy, range, takeWhile, uniq } from 'es-toolkit';
import { isAmountText } from '../amountParsing';
import { isContactDetail, isRoleText, isTrueForMost } from './cellPatterns';
import { classifyTitle, isNameTitle, type TitleKind } from './headerTitles';
import { getColumnValues, getFilledCells, type SourceRow } from './sourceRows';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_FRAGMENT_ROW_COUNT = 3;
const MAX_FRAGMENT_WORD_COUNT = 2;
/** One of these alone makes no header: they also match "Tom Price" and "Chris Sale". */
const WEAK_KINDS: TitleKind[] = ['possiblePrice', 'soldPrice', 'other'];

/** A title can be a year, or "Price 2025" or "Price $000". Any other number is data. */
function isDataValue(cell: string): boolean {
  const text = cell.replace(/^.*\bprice[\s:=-]+/i, '');
  return (isAmountText(text) && !/^(20\d\d|\W?000)$/.test(text)) || isContactDetail(cell);
}

/** The number of different known titles in `row`; 0 if it is data or a list's title. */
function scoreHeader(row: SourceRow, nextRows: SourceRow[]): number {
  const cells = getFilledCells(row);
  const isListTitle =
    cells.length === 1 && isTrueForMost(nextRows, nextRow => getFilledCells(nextRow).length > 1);
  if (isListTitle) return 0;
  const kinds = uniq(compact(cells.filter(cell => !isDataValue(cell)).map(classifyTitle)));
  if (kinds.length > 1) return kinds.length;
  const isData = cells.some(cell => isDataValue(cell) || isRoleText(cell));
  return isData ? 0 : kinds.filter(kind => !WEAK_KINDS.includes(kind)).length;
}

/** A header in unknown words: text above a column of numbers, with no cell that its column repeats. */
function isUnknownHeader(row: SourceRow, nextRows: SourceRow[]): boolean {
  const cells = getFilledCells(row);
  const columns = row.cells.map((title, index) => ({
    title,
    values: getColumnValues(nextRows, index),
  }));
  return (
    cells.length >= 3 &&
    !cells.some(cell => /\d/.test(cell) || isRoleText(cell)) &&
    !columns.some(({ title, values }) => values.includes(title)) &&
    columns.some(({ title, values }) => title && values.length > 1 && values.every(isAmountText))
  );
}

/** The index of the header row; -1 for a list without one. */
export function findHeaderIndex(rows: SourceRow[]): number {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const dataIndex = firstRows.findIndex(
    row => getFilledCells(row).length > 2 && row.cells.some(isDataValue),
  );
  const candidates = firstRows
    .slice(0, dataIndex < 0 ? undefined : dataIndex + 1)
    .map((row, index) => ({ index, score: scoreHeader(row, firstRows.slice(index + 1)) }));
  const bestCandidate = maxBy(candidates, candidate => candidate.score);
  if (bestCandidate?.score) return bestCandidate.index;

  const index = firstRows.findIndex(row => getFilledCells(row).length > 1);
  const row = firstRows[index];
  return row && isUnknownHeader(row, firstRows.slice(index + 1)) ? index : -1;
}

/** Part of a header that wraps over several rows: short titles, none in the first or a name column. */
function isHeaderFragment(row: SourceRow, header: SourceRow): boolean {
  const isSparse = getFilledCells(row).length <= header.cells.length / 2;
  if (!isSparse || !header.cells.some(isNameTitle)) return false;
  return row.cells.every((cell, index) => {
    if (!cell) return true;
    const isNameColumn = isNameTitle(header.cells[index] ?? '');
    const isShort = cell.split(' ').length <= MAX_FRAGMENT_WORD_COUNT;
    return index > 0 && !isNameColumn && isShort && !isDataValue(cell) && !isRoleText(cell);
  });
}

export interface HeaderBlock {
  /** The header row, and the rows above and below over which its titles wrap. */
  rows: SourceRow[];
  titles: string[];
}

export function readHeaderBlock(rows: SourceRow[], headerIndex: number): HeaderBlock {
  const header = rows[headerIndex];
  if (!header) return { rows: [], titles: [] };
  const findFragments = (direction: 1 | -1) =>
    takeWhile(
      range(1, MAX_FRAGMENT_ROW_COUNT + 1).flatMap(
        distance => rows[headerIndex + direction * distance] ?? [],
      ),
      row => isHeaderFragment(row, header),
    );
  const blockRows = [...findFragments(-1).reverse(), header, ...findFragments(1)];
  const titles = header.cells.map((_cell, index) => getColumnValues(blockRows, index).join(' '));
  return { rows: blockRows, titles };
}
