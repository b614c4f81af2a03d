import { range } from 'es-toolkit';
import type { SourceRow } from './sourceRows';

const GROUPED_NUMBER_PATTERN = /^\D*\d{1,3}(,\d{2,3})*,\d{3}(\D|$)/;

function hasCellsFrom({ cells }: SourceRow, columnIndex: number): boolean {
  return cells.slice(columnIndex).some(Boolean);
}

/** The number of cells up to the last non-empty one. */
function getFilledWidth(cells: string[]): number {
  return cells.map(Boolean).lastIndexOf(true) + 1;
}

/** An unquoted comma adds a cell. Only in a number in the last column is it clear where. */
export function repairUnquotedComma(row: SourceRow, columnCount: number): SourceRow {
  if (!hasCellsFrom(row, columnCount)) return row;
  const lastCell = row.cells.slice(columnCount - 1).join(',');
  if (GROUPED_NUMBER_PATTERN.test(lastCell)) {
    return { ...row, cells: [...row.cells.slice(0, columnCount - 1), lastCell] };
  }
  return {
    ...row,
    problem: 'This row has more cells than the header. Put quotes around text that has a comma',
  };
}

/**
 * Moves the cells of a row under a repeated header to the columns of the first header. A converted
 * PDF repeats its header on each page, and a column's index can differ from page to page.
 */
export function alignRow(row: SourceRow, pageTitles: string[], titles: string[]): SourceRow {
  const sourceIndexes = titles.map((title, index) =>
    pageTitles[index] === title ? index : pageTitles.indexOf(title),
  );
  if (sourceIndexes.every((sourceIndex, index) => sourceIndex === index)) return row;
  if (hasCellsFrom(row, getFilledWidth(pageTitles))) {
    const fitsFirstHeader = getFilledWidth(row.cells) === getFilledWidth(titles);
    return fitsFirstHeader
      ? row
      : { ...row, problem: "This row's cells don't line up with its header" };
  }
  return {
    ...row,
    cells: sourceIndexes.map(sourceIndex => row.cells[sourceIndex] ?? ''),
    missingColumns: range(titles.length).filter(index => sourceIndexes[index] === -1),
  };
}
