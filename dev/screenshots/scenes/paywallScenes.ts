import type { Page } from 'playwright-core';
import { APP_DEVICES } from '../../browser/devices';
import { clickButton, clickRadio, clickTab, setNetworkAvailable } from '../../browser/pageActions';
import { seedUser } from '../../seed/seedUser';
import { enterAsHost } from '../enterAuction';
import type { Scene, SceneContext } from '../scene';
import { buildOwnedTeams } from '../sceneFixtures';

async function openPaywall({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp(await seedUser());
  await clickButton(page, 'Create auction');
  await clickRadio(page, /^Pro,/);
  return page;
}

export const scenes: Scene[] = [
  {
    name: 'paywall-layout',
    devices: APP_DEVICES,
    async runScene(context) {
      await context.captureState(await openPaywall(context), 'tiers');
    },
  },
  {
    name: 'paywall-team-limit',
    async runScene(context) {
      const { page } = await enterAsHost(
        context,
        { status: 'draft', teams: buildOwnedTeams(5) },
        'basic',
      );
      await clickButton(page, 'Add teams');
      await page.getByLabel('Team names').fill('Coastal Kings');
      await clickButton(page, 'Add 1 team');
      await context.captureState(page, 'sixth-team', 'Best fit');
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
      await clickRadio(page, /^Basic/);
      await captureState(page, 'downgrade');
      await clickButton(page, /^Switch to Basic/);
      await clickButton(page, 'Pay');
      await captureState(page, 'scheduled', 'Change booked');

      await clickRadio(page, /^Premium/);
      await clickButton(page, /^Get Premium/);
      await clickButton(page, /^Wait for approval/);
      await captureState(page, 'pending');
    },
  },
  {
    name: 'paywall-purchase',
    async runScene(context) {
      const page = await openPaywall(context);

      await setNetworkAvailable(page, false);
      await context.captureState(page, 'offline', 'Reconnect to subscribe');
      await setNetworkAvailable(page, true);

      await clickButton(page, /^Get Pro/);
      await clickButton(page, 'Cancel');
      await context.captureState(page, 'cancelled', "haven't been charged");

      await clickButton(page, /^Get Pro/);
      await clickButton(page, /^Decline/);
      await context.captureState(page, 'failed', "didn't go through");

      await clickButton(page, 'Retry');
      await clickButton(page, /^Answer slowly/);
      await context.captureState(page, 'waiting');
      await context.captureState(page, 'timed-out', "hasn't answered");

      await clickButton(page, 'Close');
      // The prices stay cached for a second.
      await page.waitForTimeout(2000);
      await clickButton(page, 'Create auction');
      await context.captureState(page, 'loading');
      await context.captureState(page, 'error', "Couldn't load the prices");
    },
  },
];
