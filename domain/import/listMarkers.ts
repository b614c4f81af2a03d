const MARKER_PATTERNS = [
  /^[(#[]?\d{1,4} ?(?:[.)\]:–-]+(?!\d)|\uFE0F?\u20E3)\s*/, // "1.", "(2)", "3 -" and keycap emoji
  /^(?:[-–—>]|[*+](?=\s))\s*/,
  /^[•·‣⁃\u2190-\u2BFF\uD83C-\uD83E\uDC00-\uDFFF\uFE0F]+\s*/, // bullets, arrows and emoji
];
const TRAILING_EMOJI_PATTERN =
  /(?:[\s\u200D\u2190-\u2BFF]|\uFE0F|[\uD83C-\uD83E][\uDC00-\uDFFF])+$/;

export function hasListMarker(line: string): boolean {
  return MARKER_PATTERNS.some(pattern => pattern.test(line));
}

/** Removes the number or bullet from the start of a trimmed line: "1. Name", "• Name". */
export function removeListMarker(line: string): string {
  return MARKER_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), line);
}

/** Removes the ticks and other emoji that people put after their name in a chat. */
export function removeTrailingEmoji(line: string): string {
  return line.replace(TRAILING_EMOJI_PATTERN, '');
}
