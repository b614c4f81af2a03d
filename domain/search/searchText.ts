import { range, uniq } from 'es-toolkit';

/** A query of up to this many characters is a token itself, so each of its candidates matches. */
const MAX_TOKEN_LENGTH = 5;

/** Letters whose lower case depends on the word or the language, and the quotes that iOS types. */
const CHARACTER_FOLDS: Record<string, string> = {
  İ: 'i',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Composes accents and collapses white space, so that texts that look equal are equal. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The case-insensitive form of `text`. Its indexes are those of `normalizeText(text)`. */
export function foldText(text: string): string {
  return Array.from(
    normalizeText(text),
    character => CHARACTER_FOLDS[character] ?? character.toLowerCase(),
  ).join('');
}

/** The first part of `normalizeText(text)` that matches `query`, or null if none does. */
export function findMatch(text: string, query: string): string | null {
  const foldedQuery = foldText(query);
  const index = foldText(text).indexOf(foldedQuery);
  return index === -1 ? null : normalizeText(text).slice(index, index + foldedQuery.length);
}

function getNgrams(characters: string[], length: number): string[] {
  return range(characters.length - length + 1).map(index =>
    characters.slice(index, index + length).join(''),
  );
}

/** Every substring of `texts` up to MAX_TOKEN_LENGTH. Firestore has no substring query. */
export function getIndexTokens(texts: string[]): string[] {
  const tokens = texts.flatMap(text => {
    const characters = Array.from(foldText(text));
    return range(1, MAX_TOKEN_LENGTH + 1).flatMap(length => getNgrams(characters, length));
  });
  return uniq(tokens);
}

/** The fewest tokens that cover `query`. A matching text has each of them among its index tokens. */
export function getQueryTokens(query: string): string[] {
  const characters = Array.from(foldText(query));
  if (characters.length === 0) return [];
  const ngrams = getNgrams(characters, Math.min(characters.length, MAX_TOKEN_LENGTH));
  return uniq(
    ngrams.filter((_ngram, index) => index % MAX_TOKEN_LENGTH === 0 || index === ngrams.length - 1),
  );
}
