import { clamp } from 'es-toolkit';

export const GRID_GAP = 6;
const MIN_COLUMN_WIDTH = 44 + GRID_GAP;

interface GridSpace {
  teamCount: number;
  /** Includes the gap after the last column. */
  width: number;
  maxRowCount: number;
}

/** Uses as few rows as fit. If the teams still overflow, half a column shows that they scroll. */
export function getTeamGridLayout({ teamCount, width, maxRowCount }: GridSpace) {
  const maxColumnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const rowCount = clamp(Math.ceil(teamCount / maxColumnCount), 1, maxRowCount);
  const columnCount = Math.max(1, Math.ceil(teamCount / rowCount));
  const visibleColumnCount = columnCount > maxColumnCount ? maxColumnCount - 0.5 : columnCount;
  return { rowCount, columnWidth: width / visibleColumnCount };
}
