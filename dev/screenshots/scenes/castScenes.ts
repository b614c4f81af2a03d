import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { setNetworkAvailable } from '../../browser/openPreview';
import { buildClosedLots } from '../../fixtures/resultFixtures';
import { seedAuction } from '../../seed/seedAuction';
import { seedCastAuction } from '../../seed/seedCastAuction';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, clickTab, type Scene } from '../scene';

async function openShareTab(page: Page) {
  await clickButton(page, /Office Premier League/);
  await clickTab(page, /Share/);
}

function waitForPage(page: Page, text: string) {
  return page.locator('iframe').last().contentFrame().getByText(text).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'cast-link',
    devices: ALL_DEVICES,
    async runScene({ device, openApp, captureState }) {
      const { host, submitOps } = await seedCastAuction({
        status: 'draft',
        settings: { defaultBudget: 10_000, defaultMaxSquad: 11, increment: 50, timerSec: 60 },
        teams: range(6).map(() => ({})),
        lots: [{ role: 'All-rounder', basePrice: 500 }, ...buildClosedLots(6, 6)],
      });
      const page = await openApp(host);
      await openShareTab(page);
      await clickButton(page, /^Big screen/);
      const lot = { lotId: 'lot-1', round: 1 };
      await submitOps(
        { type: 'start' },
        { type: 'openLot', ...lot, previousLotId: null, deviceId: null },
        {
          type: 'placeBidForTeam',
          ...lot,
          bidId: 'bid-1',
          kind: 'bid',
          teamId: 'team-2',
          amount: 950,
        },
      );
      await waitForPage(page, 'Top bid');
      await captureState(page, 'ready');
      if (device !== 'phone') return;

      await clickButton(page, /^Replace link/);
      await captureState(page, 'replace');
      await clickButton(page, 'Not now');
      await clickButton(page, 'AirPlay');
      await captureState(page, 'mirror');
      await clickButton(page, 'Show full screen');
      await page.setViewportSize({ width: 844, height: 390 });
      await waitForPage(page, 'Top bid');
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
      await setNetworkAvailable(page, true);
      await waitForPage(page, 'Starting soon');
      await setNetworkAvailable(page, false);
      await captureState(page, 'disconnected');
      await setNetworkAvailable(page, true);
      await submitOps({ type: 'cancel' });
      await page.getByText('The big screen has ended').waitFor();
      await captureState(page, 'ended');
    },
  },
  {
    name: 'cast-basic',
    devices: ['phone', 'smallPhone', 'tabletLandscape'],
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'basic' });
      await seedAuction({ host, status: 'draft' });
      const page = await openApp(host);
      await openShareTab(page);
      await clickButton(page, /^Big screen/);
      await page.getByText('Upgrade for the big screen').waitFor();
      await captureState(page, 'upgrade');
    },
  },
];
