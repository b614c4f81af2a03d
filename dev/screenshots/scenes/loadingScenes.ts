import {
  clickButton,
  clickTab,
  setNetworkAvailable,
  stallRequests,
  waitForText,
} from '../../browser/pageActions';
import { seedAuction } from '../../seed/seedAuction';
import { seedHost } from '../enterAuction';
import type { Scene } from '../scene';

const LISTENER_URL_PATTERN = /Firestore\/Listen/;

export const scenes: Scene[] = [
  {
    name: 'loading-tabs',
    async runScene({ openApp, captureState }) {
      const page = await openApp();
      await stallRequests(page, LISTENER_URL_PATTERN);
      await clickButton(page, 'Continue with Google');
      await clickButton(page, /New user/);
      await captureState(page, 'home', 'My Auctions');
      await clickTab(page, 'Profile');
      await captureState(page, 'profile');
      await setNetworkAvailable(page, false);
      await captureState(page, 'profile-offline', 'Retry');
      await clickTab(page, 'My Auctions');
      await captureState(page, 'home-offline', 'Retry');
    },
  },
  {
    name: 'loading-auction',
    devices: ['phone', 'tabletLandscape'],
    async runScene({ openApp, captureState }) {
      const host = await seedHost();
      const auctions = [
        { stateName: 'setup', name: 'Padel Club Cup', status: 'draft' },
        { stateName: 'live', name: 'Office Premier League', status: 'live' },
        { stateName: 'report', name: 'Winter Hoops League', status: 'completed' },
      ] as const;
      for (const { name, status } of auctions)
        await seedAuction({ host, status, settings: { name } });
      const page = await openApp(host);
      await waitForText(page, 'Winter Hoops League');
      await stallRequests(page, LISTENER_URL_PATTERN);

      for (const { stateName, name } of auctions) {
        await clickButton(page, new RegExp(name));
        await captureState(page, stateName);
        await clickButton(page, 'Back');
      }
    },
  },
];
