import { z } from 'zod';
import { CRORE, formatInteger, LAKH } from './amountFormat';
import { MAX_AMOUNT } from './limits';

export type ParsedAmount = { ok: true; amount: number } | { ok: false; message: string };

const SCALES = [
  { pattern: /^(k|thousands?)$/, multiplier: 1000 },
  { pattern: /^(l|lacs?|lakhs?)$/, multiplier: LAKH },
  { pattern: /^(m|mn|mil|mio|millions?)$/, multiplier: 1_000_000 },
  { pattern: /^(crs?|crores?)$/, multiplier: CRORE },
];

const CURRENCY_PATTERN =
  /[$€£₹]|^(us(?=\$)|rs\.?|inr|usd|eur|gbp)|(\brs\.?|inr|usd|eur|gbp|rupees?|dollars?|euros?|pts?|points?|credits?|\/-)$/g;
const NUMBER_AND_SUFFIX_PATTERN = /^(\.?\d(?:[\d.,'’\s]*\d)?)\s*([^\d\s.,]*)\.?$/;

/** Each captures the integer digits, with their separators, and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:\.(\d+))?$/, // 1000.5
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/, // 1,000,000.5 and 10,00,000.5
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d+))?$/, // 1 000,5 and 1'000.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/, // 1.000.000,5
];
const DECIMAL_COMMA_PATTERN = /^(\d+),(\d{1,2})$/;
/** "1.000" is one in some countries and one thousand in others. */
const AMBIGUOUS_POINT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** The value of a lowercase scale word such as "k" or "lakh". */
export function findScaleMultiplier(word: string): number | undefined {
  return SCALES.find(scale => scale.pattern.test(word))?.multiplier;
}

function splitAmountText(text: string) {
  const bareText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/(\d)([a-z])/, '$1 $2')
    .replace(CURRENCY_PATTERN, '')
    .trim();
  const [, numberText, suffix] = NUMBER_AND_SUFFIX_PATTERN.exec(bareText) ?? [];
  const ownMultiplier = suffix ? findScaleMultiplier(suffix) : null;
  return numberText && ownMultiplier !== undefined ? { numberText, ownMultiplier } : null;
}

/** True for text in the shape of an amount, even one that `parseAmount` refuses. */
export function isAmountText(text: string): boolean {
  return splitAmountText(text) !== null;
}

export function hasScaleWord(text: string): boolean {
  return Boolean(splitAmountText(text)?.ownMultiplier);
}

/** Null where the separators have no single reading. */
function matchNumber(numberText: string, isScaled: boolean, isEuro: boolean) {
  if (!isScaled && AMBIGUOUS_POINT_PATTERN.test(numberText)) return null;
  // A bare "50,00" is as likely a mistyped 50,000 as it is fifty.
  const patterns =
    isScaled || isEuro ? [...NUMBER_PATTERNS, DECIMAL_COMMA_PATTERN] : NUMBER_PATTERNS;
  return patterns.find(pattern => pattern.test(numberText))?.exec(numberText) ?? null;
}

/**
 * Parses an amount as people type it: "1,000", "2,00,000", "$12", "50k", "20 Lakh", "1.5 Cr".
 * `defaultMultiplier` scales a number that has no scale word of its own.
 */
export function parseAmount(text: string, defaultMultiplier = 1): ParsedAmount {
  const createFailure = (cause: string): ParsedAmount => ({
    ok: false,
    message: `"${text.trim()}" ${cause}`,
  });
  const parts = splitAmountText(text);
  if (!parts) return createFailure('is not an amount');
  const multiplier = parts.ownMultiplier ?? defaultMultiplier;
  const match = matchNumber(parts.numberText, multiplier > 1, /€|eur/i.test(text));
  if (!match) return createFailure('can be read two ways. Write it with digits only');

  const [, integerText = '', fractionText = ''] = match;
  const digits = Number(integerText.replace(/\D/g, '') + fractionText);
  const amount = (digits * multiplier) / 10 ** fractionText.length;
  if (amount > MAX_AMOUNT)
    return createFailure(`is over the limit of ${formatInteger(MAX_AMOUNT)}`);
  if (!Number.isInteger(amount)) return createFailure('is not a whole number');
  return { ok: true, amount };
}

/** The schema of a form field in which an amount is typed. */
export const amountTextSchema = z
  .string()
  .trim()
  .min(1, 'Enter an amount')
  .transform((text, context) => {
    const parsed = parseAmount(text);
    if (parsed.ok) return parsed.amount;
    context.addIssue({ code: 'custom', message: parsed.message });
    return z.NEVER;
  });
