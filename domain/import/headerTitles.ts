import { deburr } from 'es-toolkit';
import { findScaleMultiplier } from '../amountParsing';

const UNIT_WORD_PATTERN = /^(in|rs|inr|usd|eur|gbp|rupees|dollars|euros|000s?|20\d\d)$/;

/** The first pattern that matches a title's words, less its units, gives the title's kind. */
const TITLE_PATTERNS = [
  [
    'firstName',
    /^(players? |your )?(first|first ?names?|given names?|forename|f ?name|vorname|prenom)$/,
  ],
  [
    'lastName',
    /^(players? |your )?(last|(last|second|family|sur|l) ?name|nachname|apellidos?|cognome)$/,
  ],
  [
    'playerName',
    /^(players? (s )?(full )?names?|playername|full ?name|names? of (the )?players?)( |$)/,
  ],
  [
    'player',
    /^(player|cricketer|footballer|athlete|golfer|participant|pair|jugador|joueur|spieler|giocatore|jogador)s?$/,
  ],
  [
    'name',
    /^(names?|label|nombre( completo| y apellidos)?|nome?|naam|नाम|الاسم)$|\byour (full |good )?name$/,
  ],
  ['team', /^(team|franchise|club)s? ?(name)?$/],
  [
    'other',
    /\b(team|club|father|mother|parent|guardian|emergency|user|jersey|shirt|company|owner|school|country|set|file)s?\b.*\bname|name\b.*\b(jersey|shirt|team|club)\b/,
  ],
  [
    'role',
    /\b(role|position|pos|specialism|speciali?ty|speciali[sz]ation|skills?|play as|posicion|poste|ruolo|rolle|rol)\b/,
  ],
  ['otherName', /\bname\b/],
  [
    'soldPrice',
    /\b(sold|sale|selling|winning|purchase|bought|buyer|hammer)\b|\bfinal (price|bid|amount)|^(auction price|price paid)/,
  ],
  [
    'basePrice',
    /\b(base|basic|reserve|start|starting|opening|min|minimum|floor) ?(price|prize|bid|value|points?|amount|cost|rate)|^(base|reserve|precio base)$/,
  ],
  [
    'price',
    /^((now|current|player|auction|market|avg) )*(price|cost|value|salary|credits?|precio|preis|prix|prezzo|preco|valor)( points| pts)?$/,
  ],
  ['amount', /^amount$/],
  ['possiblePrice', /\b(price|cost|salary|bid)\b|^points$/],
  ['category', /^((player|element) )?(type|category|cat|grade|tier|level|categoria|nivel)$/],
  [
    'other',
    /\b(age|e ?mail|phone|mobile|contact|country|nationality|gender|dob|timestamp|rank|notes?)\b|^(id|(s|sr|sl) no)$/,
  ],
] as const;

export type TitleKind = (typeof TITLE_PATTERNS)[number][0];

const NAME_KINDS: (TitleKind | null)[] = [
  'firstName',
  'lastName',
  'playerName',
  'player',
  'name',
  'otherName',
];

/** "basePrice", "base_price" and " Base Price* " give the same words. */
function splitWords(title: string): string[] {
  return deburr(title)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~’€£₹\uFFFD]+/)
    .filter(Boolean);
}

/** What a column with this title holds; null for an unknown title. */
export function classifyTitle(title: string): TitleKind | null {
  const text = splitWords(title.replace(/^((auction|avg) )?[$€£₹]$/i, 'price'))
    .filter((word, index) => index === 0 || !findScaleMultiplier(word))
    .filter(word => !UNIT_WORD_PATTERN.test(word))
    .join(' ');
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function isNameTitle(title: string): boolean {
  return NAME_KINDS.includes(classifyTitle(title));
}

/** The scale that a column's title names: "base_lakh", "Price (₹ Cr)", "Cost $ (000)". */
export function findTitleMultiplier(title: string): number | undefined {
  // In "Base price (at least 10 K)" the scale belongs to the example, not to the column.
  return splitWords(title.replace(/\b[1-9]\d{0,2} [a-z]+/gi, ''))
    .map(word => (/^000s?$/.test(word) ? 1000 : findScaleMultiplier(word)))
    .find(Boolean);
}

/** The scale that a note such as "All prices in lakhs" names. */
export function findNoteMultiplier(note: string): number | undefined {
  const [, unitText] = /\bin ((?:rs\.? |inr |[$€£₹] ?)?\w+)/i.exec(note) ?? [];
  return unitText === undefined ? undefined : findTitleMultiplier(unitText);
}
