import { hasLetter, isRoleHeading, isRoleText, isTitleText, isTrueForMost } from './cellPatterns';
import { classifyTitle, isNameTitle } from './headerTitles';
import { hasListMarker, removeListMarker, removeTrailingEmoji } from './listMarkers';
import {
  MAX_SOURCE_ROW_COUNT,
  removeInvisibleCharacters,
  truncateCell,
  type SourceRow,
} from './sourceRows';
import { detectLineStyle, splitTypedLine } from './typedLine';

/** What WhatsApp puts before each copied message: "[08/01, 10:32] Priya: ". */
const CHAT_PREFIX_PATTERN = /^(\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]+, \d+:\d\d[^-]*-) [^:]+:\s*/;
const UNPUNCTUATED_NUMBER_PATTERN = /^(#?\d{1,4})\s+(?=[^\s.):–-])/;
const MIN_INLINE_NAME_COUNT = 3;
const STYLE_SAMPLE_LINE_COUNT = 200;

interface Line {
  lineNumber: number;
  text: string;
}

/** Removes chat formatting, and the quotes that a spreadsheet puts around a cell with a comma. */
function normalizeLine(line: string): string {
  return removeTrailingEmoji(truncateCell(line))
    .replace(CHAT_PREFIX_PATTERN, '')
    .replace(/\*+(\S[^*]*)\*+/g, '$1')
    .replace(/^"(.*)"$/, (_match, cell: string) => cell.replaceAll('""', '"'))
    .trim();
}

/** A list can be a single line: "Arjun, Sam, Lucía". */
function splitInlineNames(lines: Line[]): Line[] {
  const [line] = lines;
  if (!line || lines.length > 1) return lines;
  const names = line.text.split(/[,;]|\s(?=\d+[.)]\s)/).map(name => removeListMarker(name.trim()));
  const isNameList =
    names.length >= MIN_INLINE_NAME_COUNT &&
    !names.some(name => /\d/.test(name) || isRoleText(name));
  return isNameList ? names.map(text => ({ ...line, text })) : lines;
}

/** Turns "1 Arjun" into "1. Arjun" where most lines start with a number. */
function punctuateNumbers(lines: Line[]): Line[] {
  if (!isTrueForMost(lines, ({ text }) => /^#?\d/.test(text))) return lines;
  return lines.map(line => ({
    ...line,
    text: line.text.replace(UNPUNCTUATED_NUMBER_PATTERN, '$1. '),
  }));
}

function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  for (const [index, line] of removeInvisibleCharacters(text).split('\n').entries()) {
    if (lines.length > MAX_SOURCE_ROW_COUNT) break;
    if (line.trim()) lines.push({ lineNumber: index + 1, text: line });
  }
  return punctuateNumbers(
    splitInlineNames(lines)
      .slice(0, MAX_SOURCE_ROW_COUNT + 1)
      .map(line => ({ ...line, text: normalizeLine(line.text) })),
  );
}

/** A header line of a one-column list counts as a title too. */
function isTitleLine({ text }: Line): boolean {
  return isTitleText(text) || isNameTitle(text) || classifyTitle(text) === 'team';
}

/** True if most entries have a number or a bullet. Lines without one are then not entries. */
function detectMarkedList(lines: Line[]): boolean {
  const entryLines = lines.filter(
    line => hasListMarker(line.text) || !(isTitleLine(line) || isRoleText(line.text)),
  );
  return isTrueForMost(entryLines, line => hasListMarker(line.text));
}

/**
 * Reads a list that someone typed or copied from a chat. Each row has a name, a role and any
 * numbers. A heading such as "Bowlers:" gives its role to the entries below it.
 */
export function parseTypedList(text: string): SourceRow[] {
  const lines = splitLines(text);
  const isMarkedList = detectMarkedList(lines);
  const isRemark = (line: Line) =>
    isMarkedList ? !hasListMarker(line.text) : line.text.endsWith(':');
  const isNumbered = (line: Line) => isMarkedList && /^\d/.test(line.text);
  const firstEntryIndex = lines.findIndex(
    line => !isRemark(line) && (isNumbered(line) || !isTitleLine(line)),
  );
  const style = detectLineStyle(
    lines
      .slice(firstEntryIndex, firstEntryIndex + STYLE_SAMPLE_LINE_COUNT)
      .map(line => removeListMarker(line.text)),
  );

  let headingRole = '';
  return lines.map((line, index) => {
    const { lineNumber } = line;
    const entry = removeListMarker(line.text);
    if (isRoleHeading(entry) || (isRemark(line) && isRoleText(entry))) {
      headingRole = entry.replace(/[\s:-]+$/, '');
      return { lineNumber, cells: [] };
    }
    if (!hasLetter(entry) && !/\d/.test(entry)) return { lineNumber, cells: [] };

    const [name, role = '', ...numbers] = splitTypedLine(entry, style);
    if (index < firstEntryIndex && !isRoleText(role))
      return { lineNumber, cells: [entry], isTitle: true };
    return {
      lineNumber,
      cells: [name || entry, role || headingRole, ...numbers],
      problem: isRemark(line) ? 'This looks like a heading or a remark, not an entry' : undefined,
    };
  });
}
