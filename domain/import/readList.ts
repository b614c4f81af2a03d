import { Buffer } from 'buffer';
import { formatInteger } from '../amountFormat';
import { MAX_IMPORT_FILE_BYTES, MAX_LOT_COUNT } from '../limits';
import { detectDelimiter, parseDelimitedText } from './delimitedText';
import { MAX_SOURCE_ROW_COUNT } from './sourceRows';
import { buildTable, buildTableWithoutHeader, type ImportTable } from './table';
import { parseTypedList } from './typedList';
import { MAX_WORKBOOK_XML_BYTES, readWorkbook, WorkbookSizeError } from './workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OTHER_FORMAT_PATTERN =
  /\.(xls|xlsb|ods|numbers|pdf|docx?|rtf|json|html?|xml|jpe?g|png|heic|zip)$/i;

function formatMegabytes(byteCount: number): string {
  return `${byteCount / 1024 / 1024} MB`;
}

const FAILURE_MESSAGES = {
  empty: 'This list has no entries',
  tooLarge: `This list is over the limit of ${formatMegabytes(MAX_IMPORT_FILE_BYTES)}. Remove the columns that you don't need`,
  tooLong: `This list is over the limit of ${formatInteger(MAX_LOT_COUNT)} entries`,
  otherFormat: 'Choose a CSV, TSV or Excel (.xlsx) file, or copy the list and paste it',
  notUtf8: 'This file is not saved as UTF-8 text. Save it as "CSV UTF-8" or as .xlsx',
  workbookTooLarge: `This workbook unpacks to more than ${formatMegabytes(MAX_WORKBOOK_XML_BYTES)}. Save the sheet that you need as CSV`,
  workbookDamaged: 'This workbook is damaged or has a password. Save it again as .xlsx or CSV',
};

export interface ListSheet {
  name: string;
  table: ImportTable;
}

/** Text gives one sheet, and a workbook each of its sheets that has entries. */
export type ListSheets = [ListSheet, ...ListSheet[]];

export type ListReading = { ok: true; sheets: ListSheets } | { ok: false; message: string };

/** A file whose content is loaded only once its size is known to be within the limit. */
export interface ListFile {
  name: string;
  /** Null where the file's provider does not report it. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

function createFailure(cause: keyof typeof FAILURE_MESSAGES): ListReading {
  return { ok: false, message: FAILURE_MESSAGES[cause] };
}

function createReading(sheets: ListSheet[]): ListReading {
  const [firstSheet, ...otherSheets] = sheets.filter(({ table }) => table.rows.length > 0);
  return firstSheet ? { ok: true, sheets: [firstSheet, ...otherSheets] } : createFailure('empty');
}

export function readListText(rawText: string): ListReading {
  if (rawText.length > MAX_IMPORT_FILE_BYTES) return createFailure('tooLarge');
  // Excel's "sep=;" hint becomes an empty line, so that line numbers do not shift.
  const text = rawText.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/^\uFEFF?(sep=.$)?/m, '');
  const delimiter = detectDelimiter(text);
  const rows = delimiter ? parseDelimitedText(text, delimiter) : parseTypedList(text);
  if (rows.length > MAX_SOURCE_ROW_COUNT) return createFailure('tooLong');
  const table = delimiter
    ? buildTable(rows, { isCommaSeparated: delimiter === ',' })
    : { ...buildTableWithoutHeader(rows), isTypedList: true };
  return createReading([{ name: '', table }]);
}

async function readListWorkbook(bytes: Uint8Array): Promise<ListReading> {
  let sheets;
  try {
    sheets = await readWorkbook(bytes);
  } catch (error) {
    return createFailure(
      error instanceof WorkbookSizeError ? 'workbookTooLarge' : 'workbookDamaged',
    );
  }
  if (sheets.some(({ rows }) => rows.length > MAX_SOURCE_ROW_COUNT))
    return createFailure('tooLong');
  return createReading(sheets.map(({ name, rows }) => ({ name, table: buildTable(rows) })));
}

export async function readListFile(file: ListFile): Promise<ListReading> {
  if (OTHER_FORMAT_PATTERN.test(file.name)) return createFailure('otherFormat');
  if ((file.byteCount ?? 0) > MAX_IMPORT_FILE_BYTES) return createFailure('tooLarge');
  const bytes = await file.readBytes();
  if (bytes.length > MAX_IMPORT_FILE_BYTES) return createFailure('tooLarge');

  const isArchive = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (isArchive || /\.xlsx$/i.test(file.name)) return readListWorkbook(bytes);
  const text = Buffer.from(bytes).toString('utf8');
  return text.includes('\0') ? createFailure('notUtf8') : readListText(text);
}
