import type { Page } from 'playwright-core';
import { setNetworkAvailable } from '../../browser/openPreview';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, type Scene } from '../scene';

async function showMoreOptions(page: Page) {
  await clickButton(page, 'More options');
  await page.getByText('A few seconds after each result.').scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  {
    name: 'form-create',
    devices: ALL_DEVICES,
    async runScene({ openApp, captureState }) {
      const page = await openApp(await seedUser({ plan: 'pro' }));
      await clickButton(page, 'Create auction');
      await page.getByLabel('Name').fill('Office Premier League');
      await page.getByRole('radio', { name: 'Cricket' }).click();
      await captureState(page, 'filled');
      await clickButton(page, /^Starts/);
      await clickButton(page, 'Confirm');
      await showMoreOptions(page);
      await captureState(page, 'options');
    },
  },
  {
    name: 'form-errors',
    async runScene({ openApp, captureState }) {
      const page = await openApp(await seedUser({ plan: 'pro' }));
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
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'pro' });
      await seedAuction({
        host,
        status: 'scheduled',
        settings: {
          unit: 'INR',
          defaultBudget: 1_105_000_000,
          increment: 500_000,
          incrementTiers: [
            { fromAmount: 10_000_000, increment: 1_000_000 },
            { fromAmount: 20_000_000, increment: 2_000_000 },
          ],
        },
      });
      const page = await openApp(host);
      await clickButton(page, /Office Premier League/);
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
