import { range } from 'es-toolkit';
import { APP_DEVICES } from '../../browser/devices';
import { clickButton, clickTab, setNetworkAvailable, waitForText } from '../../browser/pageActions';
import { enterAsHost, enterAuction, seedHost } from '../enterAuction';
import type { Scene, SceneContext } from '../scene';
import {
  buildExtremeBiddingFixture,
  buildLeagueFixture,
  buildOwnedTeams,
  LONG_TIMER_SEC,
} from '../sceneFixtures';
import { setCountdown } from '../setCountdown';

async function captureSale(context: SceneContext) {
  const { page, auctionId } = await enterAsHost(context, buildLeagueFixture());
  await waitForText(page, 'Sold · 1,250');
  await setCountdown(auctionId, 22_000);
  await context.captureState(page, 'lot-open');
  await clickButton(page, 'Sold · 1,250');
  await context.captureState(page, 'between-lots', 'Next player');
}

async function captureWholeAuction(context: SceneContext) {
  const { captureState } = context;
  const host = await seedHost();
  const { page } = await enterAuction(context, host, {
    host,
    status: 'draft',
    settings: { timerSec: LONG_TIMER_SEC, defaultMinSquad: 0 },
    teams: buildOwnedTeams(12, host),
    lots: [{}, {}],
  });
  await clickButton(page, 'Open auction room');
  await captureState(page, 'ready');
  await clickButton(page, 'Start auction');
  await captureState(page, 'started', 'Next player');
  await clickButton(page, 'Next player');
  await captureState(page, 'no-bid');
  await setNetworkAvailable(page, false);
  await clickButton(page, 'Bid 100 for Valley Vipers');
  await captureState(page, 'offline');
  await setNetworkAvailable(page, true);
  await clickButton(page, 'Pause');
  await captureState(page, 'paused');
  await clickButton(page, 'Resume');
  await clickButton(page, 'Auction menu');
  await captureState(page, 'menu');
  await clickButton(page, 'Close');
  await clickButton(page, 'Unsold');
  await captureState(page, 'unsold-confirm');
  await clickButton(page, 'Mark unsold');
  await waitForText(page, 'Next player');
  await clickButton(page, 'Pause');
  await captureState(page, 'paused-between-lots');
  await clickButton(page, 'Resume');
  await clickButton(page, 'Next player');
  await clickButton(page, 'Bid 100 for Harbour Hawks');
  await clickButton(page, 'Sold · 100');
  await captureState(page, 'last-lot-done');
  await clickButton(page, 'Finish auction');
  await clickButton(page, 'Finish now');
  await captureState(page, 'completed');
}

async function captureNotReady(context: SceneContext) {
  const { page } = await enterAsHost(context, {
    status: 'scheduled',
    teams: [{}],
    lots: [{}],
  });
  await clickButton(page, 'Open auction room');
  await context.captureState(page, 'not-ready');
}

async function captureNumberDraft(context: SceneContext) {
  const { page } = await enterAsHost(context, {
    settings: { name: 'Sunday Draft Order', format: 'number', timerSec: LONG_TIMER_SEC },
    lots: range(6).map(() => ({})),
  });
  await clickTab(page, 'Undrawn');
  await context.captureState(page, 'before-draw');
  await clickButton(page, 'Draw a number');
  await clickButton(page, 'Bid 100 for Harbour Hawks');
  await context.captureState(page, 'drawn');
  await clickButton(page, 'Skip for a team');
  await context.captureState(page, 'skip');
}

async function captureExtremes(context: SceneContext) {
  const host = await seedHost();
  const { page } = await enterAuction(context, host, { ...buildExtremeBiddingFixture(host), host });
  await context.captureState(page, 'lot-open', /^Sold · /);
  await clickButton(page, /^Sold · /);
  await context.captureState(page, 'sold');
}

export const scenes: Scene[] = [
  { name: 'live-host-sale', devices: APP_DEVICES, runScene: captureSale },
  { name: 'live-host-auction', runScene: captureWholeAuction },
  { name: 'live-host-lobby', runScene: captureNotReady },
  { name: 'live-host-numbers', runScene: captureNumberDraft },
  {
    name: 'live-host-extremes',
    devices: ['smallPhone', 'largeTextPhone', 'tabletLandscape'],
    runScene: captureExtremes,
  },
];
