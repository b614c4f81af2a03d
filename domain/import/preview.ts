import { compact } from 'es-toolkit';
import { MAX_NAME_LENGTH } from '../limits';
import type { LotDetails } from '../schemas/lot';
import { hasLetter, isContactDetail, isTrueForMost } from './cellPatterns';
import type { ColumnMapping } from './columnDetection';
import { findFallbackNameColumns } from './fallbackNames';
import { hasListMarker, removeListMarker } from './listMarkers';
import { createPriceParser } from './priceCells';
import { getColumnValues, getFilledCells, type SourceRow } from './sourceRows';
import type { ImportTable } from './table';

/** What a decoder puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface PreviewLot extends Omit<LotDetails, 'basePrice'> {
  lineNumber: number;
  /** Null where the default base price applies. */
  basePrice: number | null;
}

export interface ImportProblem {
  lineNumber: number;
  /** The name, or other text by which the host recognises the row. */
  excerpt: string;
  message: string;
}

interface ImportPreview {
  lots: PreviewLot[];
  problems: ImportProblem[];
  /** The columns that gave a name where the name column is empty. */
  fallbackNameColumns: number[];
}

function readMappedCells(
  { cells }: SourceRow,
  mapping: ColumnMapping,
  fallbackNameColumns: number[],
) {
  const readCell = (index: number | null) => (index === null ? '' : (cells[index] ?? ''));
  const nameColumn = fallbackNameColumns.find(readCell) ?? mapping.nameColumn;
  const name = compact([nameColumn, mapping.surnameColumn].map(readCell)).join(' ');
  const role = readCell(mapping.roleColumn);
  return {
    label: name.normalize(),
    role: /^([-–—?]*|n\/?a|none|null)$/i.test(role) ? null : role.normalize(),
    priceText: readCell(mapping.priceColumn),
  };
}

function findTextProblem({ label, role, priceText }: ReturnType<typeof readMappedCells>) {
  if ([label, role, priceText].some(text => text?.includes(REPLACEMENT_CHARACTER))) {
    return 'Some letters are unreadable because the file is not UTF-8. Save it as "CSV UTF-8" or as .xlsx';
  }
  if (!label) return 'The name is missing';
  if (isContactDetail(label) || !hasLetter(label)) return 'This is not a name';
  if (label.length > MAX_NAME_LENGTH) {
    return `The name is over the limit of ${MAX_NAME_LENGTH} characters`;
  }
  if (role && role.length > MAX_NAME_LENGTH) {
    return `The role is over the limit of ${MAX_NAME_LENGTH} characters`;
  }
  if (role && isContactDetail(role)) return 'The role holds contact details';
  return undefined;
}

function findMissingColumnProblem(row: SourceRow, table: ImportTable, mapping: ColumnMapping) {
  const mappedColumns = [
    mapping.nameColumn,
    mapping.surnameColumn,
    mapping.roleColumn,
    mapping.priceColumn,
  ];
  const index = row.missingColumns?.find(column => mappedColumns.includes(column));
  return index === undefined
    ? undefined
    : `The header above this row has no "${table.titles[index]}" column`;
}

/** Turns each row into a lot or a problem. Only the mapped columns reach a lot. */
export function buildPreview(table: ImportTable, mapping: ColumnMapping): ImportPreview {
  const readColumn = (index: number | null) =>
    index === null ? [] : getColumnValues(table.rows, index);
  const parsePrice = createPriceParser(readColumn(mapping.priceColumn), mapping.priceMultiplier);
  const hasNumberedNames = isTrueForMost(readColumn(mapping.nameColumn), hasListMarker);
  const fallbackNameColumns = findFallbackNameColumns(table, mapping.nameColumn);
  const preview: ImportPreview = { lots: [], problems: [], fallbackNameColumns };
  for (const row of table.rows) {
    const { lineNumber } = row;
    const mappedCells = readMappedCells(row, mapping, fallbackNameColumns);
    const { role, priceText } = mappedCells;
    const label = hasNumberedNames ? removeListMarker(mappedCells.label) : mappedCells.label;
    const addProblem = (message: string) =>
      preview.problems.push({
        lineNumber,
        excerpt: label || getFilledCells(row).join(', '),
        message,
      });

    const message =
      row.problem ??
      findMissingColumnProblem(row, table, mapping) ??
      findTextProblem({ label, role, priceText });
    const price = priceText ? parsePrice(priceText) : null;
    if (message) addProblem(message);
    else if (price && !price.ok) addProblem(price.message);
    else preview.lots.push({ lineNumber, label, role, basePrice: price?.amount ?? null });
  }
  return preview;
}

/** The fields of `lots` that are stored. */
export function getLotDetails(lots: PreviewLot[], defaultBasePrice: number): LotDetails[] {
  return lots.map(({ label, role, basePrice }) => ({
    label,
    role,
    basePrice: basePrice ?? defaultBasePrice,
  }));
}
