import fs from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { amountTextSchema } from '../../domain/amountParsing';
import { MAX_LOT_COUNT, MAX_TEAM_COUNT } from '../../domain/limits';
import { MIN_TEAM_COUNT_TO_START } from '../../domain/ops/lifecycleOps';
import { maxSquadSchema, minSquadSchema, nameSchema } from '../../domain/schemas/primitives';
import { validateSquadRange } from '../../domain/teams';
import { UsageError } from '../runScript';

function allowEmptyCell<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform(text => text || null)
    .pipe(schema.nullable());
}

const teamRowSchema = z
  .object({
    name: nameSchema,
    budget: amountTextSchema,
    minSquad: allowEmptyCell(amountTextSchema.pipe(minSquadSchema)),
    maxSquad: amountTextSchema.pipe(maxSquadSchema),
  })
  .refine(team => validateSquadRange(team.minSquad, team.maxSquad).ok, {
    path: ['minSquad'],
    message: 'must not exceed maxSquad',
  });

const lotRowSchema = z
  .object({
    label: nameSchema,
    role: allowEmptyCell(nameSchema),
    basePrice: amountTextSchema,
    team: allowEmptyCell(nameSchema),
    price: allowEmptyCell(amountTextSchema),
  })
  .refine(lot => (lot.team === null) === (lot.price === null), {
    path: ['price'],
    message: 'team and price must both be set or both be empty',
  });

/** `rowNumber` counts as a spreadsheet does: the header is row 1. */
type NumberedRow<Schema extends z.ZodType> = z.output<Schema> & { rowNumber: number };
type TeamRow = NumberedRow<typeof teamRowSchema>;
export type LotRow = NumberedRow<typeof lotRowSchema>;

/** The teams of a past auction, and its lots with their results. */
export interface AuctionRecord {
  teams: TeamRow[];
  lots: LotRow[];
}

export function createRowError(fileName: string, rowNumber: number, message: string): UsageError {
  return new UsageError(`${fileName} row ${rowNumber}: ${message}`);
}

function parseRows<Schema extends z.ZodObject>(
  fileName: string,
  text: string,
  schema: Schema,
): NumberedRow<Schema>[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: ',',
    transform: cell => cell.trim(),
  });
  if (errors[0]) throw createRowError(fileName, (errors[0].row ?? 0) + 1, errors[0].message);
  const [header = [], ...rows] = data;
  const columns = Object.keys(schema.shape);
  const missingColumns = columns.filter(column => !header.includes(column));
  if (missingColumns.length > 0) {
    throw createRowError(fileName, 1, `the header lacks ${missingColumns.join(', ')}`);
  }

  return rows.flatMap((cells, index) => {
    const rowNumber = index + 2;
    if (!cells.some(Boolean)) return [];
    if (cells.slice(header.length).some(Boolean)) {
      throw createRowError(
        fileName,
        rowNumber,
        'more cells than columns; quote a cell with a comma',
      );
    }
    const result = schema.safeParse(
      Object.fromEntries(columns.map(column => [column, cells[header.indexOf(column)] ?? ''])),
    );
    if (result.success) return [{ ...result.data, rowNumber }];
    const [issue] = result.error.issues;
    throw createRowError(fileName, rowNumber, `${issue?.path.join('.')}: ${issue?.message}`);
  });
}

function assertRowCount(fileName: string, rowCount: number, minCount: number, maxCount: number) {
  if (rowCount < minCount || rowCount > maxCount) {
    throw new UsageError(`${fileName}: rowCount=${rowCount}, expected ${minCount} to ${maxCount}`);
  }
}

/** Lots name their buyer, so team names must be unique. Lot labels may repeat. */
function assertTeamReferences({ teams, lots }: AuctionRecord): void {
  const teamNames = new Set<string>();
  for (const { name, rowNumber } of teams) {
    if (teamNames.has(name)) throw createRowError('teams.csv', rowNumber, `name=${name} repeats`);
    teamNames.add(name);
  }
  for (const { team, rowNumber } of lots) {
    if (team !== null && !teamNames.has(team)) {
      throw createRowError('lots.csv', rowNumber, `team=${team} is not in teams.csv`);
    }
  }
}

export function parseAuctionRecord(teamsText: string, lotsText: string): AuctionRecord {
  const teams = parseRows('teams.csv', teamsText, teamRowSchema);
  const lots = parseRows('lots.csv', lotsText, lotRowSchema);
  assertRowCount('teams.csv', teams.length, MIN_TEAM_COUNT_TO_START, MAX_TEAM_COUNT);
  assertRowCount('lots.csv', lots.length, 1, MAX_LOT_COUNT);
  assertTeamReferences({ teams, lots });
  return { teams, lots };
}

function readTextFile(filePath: string): Promise<string> {
  return fs.readFile(filePath, 'utf8').catch((error: NodeJS.ErrnoException) => {
    throw new UsageError(`Cannot read ${filePath}: code=${error.code}`);
  });
}

export async function readAuctionRecord(directory: string): Promise<AuctionRecord> {
  return parseAuctionRecord(
    await readTextFile(path.join(directory, 'teams.csv')),
    await readTextFile(path.join(directory, 'lots.csv')),
  );
}
