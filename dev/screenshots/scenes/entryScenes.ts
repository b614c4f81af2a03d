import { setNetworkAvailable } from '../../browser/openPreview';
import { buildSampleAuctions } from '../../seed/sampleAuctions';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, type Scene } from '../scene';

const signInScene: Scene = {
  name: 'entry-sign-in',
  devices: ALL_DEVICES,
  async runScene({ device, openApp, captureState }) {
    const page = await openApp();
    await captureState(page, 'ready');
    if (device !== 'phone') return;

    await setNetworkAvailable(page, false);
    await captureState(page, 'offline');

    await setNetworkAvailable(page, true);
    await page.route('**/accounts:signInWithIdp*', route =>
      route.fulfill({ status: 400, json: { error: { message: 'NETWORK_REQUEST_FAILED' } } }),
    );
    await clickButton(page, 'Continue with Google');
    await clickButton(page, /New user/);
    await page.getByText("Couldn't sign you in").waitFor();
    await captureState(page, 'failed');
  },
};

const homeScene: Scene = {
  name: 'entry-home',
  devices: ALL_DEVICES,
  async runScene({ device, openApp, captureState }) {
    const user = await seedUser({ plan: 'premium' });
    const otherUser = await seedUser();
    const fixtures = buildSampleAuctions({
      premiumHost: user,
      proHost: user,
      basicHost: otherUser,
      firstBidder: otherUser,
      secondBidder: await seedUser(),
    });
    for (const fixture of fixtures) await seedAuction({ ...fixture, code: undefined });

    const page = await openApp(user);
    await page.getByText('Office Premier League').waitFor();
    await captureState(page, 'auctions');
    if (device !== 'phone') return;

    await setNetworkAvailable(page, false);
    await captureState(page, 'offline');
    await clickButton(page, /Riverside Futsal League/);
    await captureState(page, 'auction-not-stored');
  },
};

const joinScene: Scene = {
  name: 'entry-join',
  devices: ['smallPhone', 'phone', 'largeTextPhone', 'tabletLandscape'],
  async runScene({ device, openApp, captureState }) {
    const settings = { defaultBudget: 10_000, defaultMaxSquad: 11 };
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
    await page.getByText('Create your first auction').waitFor();
    await captureState(page, 'empty-home');
    await clickButton(page, 'Join with code');
    await page.getByLabel('Join code').fill('11111111');
    await page.getByText('Code not found').waitFor();
    await captureState(page, 'not-found');

    for (const [stateName, fixture] of Object.entries(fixturesByState)) {
      const { code } = await seedAuction({ status: 'scheduled', ...fixture });
      await page.getByLabel('Join code').fill(code);
      await page.getByRole('button', { name: 'Watch' }).waitFor();
      await captureState(page, stateName);
      await clickButton(page, 'Close');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
  },
};

export const scenes = [signInScene, homeScene, joinScene];
