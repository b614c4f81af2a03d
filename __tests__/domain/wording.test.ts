import { formatAuctionAmount } from '../../domain/amountFormat';
import { getRefusalMessage } from '../../domain/refusals';
import { getInitials } from '../../domain/wording';

test.each([
  [1_105_000_000, 'points', '1,105,000,000'],
  [1250, 'USD', '$1,250'],
  [75_000, 'INR', '₹75,000'],
  [2_000_000, 'INR', '₹20\u00A0L'],
  [267_500_000, 'INR', '₹26.75\u00A0Cr'],
  [125_500, 'INR', '₹1,25,500'],
])('formatAuctionAmount states %i %s exactly, as %s', (amount, unit, expectedText) => {
  expect(formatAuctionAmount(amount, unit)).toBe(expectedText);
});

test.each([
  ['Arjun Mehta', 'AM'],
  ['Gabriel dos Santos Magalhães', 'GM'],
  ['CSK', 'CSK'],
  ['128', '128'],
  ['रोहन वर्मा', 'रव'],
  ['(c) zoë', 'CZ'],
  ['---', '?'],
])('getInitials of %j is %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test("a refusal message uses the format's noun and names the limit", () => {
  expect(getRefusalMessage('lot count limit', 'number')).toBe(
    'An auction can have up to 5,000 numbers',
  );
});
