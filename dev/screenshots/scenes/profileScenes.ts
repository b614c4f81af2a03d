import { millisecondsInDay } from 'date-fns/constants';
import { placeBidForTeam } from '../../../src/store/actions/liveActions';
import { setNetworkAvailable } from '../../browser/openPreview';
import { HeadlessClient } from '../../headless/HeadlessClient';
import { createHeadlessServices } from '../../headless/headlessServices';
import { mergeDocument } from '../../seed/adminDatabase';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, clickTab, type Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'profile',
    devices: ALL_DEVICES,
    async runScene({ openApp, captureState }) {
      const page = await openApp(await seedUser({ displayName: 'Tom Becker', plan: 'pro' }));
      await clickTab(page, 'Profile');
      await page.getByText('Manage plan').waitFor();
      await captureState(page, 'pro');
      await clickButton(page, 'Help');
      await clickButton(page, 'How do I join an auction?');
      await captureState(page, 'help');
    },
  },
  {
    name: 'profileStates',
    async runScene({ openApp, captureState }) {
      const displayName = 'Venkatanarasimha Rajuvaripeta Subramanya';
      const user = await seedUser({ displayName, plan: 'premium' });
      await seedAuction({ host: user, status: 'completed' });
      await mergeDocument(`users/${user.id}`, {
        planExpiresAt: Date.now() - millisecondsInDay,
        notifyKeyBids: false,
        hiddenHosts: { first: 'Marcus Reid', second: 'अनन्या शर्मा', third: 'عمر حداد' },
      });
      const page = await openApp(user);
      await clickTab(page, 'Profile');
      await page.getByText('See plans').waitFor();
      await captureState(page, 'expired');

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
    name: 'profileStates',
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'pro' });
      await seedAuction({ host });
      const page = await openApp(host);
      await clickButton(page, /Office Premier League/);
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
      const [host, owner] = [await seedUser({ plan: 'pro' }), await seedUser()];
      const { auctionId } = await seedAuction({
        host,
        settings: { defaultBudget: 2_000_000_000 },
        teams: [{ owner }, {}],
        openLotId: 'lot-1',
      });
      const page = await openApp(owner);
      await page.getByText('Now bidding').waitFor();

      const hostClient = new HeadlessClient(createHeadlessServices(host));
      try {
        await hostClient.signIn();
        await hostClient.openAuction(auctionId);
        hostClient.runHostAction(
          placeBidForTeam(auctionId, { teamId: 'team-2', kind: 'bid', amount: 1_105_000_000 }),
        );
        await page.getByText(/^Key bid/).waitFor();
        await captureState(page, 'key-bid-banner');
      } finally {
        await hostClient.closeClient();
      }
    },
  },
];
