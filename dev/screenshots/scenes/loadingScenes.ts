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
      const page = await openApp(await seedHost());
      await waitForText(page, 'Create your first auction');
      await stallRequests(page, LISTENER_URL_PATTERN);
      // A new tab id gives the preview empty storage, while the user stays signed in.
      await page.evaluate("sessionStorage.removeItem('tabId')");
      await page.reload();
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
      const user = await seedHost();
      const namesByState = { setup: 'Padel Club Cup', live: 'City League', report: 'Winter Hoops' };
      await seedAuction({ host: user, status: 'draft', settings: { name: namesByState.setup } });
      await seedAuction({ spectators: [user], settings: { name: namesByState.live } });
      await seedAuction({
        host: user,
        status: 'completed',
        settings: { name: namesByState.report },
      });
      const page = await openApp(user);
      await waitForText(page, namesByState.report);
      await stallRequests(page, LISTENER_URL_PATTERN);

      for (const [stateName, auctionName] of Object.entries(namesByState)) {
        await clickButton(page, new RegExp(auctionName));
        await captureState(page, stateName);
        await clickButton(page, 'Back');
      }
    },
  },
];
