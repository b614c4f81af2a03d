import { range } from 'es-toolkit';
import { hasLetter, isContactDetail, isRoleText } from './cellPatterns';
import { getColumnValues, getFilledCells } from './sourceRows';
import type { ImportTable } from './table';

const MIN_NAME_COUNT = 3;
/** A row with fewer cells could be a heading or a remark. */
const MIN_FILLED_CELL_COUNT = 3;

function isNameText(text: string): boolean {
  return hasLetter(text) && !/\d/.test(text) && !isContactDetail(text) && !isRoleText(text);
}

/**
 * Lists that were joined into one table can each keep a name column of their own. Such a column
 * holds distinct names, and only in complete rows whose main name column is empty.
 */
export function findFallbackNameColumns(
  { titles, rows }: ImportTable,
  nameColumn: number | null,
): number[] {
  if (nameColumn === null || rows.every(row => row.cells[nameColumn])) return [];
  return range(titles.length).filter(index => {
    const filledRows = rows.filter(row => row.cells[index]);
    const values = getColumnValues(filledRows, index);
    return (
      filledRows.every(
        row => !row.cells[nameColumn] && getFilledCells(row).length >= MIN_FILLED_CELL_COUNT,
      ) &&
      values.length >= MIN_NAME_COUNT &&
      new Set(values).size === values.length &&
      values.every(isNameText)
    );
  });
}
