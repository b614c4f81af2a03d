const LETTER_PATTERN = /[A-Za-z\u00C0-\u1FFF\u3040-\uD7AF\uFB50-\uFDFF\uFFFD]/;
const EMAIL_OR_URL_PATTERN = /\S@[\w-]+\.\w|https?:\/\/|www\./i;
const LIST_TITLE_PATTERN =
  /\b(list|players|teams|auction|tournament|roster|registrations?|prices)\b/i;
const EVENT_PATTERN = /\b(league|cup|squad|pool|draft|season)\b/i;

const ROLE_WORDS = new Set(
  `bat batter batsman batsmen batswoman batting bowl bowler bowling all rounder allrounder round
  wicket keeper wicketkeeper wk wkb ar spin spinner fast pace pacer seamer medium opener opening
  finisher top middle order leg off goal goalkeeper goalie defender defence defense defensive
  midfield midfielder forward striker winger wing attacker attacking back centre center full half
  left right side gk gkp def mid fwd df mf fw cb lb rb cm cdm cam lw rw st cf quarterback running
  wide receiver tight end kicker qb wr te dst flex guard point shooting small power pg sg pf
  pitcher catcher infielder outfielder shortstop raider setter libero blocker hitter drive revés
  backhand forehand captain`.split(/\s+/),
);

export function isTrueForMost<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): boolean {
  return items.filter(predicate).length > items.length / 2;
}

export function isMostlyDistinct(values: readonly string[]): boolean {
  return new Set(values).size > values.length / 2;
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function isSingleWord(text: string): boolean {
  return !text.includes(' ');
}

/** A long run of digits that is not round, as a base price of that size would be. */
export function isPhoneNumber(text: string): boolean {
  if (!/^\+?[\d ()-]+$/.test(text)) return false;
  const digits = text.replace(/\D/g, '');
  return digits.length >= 8 && (/^[+0(]/.test(text) || !digits.endsWith('000'));
}

export function isContactDetail(text: string): boolean {
  return EMAIL_OR_URL_PATTERN.test(text) || isPhoneNumber(text);
}

/** True if every word names a playing role: "Fast bowler", "WK/Bat", "Defenders". */
export function isRoleText(text: string): boolean {
  const words = text
    .toLowerCase()
    .split(/[\s/&,:()-]+/)
    .filter(Boolean);
  const isRoleWord = (word: string) =>
    ROLE_WORDS.has(word) || ROLE_WORDS.has(word.replace(/s$/, ''));
  return words.length > 0 && words.every(isRoleWord);
}

/** "Bowlers" or "Keeper:". A role in the singular could be a name, such as "Cam". */
export function isRoleHeading(text: string): boolean {
  return isRoleText(text) && /(s|men|[:-])$/i.test(text);
}

/** True for the usual wording of a list's first line, as opposed to a name. */
export function isTitleText(text: string): boolean {
  const namesEvent = EVENT_PATTERN.test(text) && text.split(' ').length > 2;
  return text.endsWith(':') || LIST_TITLE_PATTERN.test(text) || namesEvent;
}
