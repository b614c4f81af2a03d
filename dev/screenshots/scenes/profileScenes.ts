import { millisecondsInDay } from 'date-fns/constants';
import { placeBidForTeam } from '../../../src/store/actions/liveActions';
import { APP_DEVICES } from '../../browser/devices';
import { clickButton, clickTab, setNetworkAvailable, waitForText } from '../../browser/pageActions';
import { mergeDocument } from '../../seed/adminDatabase';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { enterAsHost, seedHost } from '../enterAuction';
import { runWithClient } from '../runWithClient';
import type { Scene } from '../scene';
import { EXTREME_PLAYER_NAMES, LARGE_AMOUNT } from '../sceneFixtures';

export const scenes: Scene[] = [
  {
    name: 'profile',
    devices: APP_DEVICES,
    async runScene({ device, openApp, captureState }) {
      const page = await openApp(await seedUser({ displayName: 'Tom Becker', plan: 'pro' }));
      await clickTab(page, 'Profile');
      await captureState(page, 'pro', 'Manage plan');
      await clickButton(page, 'Help');
      await clickButton(page, 'How do I join an auction?');
      await captureState(page, 'help');
      if (device !== 'phone') return;
      await page.getByLabel('Search Help').fill('umpire');
      await captureState(page, 'help-no-match', 'No answer found');
    },
  },
  {
    name: 'profile-states',
    async runScene({ openApp, captureState }) {
      const [displayName] = EXTREME_PLAYER_NAMES;
      const user = await seedUser({ displayName, plan: 'premium' });
      await seedAuction({ host: user, status: 'completed' });
      await mergeDocument(`users/${user.id}`, {
        planExpiresAt: Date.now() - millisecondsInDay,
        notifyKeyBids: false,
        hiddenHosts: { first: 'Marcus Reid', second: 'अनन्या शर्मा', third: 'عمر حداد' },
      });
      const page = await openApp(user);
      await clickTab(page, 'Profile');
      await captureState(page, 'expired', 'See plans');

      const steps = [
        { button: 'Edit name', stateName: 'edit-name', exitButton: 'Close' },
        { button: /^Hidden hosts/, stateName: 'hidden-hosts', exitButton: 'Close' },
        { button: 'Terms', stateName: 'terms', exitButton: 'Back' },
        { button: 'Privacy Policy', stateName: 'privacy', exitButton: 'Back' },
        { button: 'Sign out', stateName: 'sign-out', exitButton: 'Close' },
        { button: 'Delete account', stateName: 'delete-account', exitButton: 'Close' },
      ];
      for (const { button, stateName, exitButton } of steps) {
        await clickButton(page, button);
        await captureState(page, stateName);
        await clickButton(page, exitButton);
      }
      await captureState(page, 'account');
    },
  },
  {
    name: 'profile-offline',
    async runScene(context) {
      const { captureState } = context;
      const { page } = await enterAsHost(context, {});
      await page.getByRole('button', { name: 'Pause' }).waitFor();
      await setNetworkAvailable(page, false);
      for (const name of ['Pause', /^Resume/, 'Back']) await clickButton(page, name);
      await clickTab(page, 'Profile');
      await clickButton(page, 'Sign out');
      await captureState(page, 'unsent-changes');
    },
  },
  {
    name: 'notification',
    async runScene({ openApp, captureState }) {
      const [host, owner] = [await seedHost(), await seedUser()];
      const { auctionId } = await seedAuction({
        host,
        settings: { defaultBudget: 2_000_000_000 },
        teams: [{ owner }, {}],
        openLotId: 'lot-1',
      });
      const page = await openApp(owner);
      await waitForText(page, 'Now bidding');

      await runWithClient(host, auctionId, async hostClient => {
        hostClient.runHostAction(
          placeBidForTeam(auctionId, { teamId: 'team-2', kind: 'bid', amount: LARGE_AMOUNT }),
        );
        await captureState(page, 'key-bid-banner', /^Key bid/);
      });
    },
  },
];
