/** A code point takes up to 4 bytes, and a file name has a limit of 255. */
const MAX_TITLE_LENGTH = 50;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/**
 * A file name without its extension, such as "Office-Premier-League-results". It keeps only the
 * letters and digits of `title`, in any script, so it is safe in a path and in a file URL.
 */
export function buildFileStem(title: string, suffix: string): string {
  const shortTitle = Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
  return [...(shortTitle.match(WORD_PATTERN) ?? ['Gavelday']), suffix].join('-');
}
