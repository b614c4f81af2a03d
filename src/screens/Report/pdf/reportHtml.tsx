/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { clsx } from 'clsx';
import { renderToString } from 'preact-render-to-string';
import type { Report } from '../../../../domain/report/buildReport';
import type { Auction } from '../../../../domain/schemas/auction';
import { ImageSymbols, PrintedShield, type PdfImage } from './artwork';
import { Cover } from './Cover';
import { paginateTables, type TablePart } from './paginateTables';
import { buildReportTables, type PdfTable } from './reportTables';
import { STYLESHEET } from './stylesheet';

function TableSection({ table, startIndex, endIndex }: TablePart<PdfTable>) {
  const { title, note, team, columns, rows } = table;
  return (
    <section>
      <div class="table-title row">
        {team && <PrintedShield team={team} size={24} />}
        <h2 class="one-line">
          <bdi>{title}</bdi>
        </h2>
        {startIndex > 0 && <span class="subtle">continued</span>}
        <span class="grow" />
        <span class="subtle">{note}</span>
      </div>
      <table>
        <thead>
          <tr>
            {columns.map(({ heading, width, isNumeric }) => (
              <th
                class={clsx(isNumeric && 'numeric')}
                style={width ? `width: ${width}px` : undefined}
              >
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.slice(startIndex, endIndex).map(cells => (
            <tr>
              {columns.map(({ isNumeric }, columnIndex) => (
                <td>
                  <div class={clsx('cell row', isNumeric && 'numeric')}>{cells[columnIndex]}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}

interface ReportContent {
  auction: Auction;
  report: Report;
  images: PdfImage[];
  now: number;
}

/** The printable report. Preact renders it, because it needs no DOM and escapes every value. */
export function buildReportHtml({ auction, report, images, now }: ReportContent): string {
  const pages = paginateTables(buildReportTables(auction, report));
  const html = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>{auction.name}</title>
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <ImageSymbols images={images} />
        {pages.map((tableParts, pageIndex) => (
          <div class="page">
            <main>
              {pageIndex === 0 && <Cover auction={auction} report={report} now={now} />}
              {tableParts.map(tablePart => (
                <TableSection {...tablePart} />
              ))}
            </main>
            <footer class="row subtle">
              <span class="grow one-line">
                Gavelday · <bdi>{auction.name}</bdi>
              </span>
              Page {pageIndex + 1} of {pages.length}
            </footer>
          </div>
        ))}
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
