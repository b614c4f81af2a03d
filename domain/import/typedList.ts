import { isAmountText } from '../amountParsing';
import {
  hasLetter,
  isMostlyDistinct,
  isRoleText,
  isTitleText,
  isTrueForMost,
} from './cellPatterns';
import { classifyTitle } from './headerTitles';
import { hasListMarker, removeListMarker } from './listMarkers';
import {
  MAX_SOURCE_ROW_COUNT,
  removeInvisibleCharacters,
  truncateCell,
  type SourceRow,
} from './sourceRows';
import { splitTrailingAmount, splitTypedLine, type LineStyle } from './typedLine';

/** What WhatsApp puts before each copied message: "[08/01, 10:32] Priya: ". */
const CHAT_PREFIX_PATTERN = /^(\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]+, \d+:\d\d[^-]*-) [^:]+:\s*/;
const UNPUNCTUATED_NUMBER_PATTERN = /^(#?\d{1,4})\s+(?=[^\s.):–-])/;
const MIN_INLINE_NAME_COUNT = 3;
const MAX_ROLE_COUNT = 12;

interface Line {
  lineNumber: number;
  text: string;
}

/** Removes chat formatting, and the quotes that a spreadsheet puts around a cell with a comma. */
function normalizeLine(line: string): string {
  return truncateCell(line)
    .replace(CHAT_PREFIX_PATTERN, '')
    .replace(/\*+(\S[^*]*)\*+/g, '$1')
    .replace(/^"(.*)"$/, (_match, cell: string) => cell.replaceAll('""', '"'))
    .trim();
}

/** A list can be a single line: "Arjun, Sam, Lucía". */
function splitInlineNames(lines: Line[]): Line[] {
  const [line] = lines;
  if (!line || lines.length > 1) return lines;
  const names = line.text.split(/[,;]/).map(name => name.trim());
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
  const lines = removeInvisibleCharacters(text)
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [{ lineNumber: index + 1, text: line }] : []));
  return punctuateNumbers(
    splitInlineNames(lines)
      .slice(0, MAX_SOURCE_ROW_COUNT + 1)
      .map(line => ({ ...line, text: normalizeLine(line.text) })),
  );
}

function detectLineStyle(entries: string[]): LineStyle {
  const textsBeforeAmount = entries.flatMap(entry => splitTrailingAmount(entry)?.[0] ?? []);
  const textsAfterComma = entries
    .flatMap(entry => entry.split(', ')[1] ?? [])
    .filter(text => !isAmountText(text));
  return {
    hasTrailingPrices:
      textsBeforeAmount.length > entries.length / 2 && isMostlyDistinct(textsBeforeAmount),
    hasRoleAfterComma:
      new Set(textsAfterComma).size <= Math.min(textsAfterComma.length / 2, MAX_ROLE_COUNT),
  };
}

/**
 * Reads a list that someone typed or copied from a chat. Each row has a name, a role and any
 * numbers. A heading such as "Bowlers:" gives its role to the entries below it.
 */
export function parseTypedList(text: string): SourceRow[] {
  const lines = splitLines(text);
  const isMarkedList = isTrueForMost(
    lines.filter(
      line => hasListMarker(line.text) || !(isTitleText(line.text) || isRoleText(line.text)),
    ),
    line => hasListMarker(line.text),
  );
  const firstEntryIndex = lines.findIndex(line =>
    isMarkedList
      ? hasListMarker(line.text) && !isTitleText(line.text)
      : !isTitleText(line.text) && !classifyTitle(line.text),
  );
  const style = detectLineStyle(
    lines.slice(firstEntryIndex).map(line => removeListMarker(line.text)),
  );

  let headingRole = '';
  return lines.map(({ lineNumber, text: lineText }, index) => {
    const entry = removeListMarker(lineText);
    if (isRoleText(entry) && !/^\d/.test(lineText)) {
      headingRole = entry.replace(/[\s:-]+$/, '');
      return { lineNumber, cells: [] };
    }
    if (index < firstEntryIndex) return { lineNumber, cells: [entry], isTitle: true };
    if (!hasLetter(entry) && !/\d/.test(entry)) return { lineNumber, cells: [] };

    const [name = '', role, ...numbers] = splitTypedLine(entry, style);
    const row = { lineNumber, cells: [name || entry, role || headingRole, ...numbers] };
    const isRemark = isMarkedList ? !hasListMarker(lineText) : lineText.endsWith(':');
    return isRemark
      ? { ...row, problem: 'This looks like a heading or a remark, not an entry' }
      : row;
  });
}
