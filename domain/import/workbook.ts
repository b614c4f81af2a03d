import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { MAX_COLUMN_COUNT, normalizeCell, type SourceRow } from './sourceRows';

/** Bounds the memory that a small, highly compressed file can claim. */
export const MAX_WORKBOOK_XML_BYTES = 50 * 1024 * 1024;
/** Excel shows 15 significant digits; the rest is floating-point noise. */
const EXCEL_PRECISION = 15;

export class WorkbookSizeError extends Error {}

/**
 * Rewrites the archive without compression. read-excel-file inflates an entry above 512 KB in a
 * Web Worker, which Hermes lacks.
 */
function inflateArchive(bytes: Uint8Array): Uint8Array {
  let xmlByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      xmlByteCount += originalSize;
      if (xmlByteCount > MAX_WORKBOOK_XML_BYTES) {
        throw new WorkbookSizeError(
          `xmlByteCount=${xmlByteCount} exceeds ${MAX_WORKBOOK_XML_BYTES}`,
        );
      }
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  return normalizeCell(String(value ?? ''));
}

/** The non-empty rows of each sheet of an xlsx file. Rejects if the file is damaged. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ name: string; rows: SourceRow[] }[]> {
  const sheets = await readXlsxFile(inflateArchive(bytes));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({
        lineNumber: index + 1,
        cells: values.slice(0, MAX_COLUMN_COUNT).map(formatCell),
      }))
      .filter(row => row.cells.some(Boolean)),
  }));
}
