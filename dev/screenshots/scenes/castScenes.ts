import type { Page } from 'playwright-core';
import { APP_DEVICES } from '../../browser/devices';
import {
  clickButton,
  clickTab,
  rejectRequests,
  setNetworkAvailable,
} from '../../browser/pageActions';
import { buildOpenOp } from '../../fixtures/auctionFixtures';
import { buildClosedLots } from '../../fixtures/resultFixtures';
import { LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { seedCastAuction } from '../../seed/seedCastAuction';
import { enterAsHost } from '../enterAuction';
import type { Scene } from '../scene';
import { buildOwnedTeams, LONG_TIMER_SEC } from '../sceneFixtures';

async function openShareTab(page: Page) {
  await clickButton(page, /Office Premier League/);
  await clickTab(page, /Share/);
}

function waitForPreviewText(page: Page, text: string) {
  return page.locator('iframe').last().contentFrame().getByText(text).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'cast-link',
    devices: APP_DEVICES,
    async runScene({ device, openApp, captureState }) {
      const { host, submitOps } = await seedCastAuction({
        status: 'draft',
        settings: { ...LEAGUE_SETTINGS, timerSec: LONG_TIMER_SEC },
        teams: buildOwnedTeams(6),
        lots: [{ role: 'All-rounder', basePrice: 500 }, ...buildClosedLots(6, 6)],
      });
      const page = await openApp(host);
      await openShareTab(page);
      await clickButton(page, /^Big screen/);
      const lot = { lotId: 'lot-1', round: 1 };
      await submitOps({ type: 'start' }, buildOpenOp(lot.lotId), {
        type: 'placeBidForTeam',
        ...lot,
        bidId: 'bid-1',
        kind: 'bid',
        teamId: 'team-2',
        amount: 950,
      });
      await waitForPreviewText(page, 'Top bid');
      await captureState(page, 'ready');
      if (device !== 'phone') return;

      await clickButton(page, /^Replace link/);
      await captureState(page, 'replace');
      await clickButton(page, 'Not now');
      await clickButton(page, 'AirPlay');
      await captureState(page, 'mirror');
      await clickButton(page, 'Show full screen');
      await page.setViewportSize({ width: 844, height: 390 });
      await waitForPreviewText(page, 'Top bid');
      await captureState(page, 'full-screen');
    },
  },
  {
    name: 'cast-unavailable',
    async runScene({ openApp, captureState }) {
      const { host, submitOps } = await seedCastAuction({ status: 'draft' });
      const page = await openApp(host);
      await openShareTab(page);
      await setNetworkAvailable(page, false);
      await clickButton(page, /^Big screen/);
      await captureState(page, 'offline');
      await rejectRequests(page, /issueCastUrl/);
      await setNetworkAvailable(page, true);
      await captureState(page, 'error', "Couldn't load the link");
      await page.unrouteAll();
      await clickButton(page, 'Retry');
      await waitForPreviewText(page, 'Starting soon');
      await setNetworkAvailable(page, false);
      await captureState(page, 'disconnected');
      await setNetworkAvailable(page, true);
      await submitOps({ type: 'cancel' });
      await captureState(page, 'ended', 'The big screen has ended');
    },
  },
  {
    name: 'cast-basic',
    devices: ['phone', 'smallPhone', 'tabletLandscape'],
    async runScene(context) {
      const { page } = await enterAsHost(context, { status: 'draft' }, 'basic');
      await clickTab(page, /Share/);
      await clickButton(page, /^Big screen/);
      await context.captureState(page, 'upgrade', 'Upgrade for the big screen');
    },
  },
];
