import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { DEFAULT_PREFERENCES } from '../../domain/schemas/user';
import {
  createAlertTracker,
  getLiveAlerts,
  isKindEnabled,
} from '../../src/notifications/liveAlertRules';

const BIDDER = { userId: 'neha', role: 'bidder', teamId: 'team-1', joinedAt: FIXTURE_TIME };

/** Lot 1 has a base price of 100 and opens at FIXTURE_TIME for 30 s. */
function buildAuction(fixture = {}) {
  return buildAuctionState({ settings: { timerSec: 30 }, openLotId: 'lot-1', ...fixture }).auction;
}

function buildAuctionWithBid(amount, teamId = 'team-2') {
  return buildAuction({ bids: [{ teamId, amount }] });
}

function takeAlerts(
  auction,
  { elapsedMs = 0, participant = BIDDER, takeDueAlerts = createAlertTracker() } = {},
) {
  return takeDueAlerts(getLiveAlerts({ auction, participant }, false), FIXTURE_TIME + elapsedMs);
}

describe('key bid', () => {
  test('fires at twice the base price', () => {
    expect(takeAlerts(buildAuctionWithBid(200))).toMatchObject([
      { kind: 'keyBid', title: 'Key bid: 200 for Arjun Mehta' },
    ]);
  });

  test('does not fire below twice the base price', () => {
    expect(takeAlerts(buildAuctionWithBid(199))).toEqual([]);
  });

  test('does not fire for a base price of 0', () => {
    const bids = [{ teamId: 'team-2', amount: 10 }];

    expect(takeAlerts(buildAuction({ lots: [{ basePrice: 0 }], bids }))).toEqual([]);
  });

  test('fires once for a lot and round', () => {
    const takeDueAlerts = createAlertTracker();
    takeAlerts(buildAuctionWithBid(200), { takeDueAlerts });

    expect(takeAlerts(buildAuctionWithBid(300), { takeDueAlerts })).toEqual([]);
  });

  test.each([{ round: 2 }, { id: 'lot-2' }])('replaces the previous one for %j', lotChanges => {
    const takeDueAlerts = createAlertTracker();
    const auction = buildAuctionWithBid(200);
    const [previousAlert] = takeAlerts(auction, { takeDueAlerts });

    const latestLot = { ...auction.latestLot, ...lotChanges };
    const alerts = takeAlerts({ ...auction, latestLot }, { takeDueAlerts });

    expect(alerts).toMatchObject([{ id: previousAlert.id }]);
  });
});

describe('final moments', () => {
  test('fires when 10 s remain', () => {
    expect(takeAlerts(buildAuctionWithBid(120), { elapsedMs: 20_000 })).toMatchObject([
      { title: 'Final seconds for Arjun Mehta', body: 'Top bid 120 · Office Premier League' },
    ]);
  });

  test.each([19_999, 30_000])('does not fire %i ms into a 30 s countdown', elapsedMs => {
    expect(takeAlerts(buildAuction(), { elapsedMs })).toEqual([]);
  });

  test.each([{ status: 'paused' }, { settings: { isManualClose: true } }])(
    'does not fire with %j',
    fixture => {
      expect(takeAlerts(buildAuction(fixture), { elapsedMs: 25_000 })).toEqual([]);
    },
  );

  test('does not fire again after a bid resets the countdown', () => {
    const takeDueAlerts = createAlertTracker();
    takeAlerts(buildAuction(), { elapsedMs: 20_000, takeDueAlerts });

    const auction = { ...buildAuctionWithBid(100), lotEndsAt: FIXTURE_TIME + 35_000 };

    expect(takeAlerts(auction, { elapsedMs: 25_000, takeDueAlerts })).toEqual([]);
  });
});

describe("the user's own bid", () => {
  test('causes no alert for its bidder', () => {
    expect(takeAlerts(buildAuctionWithBid(200, 'team-1'), { elapsedMs: 25_000 })).toEqual([]);
  });

  test('causes no alert for the host who entered it', () => {
    const participant = { ...BIDDER, role: 'host', teamId: null };

    expect(getLiveAlerts({ auction: buildAuctionWithBid(200), participant }, true)).toEqual([]);
  });
});

describe('early start', () => {
  const participant = { ...BIDDER, joinedAt: FIXTURE_TIME - 1 };

  test('fires for a guest when the host starts before the scheduled time', () => {
    const auction = buildAuction({ settings: { scheduledAt: FIXTURE_TIME + 1 } });

    expect(takeAlerts(auction, { participant })).toMatchObject([
      { kind: 'start', title: 'Office Premier League is live' },
    ]);
  });

  test('does not fire once the reminder at the scheduled time has', () => {
    const auction = buildAuction({ settings: { scheduledAt: FIXTURE_TIME } });

    expect(takeAlerts(auction, { participant })).toEqual([]);
  });
});

test.each([
  ['notifyStart', ['keyBid', 'finalMoments']],
  ['notifyKeyBids', ['start', 'finalMoments']],
  ['notifyFinal', ['start', 'keyBid']],
])('with %s off, the enabled kinds are %j', (toggleName, expectedKinds) => {
  const preferences = { ...DEFAULT_PREFERENCES, [toggleName]: false };

  const kinds = ['start', 'keyBid', 'finalMoments'].filter(kind =>
    isKindEnabled(kind, preferences),
  );

  expect(kinds).toEqual(expectedKinds);
});
