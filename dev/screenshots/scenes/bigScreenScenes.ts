import { range } from 'es-toolkit';
import type { DeviceName } from '../../browser/devices';
import { buildOpenOp, type AuctionFixture } from '../../fixtures/auctionFixtures';
import { buildClosedLots } from '../../fixtures/resultFixtures';
import { LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { seedCastAuction } from '../../seed/seedCastAuction';
import { renderSampleImage } from '../sampleImages';
import type { Scene, SceneContext } from '../scene';
import {
  buildExtremeBiddingFixture,
  buildExtremeResultFixture,
  buildLeagueFixture,
  buildNumberDraftFixture,
  buildOwnedTeams,
  LARGE_AMOUNT,
  LONG_TIMER_SEC,
} from '../sceneFixtures';
import { setCountdown } from '../setCountdown';

async function openBigScreen({ openUrl }: SceneContext, fixture: AuctionFixture) {
  const auction = await seedCastAuction(fixture);
  const page = await openUrl(auction.url);
  await page.getByText('Connecting', { exact: true }).waitFor({ state: 'detached' });
  return { ...auction, page };
}

/** A scene of one picture, without the buttons that fade after a few seconds. */
function defineStillScene(
  stateName: string,
  fixture: AuctionFixture,
  device: DeviceName = 'display720p',
): Scene {
  return {
    name: 'big-screen',
    devices: [device],
    async runScene(context) {
      const { page } = await openBigScreen(context, fixture);
      await page.locator('.display-controls').evaluate(controls => controls.remove());
      await page.locator('.sales-strip :is(li, p)').first().waitFor();
      await context.captureState(page, stateName);
    },
  };
}

const auctionScene: Scene = {
  name: 'big-screen-auction',
  devices: ['display720p'],
  async runScene(context) {
    const { browser, captureState } = context;
    const { page, auctionId, submitOps, callAsHost, attachImage } = await openBigScreen(context, {
      status: 'draft',
      settings: { ...LEAGUE_SETTINGS, timerSec: LONG_TIMER_SEC },
      teams: buildOwnedTeams(6),
      lots: [
        { role: 'All-rounder', basePrice: 500 },
        { role: 'Spinner', basePrice: 300 },
        ...buildClosedLots(44, 6).filter(lot => lot.result !== 'unsold'),
        ...range(50).map(() => ({})),
      ],
    });
    const topBid = { bidId: 'bid-1', teamId: 'team-2', amount: 1250 };
    const closeFields = { type: 'closeLot', round: 1, isIssuedOffline: false } as const;

    await captureState(page, 'waiting', 'Starting soon');
    await submitOps({ type: 'start' });
    await captureState(page, 'between-lots', 'Get ready');
    await submitOps(buildOpenOp('lot-1'));
    await captureState(page, 'no-bid', 'No bids yet');
    await setCountdown(auctionId, 10_000);
    await submitOps({ type: 'placeBidForTeam', lotId: 'lot-1', round: 1, kind: 'bid', ...topBid });
    await captureState(page, 'bidding', 'Going once');
    await captureState(page, 'awaiting-host', 'Waiting for the host');
    await attachImage({ kind: 'lot', id: 'lot-1' }, await renderSampleImage(browser, 'portrait'));
    await attachImage({ kind: 'team', id: 'team-2' }, await renderSampleImage(browser, 'logo'));
    await submitOps({ type: 'pause' });
    await captureState(page, 'paused', 'Paused');
    await submitOps(
      { type: 'resume' },
      { ...closeFields, lotId: 'lot-1', trigger: 'sold', seenTopBid: topBid },
    );
    await captureState(page, 'sold', 'Sold for');
    await submitOps(buildOpenOp('lot-2'), {
      ...closeFields,
      lotId: 'lot-2',
      trigger: 'unsold',
      seenTopBid: null,
    });
    await captureState(page, 'unsold', 'No buyer');
    await page.context().setOffline(true);
    await captureState(page, 'reconnecting', 'Reconnecting');
    await submitOps({ type: 'finish', previousLotId: null });
    await page.context().setOffline(false);
    await captureState(page, 'final-squads', 'Top sales');
    await callAsHost('replaceCastUrl');
    await captureState(page, 'replaced', "This link isn't active");
  },
};

export const scenes: Scene[] = [
  auctionScene,
  defineStillScene(
    'league',
    { ...buildLeagueFixture(), settings: LEAGUE_SETTINGS },
    'display1080p',
  ),
  defineStillScene('extremes', buildExtremeBiddingFixture()),
  defineStillScene('extremes-final', buildExtremeResultFixture()),
  defineStillScene(
    'manual-close',
    {
      settings: {
        isManualClose: true,
        unit: 'INR',
        defaultBudget: 1_200_000_000,
        increment: 2_500_000,
      },
      lots: [{ label: 'विराट कोहली', role: 'Batter', basePrice: 20_000_000 }],
      openLotId: 'lot-1',
      bids: [{ teamId: 'team-1', amount: LARGE_AMOUNT }],
    },
    'display2160p',
  ),
  defineStillScene('number-draft', buildNumberDraftFixture()),
  defineStillScene('long-squads', {
    status: 'completed',
    settings: { defaultBudget: 60_000, defaultMaxSquad: 30 },
    teams: buildOwnedTeams(4),
    lots: buildClosedLots(140, 4),
  }),
];
