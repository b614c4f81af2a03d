import { Worker } from 'worker_threads';
import { range } from 'es-toolkit';
import { getLotLimitMessage } from '../../domain/import/lotLimit';
import { readListFile } from '../../domain/import/readList';
import { MAX_IMPORT_FILE_BYTES } from '../../domain/limits';
import { previewReading } from '../support/importPreview';
import { buildWorkbook } from '../support/workbookBuilder';

jest.mock('worker_threads', () => ({ Worker: jest.fn() }));

function readFile(name, content) {
  const bytes = Buffer.from(content);
  return readListFile({ name, byteCount: bytes.length, readBytes: async () => bytes });
}

describe('workbooks', () => {
  test('reads the first sheet that has a name column', async () => {
    const workbook = buildWorkbook({
      Rules: [['Bids close at nine']],
      Pool: [
        ['Name', 'Role', 'Base price (lakh)'],
        ['Arjun Mehta', 'Batter', 0.1 + 0.2],
      ],
    });

    const { entries } = previewReading(await readFile('pool.xlsx', workbook));

    expect(entries).toEqual([['Arjun Mehta', 'Batter', 30_000]]);
  });

  test("reports a problem with the sheet's row number", async () => {
    const workbook = buildWorkbook({
      Pool: [[], ['Name', 'Price'], ['Arjun', 5], [], ['Sam', 'TBD']],
    });

    const { problems } = previewReading(await readFile('pool.xlsx', workbook));

    expect(problems[0].lineNumber).toBe(5);
  });

  test('reads a sheet above 512 KB without a worker, which Hermes lacks', async () => {
    const rows = range(600).map(index => [`Player ${index}`, 'x'.repeat(1000)]);

    const reading = await readFile(
      'pool.xlsx',
      buildWorkbook({ Pool: [['Name', 'Notes'], ...rows] }),
    );

    expect(previewReading(reading).lots).toHaveLength(600);
    expect(Worker).not.toHaveBeenCalled();
  });
});

test.each([
  ['an empty file', 'pool.csv', '', 'has no entries'],
  ['a header alone', 'pool.csv', 'Name,Price', 'has no entries'],
  ['an old Excel file', 'pool.xls', 'x', 'Choose a CSV, TSV or Excel (.xlsx) file'],
  ['a damaged workbook', 'pool.xlsx', buildWorkbook({ Pool: [['Arjun']] }).slice(0, 99), 'damaged'],
  ['UTF-16 text', 'pool.txt', Buffer.from('Arjun', 'utf16le'), 'Save it as "CSV UTF-8"'],
  ['a list far above the lot limit', 'pool.csv', 'Arjun,5\n'.repeat(10_001), 'limit of 5,000'],
])('refuses %s and names the cause', async (_description, name, content, cause) => {
  expect(await readFile(name, content)).toEqual({
    ok: false,
    message: expect.stringContaining(cause),
  });
});

test('lists a name that did not decode as a problem that names the fix', async () => {
  const reading = await readFile('pool.csv', Buffer.from('Name,Price\nLucía,5\nSam,5', 'latin1'));

  expect(previewReading(reading)).toMatchObject({
    labels: ['Sam'],
    problems: [{ lineNumber: 2, message: expect.stringContaining('Save it as "CSV UTF-8"') }],
  });
});

test('refuses a file above 5 MB without reading it', async () => {
  const readBytes = jest.fn();

  const reading = await readListFile({
    name: 'pool.csv',
    byteCount: MAX_IMPORT_FILE_BYTES + 1,
    readBytes,
  });

  expect(reading.message).toContain('limit of 5 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('accepts a list that fills the auction to the lot limit', () => {
  expect(getLotLimitMessage(4990, 10, 'player')).toBeNull();
});

test("counts the auction's lots toward the lot limit", () => {
  expect(getLotLimitMessage(4990, 11, 'player')).toBe(
    'An auction can have up to 5,000 players. Remove 1 from this list',
  );
});
