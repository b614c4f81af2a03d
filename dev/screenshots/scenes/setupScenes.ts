import { APP_DEVICES } from '../../browser/devices';
import { clickButton, clickTab, setNetworkAvailable } from '../../browser/pageActions';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { buildPlayerPool, CRICKET_ROLES, LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { enterAsHost } from '../enterAuction';
import type { Scene, SceneContext } from '../scene';
import { buildExtremeFixture, buildOwnedTeams } from '../sceneFixtures';

const LEAGUE: AuctionFixture = {
  status: 'scheduled',
  settings: LEAGUE_SETTINGS,
  teams: buildOwnedTeams(6),
  lots: buildPlayerPool({ roles: CRICKET_ROLES, lotCount: 90 }),
  spectators: [{ id: 'spectator-1', displayName: 'Elena Rossi' }],
};

async function openSetup(context: SceneContext, fixture: AuctionFixture) {
  const { page } = await enterAsHost(context, { status: 'draft', ...fixture }, 'pro');
  await page.getByRole('button', { name: 'Auction options' }).waitFor();
  return page;
}

export const scenes: Scene[] = [
  {
    name: 'setup-tabs',
    devices: APP_DEVICES,
    async runScene(context) {
      const { captureState } = context;
      const page = await openSetup(context, LEAGUE);
      await captureState(page, 'teams');
      await clickTab(page, 'Share');
      await page.getByRole('button', { name: 'Copy code' }).waitFor();
      await captureState(page, 'share');
      await clickTab(page, /Lots/);
      await captureState(page, 'lots');
      await clickButton(page, /^Sam Okafor,/);
      await captureState(page, 'lot-details');
      if (context.device !== 'phone') return;

      await clickButton(page, 'Close');
      await clickButton(page, 'Captains');
      await captureState(page, 'captains');
    },
  },
  {
    name: 'setup-sheets',
    async runScene(context) {
      const { captureState } = context;
      const page = await openSetup(context, LEAGUE);
      await clickButton(page, /Harbour Hawks/);
      await captureState(page, 'team-details');
      await clickButton(page, /^Edit team/);
      await captureState(page, 'team-form');
      await clickButton(page, 'Close');
      await clickTab(page, /Lots/);
      await clickButton(page, 'Add player');
      await captureState(page, 'lot-form');
      await clickButton(page, 'Close');
      await clickButton(page, 'List options');
      await captureState(page, 'list-options');
      await clickButton(page, /^Set one base price/);
      await captureState(page, 'base-price');
      await clickButton(page, 'Close');
      await clickButton(page, 'List options');
      await clickButton(page, 'Delete all players');
      await captureState(page, 'delete-all');
      await clickButton(page, 'Not now');
      await clickTab(page, 'Share');
      await clickButton(page, /Bids for Harbour Hawks/);
      await captureState(page, 'participant');
      await clickButton(page, 'Close');
      await clickButton(page, 'Auction options');
      await captureState(page, 'menu');
      await clickButton(page, 'Cancel auction');
      await captureState(page, 'cancel');
      await clickButton(page, 'Cancel auction');
      await captureState(page, 'cancelled');
      await clickButton(page, 'Make a copy');
      await captureState(page, 'duplicate');
    },
  },
  {
    name: 'setup-empty',
    async runScene(context) {
      const { captureState } = context;
      const page = await openSetup(context, { teams: [], lots: [] });
      await captureState(page, 'teams');
      await clickButton(page, 'Add teams');
      await page.getByLabel('Team names').click();
      await page
        .getByLabel('Team names')
        .fill('1. Harbour Hawks\n2. Metro Mavericks\n3. Valley Vipers');
      await captureState(page, 'add-teams');
      await setNetworkAvailable(page, false);
      await clickButton(page, 'Add 3 teams');
      await clickTab(page, /Lots/);
      await captureState(page, 'lots-offline');
    },
  },
  {
    name: 'setup-extremes',
    devices: ['smallPhone'],
    async runScene(context) {
      const { captureState } = context;
      const page = await openSetup(context, buildExtremeFixture());
      await captureState(page, 'teams');
      await clickButton(page, /Royal Challengers/);
      await captureState(page, 'team-details');
      await clickButton(page, 'Close');
      await clickTab(page, /Lots/);
      await captureState(page, 'lots');
      await clickButton(page, /^Pro covers/);
      await captureState(page, 'readiness');
    },
  },
  {
    name: 'setup-running',
    devices: ['phone', 'tabletLandscape'],
    async runScene(context) {
      const { captureState } = context;
      const { page } = await enterAsHost(context, {
        ...LEAGUE,
        status: 'paused',
        lots: buildPlayerPool({ roles: CRICKET_ROLES, lotCount: 30, closedCount: 5, teamCount: 3 }),
        openLotId: 'lot-6',
      });
      await clickButton(page, 'Auction menu');
      await clickButton(page, 'People');
      await captureState(page, 'participants');
      await clickButton(page, 'Close');
      await clickButton(page, 'Auction menu');
      await clickButton(page, 'Setup');
      await clickTab(page, /Lots/);
      await captureState(page, 'lots');
      await clickTab(page, /Teams/);
      await clickButton(page, /Harbour Hawks/);
      await captureState(page, 'team-details');
    },
  },
  {
    name: 'setup-team-auction',
    async runScene(context) {
      const { captureState } = context;
      const page = await openSetup(context, { settings: { format: 'team' }, teams: [], lots: [] });
      await captureState(page, 'bidders');
    },
  },
  {
    name: 'setup-number-draft',
    async runScene(context) {
      const { captureState } = context;
      const page = await openSetup(context, { settings: { format: 'number' }, lots: [] });
      await clickTab(page, /Lots/);
      await clickButton(page, 'Add numbers');
      await page.getByLabel('How many numbers').click();
      await page.getByLabel('How many numbers').fill('16');
      await captureState(page, 'add');
      await clickButton(page, 'Add numbers 1 to 16');
      await captureState(page, 'lots');
    },
  },
];
