import { range } from 'es-toolkit';
import { setNetworkAvailable } from '../../browser/openPreview';
import {
  buildExtremeFixture,
  buildLeagueFixture,
  buildOwnedTeams,
  enterAuction,
  seedHost,
  waitForText,
} from '../liveSceneSupport';
import { ALL_DEVICES, clickButton, clickTab, type Scene, type SceneContext } from '../scene';

async function captureSale(context: SceneContext) {
  const host = await seedHost();
  const { page } = await enterAuction(context, host, { ...buildLeagueFixture(), host });
  await waitForText(page, 'Sold · 1,250');
  await context.captureState(page, 'lot-open');
  await clickButton(page, 'Sold · 1,250');
  await context.captureState(page, 'between-lots');
}

async function captureWholeAuction(context: SceneContext) {
  const { captureState } = context;
  const host = await seedHost();
  const { page } = await enterAuction(context, host, {
    host,
    status: 'draft',
    settings: { timerSec: 90, defaultMinSquad: 0 },
    teams: buildOwnedTeams(12, host),
    lots: [{}, {}],
  });
  await clickButton(page, 'Open auction room');
  await captureState(page, 'ready');
  await clickButton(page, 'Start auction');
  await waitForText(page, 'Next player');
  await captureState(page, 'started');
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
  const host = await seedHost();
  const { page } = await enterAuction(context, host, {
    host,
    status: 'scheduled',
    teams: [{}],
    lots: [{}],
  });
  await clickButton(page, 'Open auction room');
  await context.captureState(page, 'not-ready');
}

async function captureNumberDraft(context: SceneContext) {
  const host = await seedHost();
  const { page } = await enterAuction(context, host, {
    host,
    settings: { name: 'Sunday Draft Order', format: 'number', timerSec: 60 },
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
  const { page } = await enterAuction(context, host, { ...buildExtremeFixture(host), host });
  await waitForText(page, /^Sold · /);
  await context.captureState(page, 'lot-open');
  await clickButton(page, /^Sold · /);
  await context.captureState(page, 'sold');
}

export const scenes: Scene[] = [
  { name: 'live-host-sale', devices: ALL_DEVICES, runScene: captureSale },
  { name: 'live-host-auction', runScene: captureWholeAuction },
  { name: 'live-host-lobby', runScene: captureNotReady },
  { name: 'live-host-numbers', runScene: captureNumberDraft },
  {
    name: 'live-host-extremes',
    devices: ['smallPhone', 'largeTextPhone', 'tabletLandscape'],
    runScene: captureExtremes,
  },
];
