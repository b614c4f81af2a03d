import { classifyTitle, type TitleKind } from './headerTitles';
import { getColumnValues } from './sourceRows';
import type { ImportTable } from './table';

const SAMPLE_ROW_COUNT = 200;

export interface Column {
  index: number;
  /** The title, or the number and first value of a column without one. */
  label: string;
  hasTitle: boolean;
  kind: TitleKind | null;
  /** Non-empty cells from all parts of the list, in order. */
  values: string[];
}

/** The columns of `table` that hold a value. */
export function describeColumns({ titles, rows }: ImportTable): Column[] {
  const readableRows = rows.filter(row => !row.problem);
  return titles.flatMap((title, index) => {
    const allValues = getColumnValues(readableRows, index);
    if (allValues.length === 0) return [];
    const stride = Math.ceil(allValues.length / SAMPLE_ROW_COUNT);
    return {
      index,
      label: title || `Column ${index + 1} (${allValues[0]})`,
      hasTitle: title !== '',
      kind: classifyTitle(title),
      values: allValues.filter((_value, valueIndex) => valueIndex % stride === 0),
    };
  });
}

/** The first column of the first of `kinds` that `columns` has. */
export function findColumnByKind(columns: Column[], kinds: TitleKind[]): Column | undefined {
  return kinds.flatMap(kind => columns.filter(column => column.kind === kind))[0];
}
