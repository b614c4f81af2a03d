import { LAKH } from '../amountFormat';
import { hasScaleWord, parseAmount, type ParsedAmount } from '../amountParsing';
import { isPhoneNumber } from './cellPatterns';

const MIN_PHONE_NUMBER_LENGTH = 10;
const MIN_SCALED_PRICE_SHARE = 0.6;
const MAX_PLAUSIBLE_PRICE_RATIO = 100;
const PLAIN_NUMBER_PATTERN = /^[1-9][\d.]*$/;
const FRACTION_PATTERN = /^[$€£₹]?\d*\.\d{1,2}$/;

/** Among "2 Cr" and "50 L", a plain "75" has probably lost its unit. 0 where prices have no units. */
function getMinPlausiblePrice(priceTexts: string[]): number {
  const scaledAmounts = priceTexts.filter(hasScaleWord).flatMap(text => {
    const parsed = parseAmount(text);
    return parsed.ok ? parsed.amount : [];
  });
  if (scaledAmounts.length <= priceTexts.length * MIN_SCALED_PRICE_SHARE) return 0;
  return Math.min(...scaledAmounts) / MAX_PLAUSIBLE_PRICE_RATIO;
}

/** Returns a parser that also refuses an amount that the rest of its column makes doubtful. */
export function createPriceParser(priceTexts: string[], multiplier: number) {
  const minPlausiblePrice = getMinPlausiblePrice(priceTexts);

  return function parsePrice(text: string): ParsedAmount {
    if (text.length >= MIN_PHONE_NUMBER_LENGTH && isPhoneNumber(text)) {
      return { ok: false, message: 'The base price looks like a phone number' };
    }
    const parsed = parseAmount(text, multiplier);
    if (!parsed.ok) {
      const needsUnit = multiplier === 1 && FRACTION_PATTERN.test(text);
      return needsUnit
        ? { ok: false, message: `${parsed.message}. Choose the unit of the prices` }
        : parsed;
    }
    if (PLAIN_NUMBER_PATTERN.test(text) && parsed.amount < minPlausiblePrice) {
      return { ok: false, message: `"${text}" has no unit, unlike the other prices. Add its unit` };
    }
    if (multiplier >= LAKH && parsed.amount / multiplier >= LAKH && !hasScaleWord(text)) {
      return {
        ok: false,
        message: `"${text}" looks like a full amount. Check the unit of the prices`,
      };
    }
    return parsed;
  };
}
