import type { Page } from 'playwright-core';
import { setNetworkAvailable } from '../../browser/openPreview';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, clickTab, type Scene, type SceneContext } from '../scene';

async function openPaywall({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp(await seedUser());
  await clickButton(page, 'Create auction');
  await page.getByRole('radio', { name: /^Pro,/ }).click();
  return page;
}

export const scenes: Scene[] = [
  {
    name: 'paywall-layout',
    devices: ALL_DEVICES,
    async runScene(context) {
      await context.captureState(await openPaywall(context), 'tiers');
    },
  },
  {
    name: 'paywall-change',
    async runScene({ openApp, captureState }) {
      const page = await openApp(await seedUser());
      await clickTab(page, /Profile/);
      await clickButton(page, /Your plan/i);
      await clickButton(page, 'Restore purchases');
      await clickButton(page, 'Pro');
      await page.getByText("You're on Pro").click();

      await clickButton(page, /Your plan/i);
      await captureState(page, 'upgrade');
      await page.getByRole('radio', { name: /^Basic/ }).click();
      await captureState(page, 'downgrade');
      await clickButton(page, /^Switch to Basic/);
      await clickButton(page, 'Pay');
      await page.getByText('Change booked').waitFor();
      await captureState(page, 'scheduled');

      await page.getByRole('radio', { name: /^Premium/ }).click();
      await clickButton(page, /^Get Premium/);
      await clickButton(page, /^Wait for approval/);
      await captureState(page, 'pending');
    },
  },
  {
    name: 'paywall-purchase',
    async runScene(context) {
      const page = await openPaywall(context);
      async function captureText(stateName: string, text: string) {
        await page.getByText(text).waitFor({ timeout: 60_000 });
        await context.captureState(page, stateName);
      }

      await setNetworkAvailable(page, false);
      await captureText('offline', 'Reconnect to subscribe');
      await setNetworkAvailable(page, true);

      await clickButton(page, /^Get Pro/);
      await clickButton(page, 'Cancel');
      await captureText('cancelled', "haven't been charged");

      await clickButton(page, /^Get Pro/);
      await clickButton(page, /^Decline/);
      await captureText('failed', "didn't go through");

      await clickButton(page, 'Retry');
      await clickButton(page, /^Answer slowly/);
      await context.captureState(page, 'waiting');
      await captureText('unanswered', "hasn't answered");

      await clickButton(page, 'Close');
      // The prices stay cached for a second.
      await page.waitForTimeout(2000);
      await clickButton(page, 'Create auction');
      await context.captureState(page, 'loading');
      await captureText('error', "Couldn't load the prices");
    },
  },
];
