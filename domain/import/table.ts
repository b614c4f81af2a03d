import { range } from 'es-toolkit';
import { isRoleHeading, isTitleText } from './cellPatterns';
import { findHeaderIndex, readHeaderBlock, type HeaderBlock } from './headerDetection';
import { alignRow, repairUnquotedComma } from './rowRepair';
import { getFilledCells, type SourceRow } from './sourceRows';

const TOTAL_PATTERN = /^((grand |sub ?)?totals?|sum)( players| teams)?:?( \d+)?$/i;
const RULED_LINE_PATTERN = /^[-=_*:+.` ]+$/;
const PAGE_NUMBER_PATTERN = /^(page )?\d{1,4}( of \d+)?$/i;

/** The data rows of a list, without its titles, headers and totals. */
export interface ImportTable {
  /** One for each column; empty where a column has none. */
  titles: string[];
  headerLineNumber: number | null;
  /** True if the rows were split from free text, which puts the name in the first column. */
  isTypedList?: boolean;
  /** The text above the first entry, which can name the unit of the prices. */
  notes: string[];
  rows: SourceRow[];
}

function getRowText(row: SourceRow): string {
  return getFilledCells(row).join(' ');
}

function isTitleRow(row: SourceRow): boolean {
  return row.isTitle ?? (getFilledCells(row).length === 1 && isTitleText(getRowText(row)));
}

/** False for a total, a ruled line, a page number, and a heading such as "Bowlers". */
function isDataRow(row: SourceRow, columnCount: number): boolean {
  const [firstCell, ...otherCells] = getFilledCells(row).filter(
    cell => !RULED_LINE_PATTERN.test(cell),
  );
  if (!firstCell || TOTAL_PATTERN.test(firstCell)) return false;
  if (otherCells.length > 0) return true;
  const isPageNumber = columnCount > 3 && PAGE_NUMBER_PATTERN.test(firstCell);
  const isHeading = row.cells[0] === firstCell && isRoleHeading(firstCell);
  return !isPageNumber && !isHeading;
}

/** The block of `header`, and of each later row that repeats most of its cells. */
function findHeaderBlocks(rows: SourceRow[], header: SourceRow): Map<SourceRow, HeaderBlock> {
  const headerCells = new Set(getFilledCells(header));
  const blocks = new Map<SourceRow, HeaderBlock>();
  rows.forEach((row, index) => {
    const repeatsHeader =
      row.cells.filter(cell => headerCells.has(cell)).length > headerCells.size / 2;
    if (repeatsHeader && row.lineNumber >= header.lineNumber)
      blocks.set(row, readHeaderBlock(rows, index));
  });
  return blocks;
}

function buildTableWithHeader(
  rows: SourceRow[],
  header: SourceRow,
  isCommaSeparated: boolean,
): ImportTable {
  const blocks = findHeaderBlocks(rows, header);
  const headerRows = new Set([...blocks.values()].flatMap(block => block.rows));
  const titles = blocks.get(header)?.titles ?? [];

  const notes: string[] = [];
  const dataRows: SourceRow[] = [];
  let pageTitles = titles;
  for (const [index, row] of rows.entries()) {
    const nextRow = rows[index + 1];
    const isPageTitle = nextRow && headerRows.has(nextRow) && isTitleRow(row);
    if (headerRows.has(row)) {
      pageTitles = blocks.get(row)?.titles ?? pageTitles;
    } else if (row.lineNumber < header.lineNumber) {
      notes.push(getRowText(row));
    } else if (!isPageTitle && isDataRow(row, titles.length)) {
      const repairedRow = isCommaSeparated ? repairUnquotedComma(row, pageTitles.length) : row;
      dataRows.push(alignRow(repairedRow, pageTitles, titles));
    }
  }
  return {
    titles,
    headerLineNumber: header.lineNumber,
    notes,
    rows: dataRows,
  };
}

export function buildTableWithoutHeader(rows: SourceRow[]): ImportTable {
  const firstEntryIndex = rows.findIndex(row => row.cells.length > 0 && !isTitleRow(row));
  const entries = firstEntryIndex < 0 ? [] : rows.slice(firstEntryIndex);
  const columnCount = entries.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return {
    titles: range(columnCount).map(() => ''),
    headerLineNumber: null,
    notes: rows.slice(0, firstEntryIndex).map(getRowText),
    rows: entries.filter(row => isDataRow(row, columnCount)),
  };
}

export function buildTable(rows: SourceRow[], { isCommaSeparated = false } = {}): ImportTable {
  const header = rows[findHeaderIndex(rows)];
  return header
    ? buildTableWithHeader(rows, header, isCommaSeparated)
    : buildTableWithoutHeader(rows);
}
