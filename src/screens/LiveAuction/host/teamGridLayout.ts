import { clamp } from 'es-toolkit';

export const GRID_GAP = 6;
const MIN_COLUMN_WIDTH = 44 + GRID_GAP;
const MIN_NAMED_COLUMN_WIDTH = 160;

interface GridSpace {
  teamCount: number;
  /** Includes the gap after the last column. */
  width: number;
  maxRowCount: number;
}

/**
 * Shows the teams' names if all of them fit, and otherwise only shields, in as few rows as
 * possible. If those overflow too, half a column shows that the grid scrolls.
 */
export function getTeamGridLayout({ teamCount, width, maxRowCount }: GridSpace) {
  const hasNames = teamCount <= Math.floor(width / MIN_NAMED_COLUMN_WIDTH) * maxRowCount;
  const minColumnWidth = hasNames ? MIN_NAMED_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  const maxColumnCount = Math.max(1, Math.floor(width / minColumnWidth));
  const rowCount = clamp(Math.ceil(teamCount / maxColumnCount), 1, maxRowCount);
  const columnCount = Math.max(1, Math.ceil(teamCount / rowCount));
  const visibleColumnCount = columnCount > maxColumnCount ? maxColumnCount - 0.5 : columnCount;
  return { hasNames, rowCount, columnWidth: width / visibleColumnCount };
}
