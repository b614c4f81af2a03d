/** Everything on a page is a whole number of lines high. A table row is one line. */
export const LINE_HEIGHT_PX = 26;
export const PAGE_LINE_COUNT = 37;
export const COVER_LINE_COUNT = 11;
export const TABLE_TITLE_LINE_COUNT = 2;
/** The title and the column headers. */
const TABLE_HEAD_LINE_COUNT = TABLE_TITLE_LINE_COUNT + 1;
/** With less room than this, a table starts on the next page. */
const MIN_ROW_COUNT_PER_PART = 4;

/** The rows of `table` from `startIndex` up to, but not including, `endIndex`. */
export interface TablePart<Table> {
  table: Table;
  startIndex: number;
  endIndex: number;
}

/**
 * Splits `tables` into pages, the first of which starts with the cover. WebKit on iOS does not
 * repeat a table's header after a page break, so each part is printed as a table of its own.
 * A table without rows is left out.
 */
export function paginateTables<Table extends { rows: unknown[] }>(
  tables: Table[],
): TablePart<Table>[][] {
  let page: TablePart<Table>[] = [];
  const pages = [page];
  let freeLineCount = PAGE_LINE_COUNT - COVER_LINE_COUNT;

  for (const table of tables) {
    let startIndex = 0;
    while (startIndex < table.rows.length) {
      const remainingRowCount = table.rows.length - startIndex;
      const minRowCount = Math.min(remainingRowCount, MIN_ROW_COUNT_PER_PART);
      if (freeLineCount < TABLE_HEAD_LINE_COUNT + minRowCount) {
        page = [];
        pages.push(page);
        freeLineCount = PAGE_LINE_COUNT;
      }
      const rowCount = Math.min(remainingRowCount, freeLineCount - TABLE_HEAD_LINE_COUNT);
      page.push({ table, startIndex, endIndex: startIndex + rowCount });
      freeLineCount -= TABLE_HEAD_LINE_COUNT + rowCount;
      startIndex += rowCount;
    }
  }
  return pages;
}
