import { chunk, clamp, compact, unzip } from 'es-toolkit';

export const GRID_GAP = 6;
const MIN_COLUMN_WIDTH = 44 + GRID_GAP;
/** On a phone, this fits about 13 characters of a name under its shield. */
const PREFERRED_COLUMN_COUNT = 4;
/** Fits a name beside its shield. */
const MIN_WIDE_COLUMN_WIDTH = 150;

interface GridSpace {
  /** Includes the gap after the last column. */
  width: number;
  maxRowCount: number;
}

/**
 * Arranges `items` in reading order. The grid adds rows up to `maxRowCount` and then narrows its
 * columns. If those overflow too, half a column shows that the grid scrolls.
 */
export function getTeamGridLayout<Item>(items: Item[], { width, maxRowCount }: GridSpace) {
  const preferredRowCount = Math.ceil(items.length / PREFERRED_COLUMN_COUNT);
  const rowCount = clamp(preferredRowCount, 1, maxRowCount);
  const columnCount = Math.max(1, Math.ceil(items.length / rowCount));
  const maxColumnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const columnWidth = width / (columnCount > maxColumnCount ? maxColumnCount - 0.5 : columnCount);
  return {
    columns: unzip(chunk(items, columnCount)).map(column => compact(column)),
    rowCount,
    columnWidth,
    isWide: columnWidth >= MIN_WIDE_COLUMN_WIDTH,
  };
}
