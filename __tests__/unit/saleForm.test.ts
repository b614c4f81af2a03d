import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { createSaleFormSchema, getSaleDefaults } from '../../src/components/HostTools/saleForm';
import { buildSoldLot } from '../support/reportFixtures';

const { auction, lots, teams } = buildAuctionState({
  settings: { defaultBudget: 1000 },
  lots: [buildSoldLot('team-1', 300), {}, { basePrice: 80 }],
  openLotId: 'lot-2',
  bids: [{ teamId: 'team-2', amount: 120 }],
});

function parsePrice(price) {
  return createSaleFormSchema(Object.values(teams), 'points').safeParse({
    teamId: 'team-1',
    price,
  });
}

test('a sold lot starts from its sale', () => {
  expect(getSaleDefaults(auction, lots['lot-1'])).toEqual({ teamId: 'team-1', price: '300' });
});

test('the open lot starts from its top bid', () => {
  expect(getSaleDefaults(auction, lots['lot-2'])).toEqual({ teamId: 'team-2', price: '120' });
});

test('a pending lot starts from its base price and no team', () => {
  expect(getSaleDefaults(auction, lots['lot-3'])).toEqual({ teamId: '', price: '80' });
});

test('a rupee price starts in crore and parses back to the same amount', () => {
  const lot = { ...lots['lot-3'], basePrice: 267_500_000 };

  const defaults = getSaleDefaults({ ...auction, unit: 'INR' }, lot);

  expect(defaults.price).toBe('₹26.75\u00A0Cr');
  expect(createSaleFormSchema([], 'INR').parse(defaults).price).toBe(267_500_000);
});

test.each([0, 700])('accepts a price of %d with a remaining budget of 700', price => {
  expect(parsePrice(String(price)).data).toEqual({ teamId: 'team-1', price });
});

test.each([
  ['701', 'Harbour Hawks can pay up to 700'],
  ['', 'Enter an amount'],
  ['-5', '"-5" is not an amount'],
])('rejects the price %j with the message %j', (price, expectedMessage) => {
  expect(parsePrice(price).error.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
