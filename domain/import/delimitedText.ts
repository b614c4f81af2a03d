import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { isTrueForMost } from './cellPatterns';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './headerDetection';
import { classifyTitle } from './headerTitles';
import { hasListMarker } from './listMarkers';
import {
  getFilledCells,
  MAX_COLUMN_COUNT,
  MAX_SOURCE_ROW_COUNT,
  normalizeCell,
  type SourceRow,
} from './sourceRows';

const TABLE_DELIMITERS = ['\t', ';', '|', ','];
/** These separate columns only under a header. Without one, the text is a typed list. */
const DASH_DELIMITERS = [' - ', ' – '];
const SAMPLE_LENGTH = 50_000;
/** A comma as a program writes it: not before a space, and not inside a grouped number. */
const CSV_COMMA_PATTERN = /\D,(?! )|,[^\d ]/;

/** Takes the quotes of a malformed line as part of its text. */
function parseLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return errors.length > 0 ? line.split(delimiter) : (data[0] ?? []);
}

/** Splits `text`, whose lines end in "\n". Stops once it has more than `maxRowCount` rows. */
export function parseDelimitedText(
  text: string,
  delimiter: string,
  maxRowCount = MAX_SOURCE_ROW_COUNT,
): SourceRow[] {
  // Papa Parse takes a quote after a space for a literal one.
  const csvText = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const rows: SourceRow[] = [];
  const addRow = (record: string[], lineNumber: number) => {
    const cells = record.slice(0, MAX_COLUMN_COUNT).map(normalizeCell);
    if (cells.some(Boolean)) rows.push({ lineNumber, cells });
  };
  let nextLineNumber = 1;
  let cursor = 0;
  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const lines = csvText.slice(cursor, meta.cursor).split('\n');
      if (errors.length === 0) {
        addRow(data, nextLineNumber);
      } else {
        // A stray quote extends its cell over the following lines, so each is parsed on its own.
        for (const [index, line] of lines.entries()) {
          if (rows.length > maxRowCount) break;
          addRow(parseLine(line, delimiter), nextLineNumber + index);
        }
      }
      nextLineNumber += lines.length - 1;
      cursor = meta.cursor;
      if (rows.length > maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** The number of known titles in the header, plus one; 0 if `rows` is no table under a header. */
function scoreTable(rows: SourceRow[]): number {
  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex];
  if (!header || header.cells.length < 2) return 0;
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length > 0 && dataRows.every(row => row.cells.length < 2)) return 0;
  return 1 + getFilledCells(header).filter(classifyTitle).length;
}

/** True if a row ends in an unquoted "1,000", or in a "1,500" that makes it longer than another. */
function hasSplitNumber(rows: SourceRow[]): boolean {
  const cellLists = rows.map(row => row.cells).filter(cells => cells.length > 1);
  const minCellCount = Math.min(...cellLists.map(cells => cells.length));
  return cellLists.some(cells => {
    const ending = cells.slice(-2).join(',');
    return (
      /^\D?\d{1,3},\d{3}$/.test(ending) && (ending.endsWith('000') || cells.length > minCellCount)
    );
  });
}

/** The delimiter of a table; null for a list that someone typed. */
export function detectDelimiter(text: string): string | null {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const parseSample = (delimiter: string) =>
    parseDelimitedText(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
  const candidates = [...TABLE_DELIMITERS, ...DASH_DELIMITERS].map(delimiter => ({
    delimiter,
    score: scoreTable(parseSample(delimiter)),
  }));
  const bestCandidate = maxBy(candidates, candidate => candidate.score);
  if (bestCandidate?.score) return bestCandidate.delimiter;

  const lines = sample.split('\n').map(normalizeCell).filter(Boolean);
  if (lines.length === 1 || isTrueForMost(lines, hasListMarker)) return null;
  const isCsv =
    isTrueForMost(lines, line => CSV_COMMA_PATTERN.test(line)) && !hasSplitNumber(parseSample(','));
  return (
    TABLE_DELIMITERS.filter(delimiter => delimiter !== ',' || isCsv).find(delimiter =>
      isTrueForMost(parseSample(delimiter), row => row.cells.length > 1),
    ) ?? null
  );
}
