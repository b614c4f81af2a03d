import fs from 'node:fs';
import path from 'node:path';
import { detectMapping, detectSheet } from '../domain/import/columnDetection';
import { getLotLimitMessage } from '../domain/import/lotLimit';
import { buildPreview, getLotDetails } from '../domain/import/preview';
import { readListFile, type ListFile } from '../domain/import/readList';
import { runScript, UsageError } from './runScript';

const USAGE = 'Usage: npm run -s parse-lots -- <file>';
const DEFAULT_BASE_PRICE = 1;

/** A message about the whole list has the line number 1. */
function buildRefusalOutput(message: string) {
  return { lots: [], errors: [{ lineNumber: 1, message }] };
}

/** What the Import screen first shows for `file` in an empty player auction. */
async function parseLots(file: ListFile) {
  const reading = await readListFile(file);
  if (!reading.ok) return buildRefusalOutput(reading.message);
  const { table } = detectSheet(reading.sheets);
  const mapping = detectMapping(table, 'player');
  const { lots, problems } = buildPreview(table, mapping);
  const limitMessage = getLotLimitMessage(lots.length, 0, 'player');
  if (limitMessage) return buildRefusalOutput(limitMessage);

  const errors = problems.map(({ lineNumber, message }) => ({ lineNumber, message }));
  if (mapping.priceWarning) {
    errors.unshift({ lineNumber: table.headerLineNumber ?? 1, message: mapping.priceWarning });
  }
  return { lots: getLotDetails(lots, DEFAULT_BASE_PRICE), errors };
}

async function main() {
  const [fileArgument, ...otherArguments] = process.argv.slice(2);
  if (!fileArgument || otherArguments.length > 0) throw new UsageError(USAGE);
  // npm runs a script in the project's root; INIT_CWD is where the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UsageError(`No file at path=${filePath}\n${USAGE}`);

  const output = await parseLots({
    name: path.basename(filePath),
    byteCount: stats.size,
    readBytes: () => fs.promises.readFile(filePath),
  });
  console.log(JSON.stringify(output));
}

runScript(main);
