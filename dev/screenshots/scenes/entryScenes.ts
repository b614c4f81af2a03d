import { once, pick } from 'es-toolkit';
import { APP_DEVICES } from '../../browser/devices';
import { clickButton, rejectRequests, setNetworkAvailable } from '../../browser/pageActions';
import { buildSampleAuctions, LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import type { Scene } from '../scene';
import { buildLeagueFixture, LONG_TIMER_SEC } from '../sceneFixtures';

const signInScene: Scene = {
  name: 'entry-sign-in',
  devices: APP_DEVICES,
  async runScene({ device, openApp, captureState }) {
    const page = await openApp();
    await captureState(page, 'ready');
    if (device !== 'phone') return;

    await setNetworkAvailable(page, false);
    await captureState(page, 'offline');

    await setNetworkAvailable(page, true);
    await rejectRequests(page, /signInWithIdp/, 'NETWORK_REQUEST_FAILED');
    await clickButton(page, 'Continue with Google');
    await clickButton(page, /New user/);
    await captureState(page, 'failed', "Couldn't sign you in");
  },
};

/** Seeded once for all devices, because the sample auctions have hundreds of lots. */
const seedUserWithAuctions = once(async () => {
  const user = await seedUser({ plan: 'premium' });
  const otherUser = await seedUser();
  const fixtures = buildSampleAuctions({
    premiumHost: user,
    proHost: otherUser,
    basicHost: otherUser,
    firstBidder: otherUser,
    secondBidder: await seedUser(),
  });
  for (const fixture of fixtures) {
    // A listed auction would appear in the Search scenes.
    const settings = {
      ...fixture.settings,
      visibility: 'private' as const,
      timerSec: LONG_TIMER_SEC,
    };
    const bidding = fixture.status === 'live' && pick(buildLeagueFixture(), ['openLotId', 'bids']);
    await seedAuction({ ...fixture, ...bidding, settings, code: undefined });
  }
  return user;
});

const homeScene: Scene = {
  name: 'entry-home',
  devices: APP_DEVICES,
  async runScene({ device, openApp, captureState }) {
    const page = await openApp(await seedUserWithAuctions());
    await captureState(page, 'auctions', 'Office Premier League');
    if (device !== 'phone') return;

    await setNetworkAvailable(page, false);
    await captureState(page, 'offline');
    await clickButton(page, /Riverside Futsal League/);
    await captureState(page, 'auction-not-stored');
  },
};

const joinScene: Scene = {
  name: 'entry-join',
  devices: APP_DEVICES,
  async runScene({ device, openApp, captureState }) {
    const settings = LEAGUE_SETTINGS;
    const takenTeams = [{ owner: await seedUser() }, { owner: await seedUser() }];
    const fixturesByState = {
      teams: { settings, teams: [{}, {}, ...takenTeams] },
      ...(device === 'phone' && {
        'twenty-teams': { settings, teams: Array(20).fill({}) },
        'all-taken': { teams: takenTeams },
        'team-auction': {
          host: await seedUser({ plan: 'pro' }),
          settings: { format: 'team' as const },
          teams: takenTeams,
        },
      }),
    };

    const page = await openApp(await seedUser());
    await captureState(page, 'empty-home', 'Create your first auction');
    await clickButton(page, 'Join with code');

    for (const [stateName, fixture] of Object.entries(fixturesByState)) {
      const { code } = await seedAuction({ status: 'scheduled', ...fixture });
      await page.getByLabel('Join code').fill(code);
      await page.getByRole('button', { name: 'Watch' }).waitFor();
      await captureState(page, stateName);
      await clickButton(page, 'Close');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    if (device !== 'phone') return;

    await page.getByLabel('Join code').fill('11111111');
    await captureState(page, 'not-found', 'Code not found');
  },
};

export const scenes = [signInScene, homeScene, joinScene];
