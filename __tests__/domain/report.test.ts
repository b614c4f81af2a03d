import { Buffer } from 'node:buffer';
import Papa from 'papaparse';
import { buildFileStem } from '../../domain/report/fileStem';
import { buildResultsCsv, buildResultsCsvFile } from '../../domain/report/resultsCsv';
import { buildFixtureReport, buildSoldLot } from '../support/reportFixtures';

describe('buildReport', () => {
  test('counts and totals only the sold lots', () => {
    const { report } = buildFixtureReport({
      lots: [buildSoldLot('team-1', 300), buildSoldLot('team-2', 150), { result: 'unsold' }, {}],
    });

    expect(report).toMatchObject({ soldCount: 2, totalSpent: 450 });
  });

  test('counts a sale at a price of 0 in the rounded average', () => {
    const { report } = buildFixtureReport({
      lots: [buildSoldLot('team-1', 0), buildSoldLot('team-1', 100), buildSoldLot('team-2', 100)],
    });

    expect(report.averagePrice).toBe(67);
  });

  test('has no average and no top sale while nothing is sold', () => {
    const { report } = buildFixtureReport({ lots: [{ result: 'unsold' }] });

    expect(report).toMatchObject({ averagePrice: null, topSales: [] });
  });

  test('does not list a pending or an open lot as unsold', () => {
    const { report } = buildFixtureReport({
      lots: [{ result: 'unsold' }, {}, {}],
      openLotId: 'lot-2',
    });

    expect(report.unsoldLots.map(lot => lot.id)).toEqual(['lot-1']);
  });

  test('lists the five highest sales, with the earlier lot first in a tie', () => {
    const { report } = buildFixtureReport({
      settings: { defaultMaxSquad: 6 },
      lots: [10, 50, 20, 50, 30, 40].map(price => buildSoldLot('team-1', price)),
    });

    expect(report.topSales.map(sale => sale.lot.id)).toEqual([
      'lot-2',
      'lot-4',
      'lot-6',
      'lot-5',
      'lot-3',
    ]);
  });

  test('orders the squads by spend and includes a team without a purchase', () => {
    const { report } = buildFixtureReport({
      lots: [buildSoldLot('team-2', 100), buildSoldLot('team-2', 250)],
    });

    expect(report.squads).toMatchObject([
      { team: { id: 'team-2' }, spent: 350, sales: [{ price: 250 }, { price: 100 }] },
      { team: { id: 'team-1' }, spent: 0, sales: [] },
    ]);
  });

  test('totals the spend by role, ignoring case', () => {
    const { report } = buildFixtureReport({
      lots: [
        buildSoldLot('team-1', 100),
        buildSoldLot('team-1', 200, { role: 'batter' }),
        buildSoldLot('team-2', 300, { role: 'Batter' }),
      ],
    });

    expect(report.roleSpends).toEqual([
      { role: 'Batter', soldCount: 2, spent: 500 },
      { role: null, soldCount: 1, spent: 100 },
    ]);
  });

  test('accepts a role that is named like an object property', () => {
    const { report } = buildFixtureReport({
      lots: [buildSoldLot('team-1', 100, { role: 'Constructor' })],
    });

    expect(report.roleSpends).toEqual([{ role: 'Constructor', soldCount: 1, spent: 100 }]);
  });

  test('has no spend by role when no sold lot has a role', () => {
    const { report } = buildFixtureReport({ lots: [buildSoldLot('team-1', 100)] });

    expect(report.roleSpends).toEqual([]);
  });
});

describe('the results CSV', () => {
  function exportLabel(label) {
    const { report } = buildFixtureReport({ lots: [buildSoldLot('team-1', 100, { label })] });
    return Papa.parse(buildResultsCsv(report), { header: true }).data[0].label;
  }

  test('writes a rupee price as a plain integer', () => {
    const { report } = buildFixtureReport({
      settings: { unit: 'INR', defaultBudget: 1e12 },
      lots: [buildSoldLot('team-1', 270_000_000)],
    });

    expect(buildResultsCsv(report)).toBe('team,label,price\nHarbour Hawks,Arjun Mehta,270000000');
  });

  test('has only the header while nothing is sold', () => {
    expect(buildResultsCsv(buildFixtureReport().report)).toBe('team,label,price');
  });

  test.each(['Mehta, Arjun', 'Sam "The Wall" Okafor', 'Lucía', 'محمد'])(
    'keeps the name %s intact',
    label => {
      expect(exportLabel(label)).toBe(label);
    },
  );

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('marks the formula %j as text', label => {
    expect(exportLabel(label)).toBe(`'${label}`);
  });

  test('starts the exported file with a byte-order mark', () => {
    const file = buildResultsCsvFile('Cup', buildFixtureReport().report);

    expect(file.content).toBe('\uFEFFteam,label,price');
  });
});

describe('buildFileStem', () => {
  test.each([
    ['Office Premier League', 'Office-Premier-League-results'],
    ['../2026/27: 100% #1?', '2026-27-100-1-results'],
    ['Liga Española', 'Liga-Española-results'],
    ['मुंबई लीग', 'मुंबई-लीग-results'],
    ['🏏 ***', 'Gavelday-results'],
  ])('turns %j into %j', (title, expectedStem) => {
    expect(buildFileStem(title, 'results')).toBe(expectedStem);
  });

  test('stays within the 255-byte limit of a file name', () => {
    const fileName = `${buildFileStem('𠮷'.repeat(80), 'results')}.csv`;

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
