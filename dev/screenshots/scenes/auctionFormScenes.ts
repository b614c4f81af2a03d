import type { Page } from 'playwright-core';
import { APP_DEVICES } from '../../browser/devices';
import { clickButton, clickRadio, setNetworkAvailable } from '../../browser/pageActions';
import { enterAsHost, seedHost } from '../enterAuction';
import type { Scene } from '../scene';
import { LARGE_AMOUNT } from '../sceneFixtures';

async function showMoreOptions(page: Page) {
  await clickButton(page, 'More options');
  await page.getByText('A few seconds after each result.').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  {
    name: 'form-create',
    devices: APP_DEVICES,
    async runScene({ device, openApp, captureState }) {
      const page = await openApp(await seedHost());
      await clickButton(page, 'Create auction');
      await page.getByLabel('Name').fill('Office Premier League');
      await clickRadio(page, 'Cricket');
      await captureState(page, 'filled');
      if (device !== 'phone') return;

      await clickButton(page, /^Starts/);
      await clickButton(page, 'Confirm');
      await showMoreOptions(page);
      await captureState(page, 'options');
    },
  },
  {
    name: 'form-errors',
    async runScene({ openApp, captureState }) {
      const page = await openApp(await seedHost());
      await clickButton(page, 'Create auction');
      await page.getByLabel('Bid timer in seconds').fill('5');
      await clickButton(page, 'Save and add teams');
      await captureState(page, 'invalid');
      await clickButton(page, 'Back');
      await captureState(page, 'discard');
    },
  },
  {
    name: 'form-edit',
    async runScene(context) {
      const { captureState } = context;
      const { page } = await enterAsHost(context, {
        status: 'scheduled',
        settings: {
          unit: 'INR',
          defaultBudget: LARGE_AMOUNT,
          increment: 500_000,
          incrementTiers: [
            { fromAmount: 10_000_000, increment: 1_000_000 },
            { fromAmount: 20_000_000, increment: 2_000_000 },
          ],
        },
      });
      await clickButton(page, 'Auction options');
      await clickButton(page, 'Edit auction');
      await captureState(page, 'format-locked');
      await showMoreOptions(page);
      await captureState(page, 'tiers');
      await setNetworkAvailable(page, false);
      await page.getByLabel('Team budget').fill('120 Cr');
      await clickButton(page, 'Save changes');
      await captureState(page, 'saved-offline');
    },
  },
];
