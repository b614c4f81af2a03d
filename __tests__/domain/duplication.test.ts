import {
  applyFixtureOps,
  buildAuctionState,
  DEFAULT_SETTINGS,
  FIXTURE_TIME,
} from '../../dev/fixtures/auctionFixtures';
import { createInitialState } from '../../domain/auctionState';
import { copyTeamsAndLots } from '../../domain/duplication';
import { buildCloseOp, buildOpenOp } from '../support/domainBuilders';

function buildReofferOp(maxBasePrice) {
  return { type: 'reofferLots', lotIds: ['lot-1'], maxBasePrice };
}

/** The base price in the duplicate, after `requests` on an unsold lot with a base price of 100. */
function getCopiedBasePrice(requests) {
  const source = buildAuctionState({ lots: [{ basePrice: 100, result: 'unsold' }] });
  const target = createInitialState({
    auctionId: 'auction-2',
    settings: DEFAULT_SETTINGS,
    host: { id: 'host', displayName: 'Priya Sharma' },
    now: FIXTURE_TIME,
  });
  return copyTeamsAndLots(applyFixtureOps(source, requests), target).lots['lot-1'].basePrice;
}

test('a duplicate has the base price from before further rounds lowered it', () => {
  const requests = [
    buildReofferOp(50),
    buildOpenOp('lot-1', { round: 2 }),
    buildCloseOp('unsold', null, { round: 2 }),
    buildReofferOp(20),
  ];

  expect(getCopiedBasePrice(requests)).toBe(100);
});

test('a duplicate has the base price that the host entered after a further round', () => {
  const requests = [
    buildReofferOp(50),
    { type: 'updateLot', lotId: 'lot-1', changes: { basePrice: 70 } },
  ];

  expect(getCopiedBasePrice(requests)).toBe(70);
});
