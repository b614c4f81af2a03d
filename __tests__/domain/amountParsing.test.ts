import fc from 'fast-check';
import { formatAuctionAmount } from '../../domain/amountFormat';
import { amountTextSchema, parseAmount } from '../../domain/amountParsing';
import { MAX_AMOUNT } from '../../domain/limits';
import { amountUnitSchema } from '../../domain/schemas/auction';

test.each([
  ['0', 0],
  ['1,000', 1000],
  ['2,00,000', 200_000],
  ['1 000 000', 1_000_000],
  ["1'000", 1000],
  ['1.000.000', 1_000_000],
  ['1.500,00', 1500],
  ['50,00 €', 50],
  ['$12', 12],
  ['US$ 1,200.00', 1200],
  ['Rs. 500/-', 500],
  ['200pts', 200],
  ['50k', 50_000],
  ['20 Lakh', 2_000_000],
  ['£7.5m', 7_500_000],
  ['1.5 Cr', 15_000_000],
  ['1,5 Cr', 15_000_000],
  ['1.125 Cr.', 11_250_000],
  ['2 Crs', 20_000_000],
  ['1.15 L', 115_000],
  ['１５００', 1500],
])('parses %j as %d', (text, amount) => {
  expect(parseAmount(text)).toEqual({ ok: true, amount });
});

test.each(['1.000', '50,00', '1,2,3', '10 20'])('refuses the ambiguous %j', text => {
  expect(parseAmount(text).message).toContain('can be read two ways');
});

test.each(['', 'Retained', '-5', '100-200', '1e3', '50%', '5 kg'])(
  'refuses %j as not an amount',
  text => {
    expect(parseAmount(text)).toEqual({ ok: false, message: `"${text}" is not an amount` });
  },
);

test('refuses a fraction instead of rounding it', () => {
  expect(parseAmount('7.5').message).toBe('"7.5" is not a whole number');
});

test('names the limit for an amount above it', () => {
  expect(parseAmount('1000000000001').message).toContain('limit of 1,000,000,000,000');
});

test('applies the default multiplier to a plain number', () => {
  expect(parseAmount('1.5', 100_000).amount).toBe(150_000);
});

test('prefers a scale word to the default multiplier', () => {
  expect(parseAmount('50k', 100_000).amount).toBe(50_000);
});

test('the form schema reports the cause of a refusal', () => {
  expect(amountTextSchema.safeParse('ten').error.issues[0].message).toBe('"ten" is not an amount');
});

test('parses every amount that the app formats back to the same value', () => {
  const amounts = fc
    .tuple(fc.nat(99_999), fc.nat(9))
    .map(([digits, exponent]) => Math.min(digits * 10 ** exponent, MAX_AMOUNT));
  const property = fc.property(
    amounts,
    fc.constantFrom(...amountUnitSchema.options),
    (amount, unit) => {
      expect(parseAmount(formatAuctionAmount(amount, unit))).toEqual({ ok: true, amount });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
