import { range } from 'es-toolkit';
import { enqueueOp } from '../../../src/store/actions/enqueueOps';
import {
  closeOpenLot,
  finishAuction,
  openNextLot,
  placeBidForTeam,
} from '../../../src/store/actions/liveActions';
import { APP_DEVICES } from '../../browser/devices';
import {
  clickButton,
  clickTab,
  setNetworkAvailable,
  stallRequests,
  waitForText,
} from '../../browser/pageActions';
import { LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { seedUser } from '../../seed/seedUser';
import { enterAuction, seedHost } from '../enterAuction';
import { runWithClient } from '../runWithClient';
import type { Scene, SceneContext } from '../scene';
import {
  buildExtremeBiddingFixture,
  buildLeagueFixture,
  buildNumberDraftFixture,
  buildOwnedTeams,
} from '../sceneFixtures';
import { setCountdown } from '../setCountdown';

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
  await setCountdown(auctionId, 7000);
  await context.captureState(page, 'outbid');
  await runWithClient(host, auctionId, async client => {
    // If the countdown has already expired, the host's device closes the lot by itself.
    client.store.dispatch(closeOpenLot(auctionId, 'sold'));
    await context.captureState(page, 'sold', 'base price');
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
  await setCountdown(auctionId, -5000);
  await captureState(page, 'waiting-for-host', 'Waiting for the host');
  await setNetworkAvailable(page, false);
  await captureState(page, 'offline');
}

async function captureRound(context: SceneContext) {
  const { page, auctionId, host } = await enterLeagueAsBidder(context);
  await runWithClient(host, auctionId, async client => {
    await clickButton(page, 'Bid 1,300');
    await context.captureState(page, 'leading', "You're leading");
    client.runHostAction(closeOpenLot(auctionId, 'sold'));
    await context.captureState(page, 'won', 'You won');
    client.runHostAction(openNextLot(auctionId));
    await context.captureState(page, 'no-bid', 'No bids yet');
    client.runHostAction(
      placeBidForTeam(auctionId, { teamId: 'team-5', kind: 'bid', amount: 3500 }),
    );
    await context.captureState(page, 'over-budget', "You can't afford");
    client.runHostAction(enqueueOp(auctionId, { type: 'pause' }));
    await context.captureState(page, 'paused', 'Paused by the host');
    client.runHostAction(enqueueOp(auctionId, { type: 'resume' }));
    client.runHostAction(closeOpenLot(auctionId, 'unsold'));
    await context.captureState(page, 'unsold', 'another round');
    client.runHostAction(finishAuction(auctionId));
    await context.captureState(page, 'completed', 'Auction complete');
  });
}

async function captureUnconfirmedBid(context: SceneContext) {
  const { page } = await enterLeagueAsBidder(context);
  await waitForText(page, "You've been outbid");
  await stallRequests(page, /Firestore\/Write/);
  await clickButton(page, 'Bid 1,300');
  await context.captureState(page, 'sending');
  await context.captureState(page, 'unconfirmed', 'not confirmed');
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
  await context.captureState(page, 'scheduled', 'Not started yet');
  await clickButton(page, 'Auction menu');
  await clickButton(page, 'Change team');
  await context.captureState(page, 'change-team');
  await clickButton(page, 'Close');
  await runWithClient(host, auctionId, async client => {
    client.runHostAction(enqueueOp(auctionId, { type: 'cancel' }));
    await context.captureState(page, 'cancelled', 'Auction cancelled');
  });
}

async function captureNumberDraft(context: SceneContext) {
  const bidder = await seedUser();
  const { page } = await enterAuction(context, bidder, buildNumberDraftFixture(bidder));
  await context.captureState(page, 'drawn', 'Random draw');
  await clickButton(page, 'Skip');
  await context.captureState(page, 'skipped', 'You skipped');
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
  await context.captureState(page, 'squad-full', 'Your squad is complete');
  await runWithClient(host, auctionId, async client => {
    client.runHostAction(enqueueOp(auctionId, { type: 'removeParticipant', userId: bidder.id }));
    await context.captureState(page, 'removed', 'no longer in this auction');
  });
}

async function captureSpectator(context: SceneContext) {
  const spectator = await seedUser();
  const { page } = await enterAuction(context, spectator, {
    ...buildLeagueFixture(),
    spectators: [spectator],
  });
  await context.captureState(page, 'lot-open', 'via host');
}

async function captureExtremes(context: SceneContext) {
  const bidder = await seedUser();
  const { page } = await enterAuction(context, bidder, buildExtremeBiddingFixture(bidder));
  await context.captureState(page, 'lot-open', "You've been outbid");
}

export const scenes: Scene[] = [
  { name: 'live-bidder-sale', devices: APP_DEVICES, runScene: captureSale },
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
