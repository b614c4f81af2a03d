import { z } from 'zod';
import { CRORE, formatInteger, LAKH } from './amountFormat';
import { MAX_AMOUNT } from './limits';

export type ParsedAmount = { ok: true; amount: number } | { ok: false; message: string };

const SCALES: { pattern: RegExp; multiplier: number }[] = [
  { pattern: /^(k|thousands?)$/, multiplier: 1000 },
  { pattern: /^(l|lacs?|lakhs?)$/, multiplier: LAKH },
  { pattern: /^(m|mn|millions?)$/, multiplier: 1_000_000 },
  { pattern: /^(crs?|crores?)$/, multiplier: CRORE },
];

const CURRENCY_PATTERN =
  /[$€£₹]|^(rs\.?|inr|usd|eur|gbp)|(rs\.?|inr|usd|eur|gbp|pts?|points?|\/-)$/g;
const NUMBER_AND_SUFFIX_PATTERN = /^([\d.,]+?)([a-z]*)\.?$/;
/** Digits with optional western (1,000,000) or Indian (10,00,000) grouping and a decimal point. */
const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/;

/**
 * Parses an amount as people type it: "1,000", "2,00,000", "$12", "50k", "20 Lakh", "1.5 Cr".
 * `defaultMultiplier` scales a number that has no scale word of its own.
 */
export function parseAmount(text: string, defaultMultiplier = 1): ParsedAmount {
  const quotedText = `"${text.trim()}"`;
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(CURRENCY_PATTERN, '');
  const [, numberText = '', suffix] = NUMBER_AND_SUFFIX_PATTERN.exec(compactText) ?? [];
  const multiplier = suffix
    ? SCALES.find(scale => scale.pattern.test(suffix))?.multiplier
    : defaultMultiplier;
  const [, integerText, fractionText = ''] = DECIMAL_PATTERN.exec(numberText) ?? [];
  if (!/\d/.test(numberText) || multiplier === undefined) {
    return { ok: false, message: `${quotedText} is not an amount` };
  }
  // "1.000" is one in some countries and one thousand in others.
  if (integerText === undefined || (multiplier === 1 && fractionText.length === 3)) {
    return { ok: false, message: `${quotedText} can be read two ways. Write it with digits only` };
  }

  const digits = Number(integerText.replaceAll(',', '') + fractionText);
  const amount = (digits * multiplier) / 10 ** fractionText.length;
  if (amount > MAX_AMOUNT) {
    return {
      ok: false,
      message: `${quotedText} is over the limit of ${formatInteger(MAX_AMOUNT)}`,
    };
  }
  if (!Number.isInteger(amount)) {
    return { ok: false, message: `${quotedText} is not a whole number` };
  }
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
