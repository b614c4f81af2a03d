import { MAX_LOT_COUNT } from '../limits';

/** Leaves room for headers and problem rows. Reading stops here, so a huge list fails at once. */
export const MAX_SOURCE_ROW_COUNT = 2 * MAX_LOT_COUNT;
/** Cells further to the right are ignored. */
export const MAX_COLUMN_COUNT = 500;
/** No name, role or amount is this long. The bound keeps every pattern match on a cell cheap. */
const MAX_CELL_LENGTH = 500;

/** A row of a file or of pasted text. */
export interface SourceRow {
  /** The line on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
  /** True for a line above the first entry of a typed list. */
  isTitle?: boolean;
  /** The table's columns that the repeated header above this row lacks. */
  missingColumns?: number[];
  /** Why the row cannot become a lot, whichever columns are chosen. */
  problem?: string;
}

/** Zero-width spaces and direction marks. Joiners stay, because Indic and Persian names need them. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export function truncateCell(text: string): string {
  return text.trim().slice(0, MAX_CELL_LENGTH);
}

export function normalizeCell(text: string): string {
  return truncateCell(removeInvisibleCharacters(text)).replace(/\s+/g, ' ');
}

export function getFilledCells(row: SourceRow): string[] {
  return row.cells.filter(Boolean);
}

/** The non-empty cells of one column. */
export function getColumnValues(rows: readonly SourceRow[], columnIndex: number): string[] {
  return rows.flatMap(row => row.cells[columnIndex] || []);
}
