import {
  describeShortfall,
  formatRecurringPrice,
  getPaywallTitle,
  getRenewalTerms,
  getSuggestedTier,
} from '../../src/screens/Paywall/paywallCopy';

const BASIC_OFFER = { tier: 'basic', price: '₹399.00', period: { unit: 'month', count: 1 } };

test.each([
  ['basic', 'none', { reason: 'createAuction' }],
  ['pro', 'none', { reason: 'cast' }],
  ['pro', 'basic', { reason: 'teamLimit', teamCount: 8 }],
  ['premium', 'basic', { reason: 'teamLimit', teamCount: 9 }],
  ['premium', 'premium', { reason: 'browse' }],
])('suggests tier=%s for plan=%s and trigger=%j', (expectedTier, plan, trigger) => {
  expect(getSuggestedTier(plan, trigger)).toBe(expectedTier);
});

test('names the required team count in the title', () => {
  expect(getPaywallTitle({ reason: 'teamLimit', teamCount: 6 })).toBe('Room for 6 teams');
});

test('says why a tier is too small for the auction', () => {
  expect(describeShortfall('pro', { reason: 'teamLimit', teamCount: 12 })).toBe(
    'Pro covers 8 teams, and this auction needs 12.',
  );
});

test("formats the store's own price and period", () => {
  const offer = { ...BASIC_OFFER, period: { unit: 'month', count: 3 } };

  expect(formatRecurringPrice(offer)).toBe('₹399.00 every 3 months');
});

test('says that a lower tier starts after the current period', () => {
  expect(getRenewalTerms(BASIC_OFFER, 'pro')).toBe(
    'Starts at renewal. Renews every month until cancelled.',
  );
});
