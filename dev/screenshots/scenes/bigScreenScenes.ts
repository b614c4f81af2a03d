import { range } from 'es-toolkit';
import type { OpRequest } from '../../../domain/schemas/op';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { buildClosedLots } from '../../fixtures/resultFixtures';
import { seedCastAuction } from '../../seed/seedCastAuction';
import { renderSampleImage } from '../sampleImages';
import type { Scene, SceneContext } from '../scene';

const VIEWPORTS = {
  hd: { width: 1280, height: 720 },
  fullHd: { width: 1920, height: 1080 },
  ultraHd: { width: 3840, height: 2160 },
};
const LEAGUE_SETTINGS = { defaultBudget: 12_000, defaultMaxSquad: 11, increment: 50 };
const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramanya';
const LARGE_AMOUNT = 1_105_000_000;
/** In an outage, the Firestore SDK also tries a test image that the page's policy blocks. */
const OUTAGE_LOG_PATTERN = /ERR_INTERNET_DISCONNECTED|cleardot\.gif/;

function buildTeams(teamCount: number, names: string[] = []) {
  return range(teamCount).map(index => (names[index] ? { name: names[index] } : {}));
}

function buildOpenOp(lotId: string): OpRequest {
  return { type: 'openLot', lotId, round: 1, previousLotId: null, deviceId: null };
}

async function openBigScreen(
  { browser, reportProblem }: SceneContext,
  fixture: AuctionFixture,
  viewport = VIEWPORTS.fullHd,
) {
  const auction = await seedCastAuction(fixture);
  const page = await browser.newPage({ viewport });
  page.on('pageerror', error => reportProblem(error.message));
  page.on('console', message => {
    const isOutage = OUTAGE_LOG_PATTERN.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isOutage) reportProblem(message.text());
  });
  await page.goto(auction.url);
  await page.getByText('Connecting', { exact: true }).waitFor({ state: 'detached' });
  return { ...auction, page };
}

/** A scene of one picture, without the buttons that fade after a few seconds. */
function defineStillScene(name: string, fixture: AuctionFixture, viewport = VIEWPORTS.hd): Scene {
  return {
    name: `big-screen-${name}`,
    async runScene(context) {
      const { page } = await openBigScreen(context, fixture, viewport);
      await page.locator('.display-controls').evaluate(controls => controls.remove());
      await page.locator('.sales-strip :is(li, p)').first().waitFor();
      await context.captureState(page, `${viewport.height}p`);
    },
  };
}

const auctionScene: Scene = {
  name: 'big-screen-auction',
  async runScene(context) {
    const { page, submitOps, callAsHost, attachImage } = await openBigScreen(context, {
      status: 'draft',
      settings: { ...LEAGUE_SETTINGS, timerSec: 13 },
      teams: buildTeams(6),
      lots: [
        { role: 'All-rounder', basePrice: 500 },
        { role: 'Spinner', basePrice: 300 },
        ...buildClosedLots(44, 6).filter(lot => lot.result !== 'unsold'),
        ...range(50).map(() => ({})),
      ],
    });
    async function captureText(text: string, stateName: string) {
      await page.getByText(text).first().waitFor();
      await context.captureState(page, stateName);
    }
    const topBid = { bidId: 'bid-1', teamId: 'team-2', amount: 1250 };
    const closeFields = { type: 'closeLot', round: 1, isIssuedOffline: false } as const;

    await captureText('Starting soon', 'waiting');
    await submitOps({ type: 'start' });
    await captureText('Get ready', 'between-lots');
    await submitOps(buildOpenOp('lot-1'));
    await captureText('No bids yet', 'no-bid');
    await submitOps({ type: 'placeBidForTeam', lotId: 'lot-1', round: 1, kind: 'bid', ...topBid });
    await captureText('Going once', 'bidding');
    await captureText('Waiting for the host', 'awaiting-host');
    await attachImage(
      { kind: 'lot', id: 'lot-1' },
      await renderSampleImage(context.browser, 'portrait'),
    );
    await attachImage(
      { kind: 'team', id: 'team-2' },
      await renderSampleImage(context.browser, 'logo'),
    );
    await submitOps({ type: 'pause' });
    await captureText('Paused', 'paused');
    await submitOps(
      { type: 'resume' },
      { ...closeFields, lotId: 'lot-1', trigger: 'sold', seenTopBid: topBid },
    );
    await captureText('Sold for', 'sold');
    await submitOps(buildOpenOp('lot-2'), {
      ...closeFields,
      lotId: 'lot-2',
      trigger: 'unsold',
      seenTopBid: null,
    });
    await captureText('No buyer', 'unsold');
    await page.context().setOffline(true);
    await captureText('Reconnecting', 'reconnecting');
    await submitOps({ type: 'finish', previousLotId: null });
    await page.context().setOffline(false);
    await captureText('Top sales', 'final-squads');
    await callAsHost('replaceCastUrl');
    await captureText("This link isn't active", 'replaced');
  },
};

const EXTREME_FIXTURE: AuctionFixture = {
  settings: {
    name: `${LONG_NAME} Memorial Invitational Cup`,
    defaultBudget: 2 * LARGE_AMOUNT,
    unit: 'USD',
  },
  teams: buildTeams(20, [LONG_NAME, 'मुंबई इंडियंस', 'نسور القاهرة']),
  lots: [
    { label: LONG_NAME, role: 'Wicket-keeper and opening batter', basePrice: 20_000_000 },
    { label: 'विराट कोहली', result: { teamId: 'team-2', price: LARGE_AMOUNT } },
    { label: 'محمد صلاح', result: { teamId: 'team-3', price: 90_000_000 } },
    { label: LONG_NAME, result: { teamId: 'team-4', price: 5000 } },
  ],
};

export const scenes: Scene[] = [
  auctionScene,
  defineStillScene('extremes', {
    ...EXTREME_FIXTURE,
    openLotId: 'lot-1',
    bids: [{ teamId: 'team-1', amount: LARGE_AMOUNT }],
  }),
  defineStillScene('extremes-final', { ...EXTREME_FIXTURE, status: 'completed' }),
  defineStillScene(
    'manual-close',
    {
      settings: { isManualClose: true, unit: 'INR', defaultBudget: 1_200_000_000 },
      lots: [{ label: 'विराट कोहली', role: 'Batter', basePrice: 20_000_000 }],
      openLotId: 'lot-1',
      bids: [{ teamId: 'team-1', amount: LARGE_AMOUNT }],
    },
    VIEWPORTS.ultraHd,
  ),
  defineStillScene('number-draft', {
    settings: { name: 'Sunday Draft Order', format: 'number', defaultMaxSquad: 1, timerSec: 45 },
    teams: buildTeams(10),
    lots: [{ result: { teamId: 'team-4', price: 620 } }, ...range(9).map(() => ({}))],
    openLotId: 'lot-7',
    bids: [{ teamId: 'team-3', amount: 140 }],
  }),
  defineStillScene('long-squads', {
    status: 'completed',
    settings: { defaultBudget: 60_000, defaultMaxSquad: 30 },
    teams: buildTeams(10),
    lots: buildClosedLots(350, 10),
  }),
];
