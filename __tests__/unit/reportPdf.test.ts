import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import {
  COVER_LINE_COUNT,
  PAGE_LINE_COUNT,
  paginateTables,
  TABLE_TITLE_LINE_COUNT,
} from '../../src/screens/Report/pdf/paginateTables';
import { buildReportHtml } from '../../src/screens/Report/pdf/reportHtml';
import { STYLESHEET } from '../../src/screens/Report/pdf/stylesheet';
import { buildFixtureReport, buildSoldLot } from '../support/reportFixtures';

function buildHtml(fixture) {
  const { auction, report } = buildFixtureReport(fixture);
  return buildReportHtml({ auction, report, images: [], now: FIXTURE_TIME });
}

describe('buildReportHtml', () => {
  test('keeps markup in any name as text', () => {
    const name = '<script>';

    const html = buildHtml({
      settings: { name, sport: name },
      teams: [{ name }, {}],
      lots: [
        buildSoldLot('team-1', 100, { label: name, role: name }),
        { label: name, result: 'unsold' },
      ],
    });

    expect(html).not.toContain('<script');
    expect(html).toContain('>&lt;script></bdi>');
  });

  test('prints a formula-like name unchanged', () => {
    const html = buildHtml({ lots: [buildSoldLot('team-1', 100, { label: '=1+1' })] });

    expect(html).toContain('>=1+1</bdi>');
  });

  test('repeats the column headers on each page of a long table', () => {
    const html = buildHtml({ status: 'completed', lots: range(80).map(() => ({})) });

    expect(html).toContain('Page 3 of 3');
    expect(html.match(/>Base price<\/th>/g)).toHaveLength(3);
  });

  test('labels the results of a running auction as provisional', () => {
    expect(buildHtml({ status: 'live' })).toContain('Results so far');
  });

  test('embeds the stylesheet without escaping any of it', () => {
    expect(buildHtml({})).toContain(STYLESHEET);
  });
});

describe('paginateTables', () => {
  const tablesArbitrary = fc.array(fc.nat(120).map(rowCount => ({ rows: range(rowCount) })));

  test('places every row once and in order', () => {
    const property = fc.property(tablesArbitrary, tables => {
      const parts = paginateTables(tables).flat();

      const placedRows = parts.flatMap(part =>
        part.table.rows.slice(part.startIndex, part.endIndex),
      );
      expect(placedRows).toEqual(tables.flatMap(table => table.rows));
    });

    fc.assert(property, { seed: 1 });
  });

  test('never puts more lines on a page than it holds', () => {
    const countLines = part => TABLE_TITLE_LINE_COUNT + 1 + part.endIndex - part.startIndex;
    const property = fc.property(tablesArbitrary, tables => {
      const lineCounts = paginateTables(tables).map(
        (parts, pageIndex) => sumBy(parts, countLines) + (pageIndex === 0 ? COVER_LINE_COUNT : 0),
      );

      expect(Math.max(...lineCounts)).toBeLessThanOrEqual(PAGE_LINE_COUNT);
    });

    fc.assert(property, { seed: 1 });
  });
});
