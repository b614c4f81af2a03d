import { range } from 'es-toolkit';
import { enqueueOp } from '../../../src/store/actions/enqueueOps';
import {
  closeOpenLot,
  finishAuction,
  openNextLot,
  placeBidForTeam,
} from '../../../src/store/actions/liveActions';
import { setNetworkAvailable } from '../../browser/openPreview';
import { mergeDocument } from '../../seed/adminDatabase';
import { seedUser } from '../../seed/seedUser';
import {
  buildExtremeFixture,
  buildLeagueFixture,
  buildOwnedTeams,
  enterAuction,
  LEAGUE_SETTINGS,
  runWithClient,
  seedHost,
  waitForText,
} from '../liveSceneSupport';
import { ALL_DEVICES, clickButton, clickTab, type Scene, type SceneContext } from '../scene';

async function enterLeagueAsBidder(context: SceneContext) {
  const [host, bidder] = [await seedHost(), await seedUser()];
  return {
    host,
    ...(await enterAuction(context, bidder, { ...buildLeagueFixture(bidder), host })),
  };
}

async function captureSale(context: SceneContext) {
  const { page, auctionId, host } = await enterLeagueAsBidder(context);
  await waitForText(page, "You've been outbid");
  await mergeDocument(`auctions/${auctionId}`, { lotEndsAt: Date.now() + 6500 });
  await context.captureState(page, 'outbid');
  await runWithClient(host, auctionId, async client => {
    // If the countdown has already expired, the host's device closes the lot by itself.
    client.store.dispatch(closeOpenLot(auctionId, 'sold'));
    await waitForText(page, 'base price');
    await context.captureState(page, 'sold');
  });
}

async function captureLists(context: SceneContext) {
  const { captureState } = context;
  const { page, auctionId } = await enterLeagueAsBidder(context);
  await clickButton(page, 'Custom bid');
  await page.getByLabel('Bid amount').fill('90000');
  await clickButton(page, 'Place bid');
  await captureState(page, 'custom-refused');
  await page.getByLabel('Bid amount').fill('2700');
  await clickButton(page, 'Place bid');
  await captureState(page, 'custom-confirm');
  await clickButton(page, 'Yes, bid 2,700');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  for (const tabName of ['Up next', 'My squad', 'Results']) {
    await clickTab(page, tabName);
    await captureState(page, tabName.toLowerCase().replace(' ', '-'));
  }
  await clickButton(page, /^Metro Mavericks, owner/);
  await captureState(page, 'squad');
  await clickButton(page, 'Close');
  await clickButton(page, 'Auction menu');
  await captureState(page, 'menu');
  await clickButton(page, 'Close');
  await page.getByRole('tablist').last().hover();
  await page.mouse.wheel(0, 280);
  await captureState(page, 'scrolled');
  await clickButton(page, /^Arjun Mehta/);
  await mergeDocument(`auctions/${auctionId}`, { lotEndsAt: Date.now() - 5000 });
  await waitForText(page, 'Waiting for the host');
  await captureState(page, 'waiting-for-host');
  await setNetworkAvailable(page, false);
  await captureState(page, 'offline');
}

async function captureRound(context: SceneContext) {
  const { page, auctionId, host } = await enterLeagueAsBidder(context);
  async function captureOnText(text: string, stateName: string) {
    await waitForText(page, text);
    await context.captureState(page, stateName);
  }
  await runWithClient(host, auctionId, async client => {
    await clickButton(page, 'Bid 1,300');
    await captureOnText("You're leading", 'leading');
    client.runHostAction(closeOpenLot(auctionId, 'sold'));
    await captureOnText('You won', 'won');
    client.runHostAction(openNextLot(auctionId));
    await captureOnText('No bids yet', 'no-bid');
    client.runHostAction(
      placeBidForTeam(auctionId, { teamId: 'team-5', kind: 'bid', amount: 3500 }),
    );
    await captureOnText("You can't afford", 'over-budget');
    client.runHostAction(enqueueOp(auctionId, { type: 'pause' }));
    await captureOnText('Paused by the host', 'paused');
    client.runHostAction(enqueueOp(auctionId, { type: 'resume' }));
    client.runHostAction(closeOpenLot(auctionId, 'unsold'));
    await captureOnText('another round', 'unsold');
    client.runHostAction(finishAuction(auctionId));
    await captureOnText('Auction complete', 'completed');
  });
}

async function captureUnconfirmedBid(context: SceneContext) {
  const { page } = await enterLeagueAsBidder(context);
  await waitForText(page, "You've been outbid");
  // A route that is never answered stalls Firestore's writes and leaves its listeners running.
  await page.route(/Firestore\/Write/, () => {});
  await clickButton(page, 'Bid 1,300');
  await context.captureState(page, 'sending');
  await waitForText(page, 'not confirmed');
  await context.captureState(page, 'unconfirmed');
}

async function captureLobby(context: SceneContext) {
  const [host, bidder] = [await seedHost(), await seedUser()];
  const { page, auctionId } = await enterAuction(context, bidder, {
    host,
    status: 'scheduled',
    settings: { ...LEAGUE_SETTINGS, scheduledAt: Date.now() + 25 * 60_000 },
    teams: buildOwnedTeams(6, bidder),
    lots: range(66).map(() => ({})),
  });
  await waitForText(page, 'Not started yet');
  await context.captureState(page, 'scheduled');
  await clickButton(page, 'Auction menu');
  await clickButton(page, 'Change team');
  await context.captureState(page, 'change-team');
  await clickButton(page, 'Close');
  await runWithClient(host, auctionId, async client => {
    client.runHostAction(enqueueOp(auctionId, { type: 'cancel' }));
    await waitForText(page, 'Auction cancelled');
    await context.captureState(page, 'cancelled');
  });
}

async function captureNumberDraft(context: SceneContext) {
  const bidder = await seedUser();
  const { page } = await enterAuction(context, bidder, {
    settings: { name: 'Sunday Draft Order', format: 'number', defaultMaxSquad: 1, timerSec: 60 },
    teams: buildOwnedTeams(10, bidder),
    lots: range(10).map(() => ({})),
    openLotId: 'lot-7',
    bids: [{ teamId: 'team-3', amount: 120 }],
  });
  await waitForText(page, 'Random draw');
  await context.captureState(page, 'drawn');
  await clickButton(page, 'Skip');
  await waitForText(page, 'You skipped');
  await context.captureState(page, 'skipped');
}

async function captureTeamAuction(context: SceneContext) {
  const [host, bidder] = [await seedHost(), await seedUser()];
  const { page, auctionId } = await enterAuction(context, bidder, {
    host,
    settings: {
      name: 'Padel Club Cup',
      format: 'team',
      defaultMaxSquad: 1,
      isManualClose: true,
      unit: 'EUR',
    },
    teams: buildOwnedTeams(2, bidder).map(({ owner }) => ({ owner, name: owner?.displayName })),
    lots: [
      { label: 'Madrid Smash', result: { teamId: 'team-1', price: 420 } },
      { label: 'Lisbon Lobs' },
    ],
    openLotId: 'lot-2',
  });
  await waitForText(page, 'Your squad is complete');
  await context.captureState(page, 'squad-full');
  await runWithClient(host, auctionId, async client => {
    client.runHostAction(enqueueOp(auctionId, { type: 'removeParticipant', userId: bidder.id }));
    await waitForText(page, 'no longer in this auction');
    await context.captureState(page, 'removed');
  });
}

async function captureSpectator(context: SceneContext) {
  const spectator = await seedUser();
  const { page } = await enterAuction(context, spectator, {
    ...buildLeagueFixture(),
    spectators: [spectator],
  });
  await waitForText(page, 'via host');
  await context.captureState(page, 'lot-open');
}

async function captureExtremes(context: SceneContext) {
  const bidder = await seedUser();
  const { page } = await enterAuction(context, bidder, buildExtremeFixture(bidder));
  await waitForText(page, "You've been outbid");
  await context.captureState(page, 'lot-open');
}

export const scenes: Scene[] = [
  { name: 'live-bidder-sale', devices: ALL_DEVICES, runScene: captureSale },
  { name: 'live-bidder-lists', runScene: captureLists },
  { name: 'live-bidder-round', runScene: captureRound },
  { name: 'live-bidder-stall', runScene: captureUnconfirmedBid },
  { name: 'live-bidder-lobby', runScene: captureLobby },
  { name: 'live-bidder-numbers', runScene: captureNumberDraft },
  { name: 'live-bidder-teams', runScene: captureTeamAuction },
  {
    name: 'live-bidder-extremes',
    devices: ['smallPhone', 'largeTextPhone'],
    runScene: captureExtremes,
  },
  { name: 'live-spectator', runScene: captureSpectator },
];
