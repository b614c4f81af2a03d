import { partition } from 'es-toolkit';
import { z } from 'zod';
import { hasListMarker, removeListMarker } from './import/listMarkers';
import { normalizeCell } from './import/sourceRows';
import { MAX_NAME_LENGTH, MAX_TEAM_COUNT } from './limits';
import { getRefusalMessage } from './refusals';

/** The lines of `text`, without empty ones and headings such as "Teams:". */
function getEntryLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map(normalizeCell)
    .filter(line => removeListMarker(line) !== '' && !line.endsWith(':'));
}

/** A single comma can be part of one name, as in "Smith, Jones & Co". */
function splitInlineList(lines: string[]): string[] {
  const names = lines.flatMap(line => line.split(/[,;]/).map(normalizeCell)).filter(Boolean);
  return lines.length === 1 && names.length > 2 ? names : lines;
}

/** One name a line, or one line of names, without list numbers or bullets. */
export function parseTeamNames(text: string): string[] {
  const lines = splitInlineList(getEntryLines(text));
  // A bare number is a marker only if the lines count up: "11 Stars" is a name.
  const hasBareNumbers =
    lines.length > 1 && lines.every((line, index) => line.startsWith(`${index + 1} `));
  return lines.map(line => removeListMarker(hasBareNumbers ? line.replace(/^\d+ /, '') : line));
}

/** In a numbered or bulleted list, a line without a marker is likely a title or a remark. */
function findUnmarkedLine(text: string): string | undefined {
  const [markedLines, unmarkedLines] = partition(getEntryLines(text), hasListMarker);
  return markedLines.length > unmarkedLines.length ? unmarkedLines[0] : undefined;
}

/** The first of `newNames` that is already in use or listed twice, ignoring case. */
export function findRepeatedName(
  newNames: readonly string[],
  usedNames: readonly string[],
): string | undefined {
  const seenNames = new Set(usedNames.map(name => name.toLowerCase()));
  for (const name of newNames) {
    if (seenNames.has(name.toLowerCase())) return name;
    seenNames.add(name.toLowerCase());
  }
  return undefined;
}

export function getRepeatedNameMessage(name: string): string {
  return `"${name}" is used twice. Each name must be different`;
}

function getNamesError(text: string, usedNames: readonly string[]): string | undefined {
  const newNames = parseTeamNames(text);
  if (newNames.length === 0) return 'Enter at least one name';
  if (newNames.length + usedNames.length > MAX_TEAM_COUNT)
    return getRefusalMessage('team count limit');
  const longNameIndex = newNames.findIndex(name => name.length > MAX_NAME_LENGTH);
  if (longNameIndex !== -1) {
    return `Name ${longNameIndex + 1} is over the limit of ${MAX_NAME_LENGTH} characters. Put each name on its own line`;
  }
  const unmarkedLine = findUnmarkedLine(text);
  if (unmarkedLine) return `"${unmarkedLine}" is not part of the list. Number it or delete it`;
  const repeatedName = findRepeatedName(newNames, usedNames);
  return repeatedName && getRepeatedNameMessage(repeatedName);
}

/** The schema of a field that lists new teams, one a line. */
export function createTeamNamesSchema(usedNames: readonly string[]) {
  return z
    .string()
    .superRefine((text, context) => {
      const message = getNamesError(text, usedNames);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .transform(parseTeamNames);
}
