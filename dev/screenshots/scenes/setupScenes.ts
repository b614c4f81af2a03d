import { range } from 'es-toolkit';
import { setNetworkAvailable } from '../../browser/openPreview';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { getPlayerName } from '../../fixtures/sampleNames';
import { buildPlayerPool } from '../../seed/sampleAuctions';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, clickTab, type Scene, type SceneContext } from '../scene';

const ROLES = ['All-rounder', 'Fast bowler', 'Batter', 'Wicket-keeper', 'Spinner'];
const EXTREME_NAMES = ['Royal Challengers of the Northern Valley', 'मुंबई के महाराजा', 'صقور الصحراء'];

function buildPerson(index: number) {
  return { id: `guest-${index}`, displayName: getPlayerName(100 + index) };
}

const LEAGUE: AuctionFixture = {
  status: 'scheduled',
  settings: { defaultBudget: 10_000, defaultMaxSquad: 11, increment: 50, timerSec: 30 },
  teams: range(6).map(index => ({ owner: index < 5 ? buildPerson(index) : undefined })),
  lots: buildPlayerPool({ roles: ROLES, lotCount: 90 }),
  spectators: [buildPerson(6)],
};

async function openSetup(openApp: SceneContext['openApp'], fixture: AuctionFixture) {
  const host = await seedUser({ plan: 'pro' });
  await seedAuction({ host, status: 'draft', ...fixture });
  const page = await openApp(host);
  await clickButton(page, /Office Premier League/);
  await page.getByRole('button', { name: 'Auction options' }).waitFor();
  return page;
}

export const scenes: Scene[] = [
  {
    name: 'setup-tabs',
    devices: ALL_DEVICES,
    async runScene({ openApp, captureState }) {
      const page = await openSetup(openApp, LEAGUE);
      await captureState(page, 'teams');
      await clickTab(page, 'Share');
      await page.getByRole('button', { name: 'Copy code' }).waitFor();
      await captureState(page, 'share');
      await clickTab(page, /Lots/);
      await captureState(page, 'lots');
      await clickButton(page, /^Sam Okafor,/);
      await captureState(page, 'lot-details');
      await clickButton(page, 'Close');
      await clickButton(page, 'Captains');
      await captureState(page, 'captains');
    },
  },
  {
    name: 'setup-sheets',
    async runScene({ openApp, captureState }) {
      const page = await openSetup(openApp, LEAGUE);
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
    async runScene({ openApp, captureState }) {
      const page = await openSetup(openApp, { teams: [], lots: [] });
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
    async runScene({ openApp, captureState }) {
      const page = await openSetup(openApp, {
        settings: { defaultBudget: 1_105_000_000 },
        teams: [...EXTREME_NAMES.map(name => ({ name })), ...range(17).map(() => ({}))],
        lots: EXTREME_NAMES.map(label => ({ label, basePrice: 1_105_000_000 })),
      });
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
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'pro' });
      await seedAuction({
        ...LEAGUE,
        host,
        status: 'paused',
        lots: buildPlayerPool({ roles: ROLES, lotCount: 30, closedCount: 5, teamCount: 3 }),
        openLotId: 'lot-6',
      });
      const page = await openApp(host);
      await clickButton(page, /Office Premier League/);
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
    async runScene({ openApp, captureState }) {
      const page = await openSetup(openApp, { settings: { format: 'team' }, teams: [], lots: [] });
      await captureState(page, 'bidders');
    },
  },
  {
    name: 'setup-number-draft',
    async runScene({ openApp, captureState }) {
      const page = await openSetup(openApp, { settings: { format: 'number' }, lots: [] });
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
