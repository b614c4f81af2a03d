import { describePlanExpiry, describePlanFeatures } from '../../src/screens/Profile/planSummary';

const NOW = new Date(2027, 0, 16).getTime();

test.each([
  [{ plan: 'pro', planExpiresAt: new Date(2027, 1, 7).getTime() }, 'Paid until 7 Feb'],
  [{ plan: 'pro', planExpiresAt: new Date(2026, 11, 7).getTime() }, 'Pro ended on 7 Dec 2026'],
  [{ plan: 'none', planExpiresAt: null }, 'Hosting needs a plan'],
])('describes the expiry of %j as %j', (user, expected) => {
  expect(describePlanExpiry(user, NOW)).toBe(expected);
});

test.each([
  ['basic', 'Up to 5 teams'],
  ['premium', 'Unlimited teams · Big-screen view'],
])('describes the features of %s as %j', (plan, expected) => {
  expect(describePlanFeatures(plan)).toBe(expected);
});
