import Papa from 'papaparse';
import type { Report } from './buildReport';
import { buildFileStem } from './fileStem';

/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** One row for each sold lot, grouped by team. A formula-like name gets a leading apostrophe. */
export function buildResultsCsv({ squads }: Report): string {
  const rows = squads
    .flatMap(squad => squad.sales)
    .map(({ team, lot, price }) => [team.name, lot.label, price]);
  return Papa.unparse([['team', 'label', 'price'], ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    newline: '\n',
  });
}

export function buildResultsCsvFile(auctionName: string, report: Report) {
  return {
    fileName: `${buildFileStem(auctionName, 'results')}.csv`,
    mimeType: 'text/csv',
    // Without a byte-order mark, Excel decodes the file with the system's legacy code page.
    content: Papa.BYTE_ORDER_MARK + buildResultsCsv(report),
  };
}
