import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { setNetworkAvailable } from '../../browser/openPreview';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { buildClosedLots } from '../../fixtures/resultFixtures';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { ALL_DEVICES, clickButton, type Scene } from '../scene';

function seedCompletedAuction(fixture: AuctionFixture) {
  return seedAuction({
    status: 'completed',
    settings: { defaultBudget: 10_000, defaultMaxSquad: 11 },
    teams: range(6).map(() => ({})),
    lots: buildClosedLots(60, 6),
    ...fixture,
  });
}

async function openReport(page: Page) {
  await clickButton(page, /Office Premier League/);
  await page.getByRole('button', { name: 'Export CSV' }).waitFor();
}

async function scrollReport(page: Page, distance: number) {
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, distance);
}

export const scenes: Scene[] = [
  {
    name: 'report-host',
    devices: ALL_DEVICES,
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'pro' });
      await seedCompletedAuction({ host });
      const page = await openApp(host);
      await openReport(page);
      await captureState(page, 'summary');
      await clickButton(page, /^Metro Mavericks, spent/);
      await scrollReport(page, 300);
      await captureState(page, 'squad');
      await clickButton(page, /^Share the squad/);
      await captureState(page, 'squad-image');
    },
  },
  {
    name: 'report-correction',
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'pro' });
      await seedCompletedAuction({ host, teams: [{}, {}, { maxSquad: 9 }, {}, {}, {}] });
      const page = await openApp(host);
      await openReport(page);
      await clickButton(page, 'Report menu');
      await captureState(page, 'menu');
      await clickButton(page, 'Close');
      await setNetworkAvailable(page, false);
      await scrollReport(page, 850);
      await captureState(page, 'offline');
      await clickButton(page, /, (Harbour|Metro|Summit|Royal|Coastal) \w+, /);
      await captureState(page, 'sale');
      await page.getByLabel('Price', { exact: true }).fill('9000');
      await clickButton(page, 'Save correction');
      await captureState(page, 'over-budget');
      await clickButton(page, /Change$/);
      await captureState(page, 'teams');
      await clickButton(page, 'Close');
      await clickButton(page, 'Mark as unsold');
      await captureState(page, 'refund');
    },
  },
  {
    name: 'report-running',
    async runScene({ openApp, captureState }) {
      const host = await seedUser({ plan: 'premium' });
      await seedAuction({
        host,
        settings: { unit: 'INR', defaultBudget: 1_200_000_000 },
        teams: range(20).map(() => ({})),
        lots: range(12).map(index => ({
          basePrice: 20_000_000,
          result: index < 3 ? 'unsold' : undefined,
        })),
      });
      const page = await openApp(host);
      await clickButton(page, /Office Premier League/);
      await clickButton(page, 'Auction menu');
      await clickButton(page, /^Another round/);
      await captureState(page, 'reoffer');
      await page.getByRole('radio', { name: /Only some/ }).click();
      await page.getByRole('checkbox', { name: /Sam Okafor/ }).click();
      await captureState(page, 'reoffer-checklist');
      await clickButton(page, 'Done');
      await clickButton(page, 'Offer 1 player again');
      await page.getByText('1 player back in the pool').click();
      await clickButton(page, 'Assign');
      await captureState(page, 'lot-picker');
      await clickButton(page, /^Lucía Fernández/);
      await captureState(page, 'buyer-picker');
      await page.getByRole('radio', { name: /Metro Mavericks/ }).click();
      await captureState(page, 'assign');
      await clickButton(page, 'Assign player');
      await clickButton(page, 'Auction menu');
      await clickButton(page, 'Report');
      await captureState(page, 'summary');
    },
  },
  {
    name: 'report-empty',
    async runScene({ openApp, captureState }) {
      const spectator = await seedUser();
      await seedAuction({ spectators: [spectator] });
      const page = await openApp(spectator);
      await clickButton(page, /Office Premier League/);
      await clickButton(page, 'Auction menu');
      await setNetworkAvailable(page, false);
      await clickButton(page, 'Report');
      await captureState(page, 'offline');
      await setNetworkAvailable(page, true);
      await page.getByRole('heading', { name: 'No results yet' }).waitFor();
      await captureState(page, 'no-results');
    },
  },
  {
    name: 'report-limits',
    devices: ['smallPhone', 'tabletPortrait'],
    async runScene({ openApp, captureState }) {
      const owner = await seedUser();
      const names = ['Royal Challengers of the Northern Valley', 'मुंबई इंडियंस', 'نسور الصحراء'];
      const labels = [
        'Maximiliana Wolfeschlegel-Bergerdorff Jr',
        'श्रीकृष्ण त्रिवेदी',
        'محمد عبد الرحمن',
      ];
      await seedCompletedAuction({
        settings: { defaultBudget: 2_000_000_000 },
        teams: [
          ...names.map((name, index) => (index === 0 ? { name, owner } : { name })),
          ...range(17).map(() => ({})),
        ],
        lots: labels.map((label, index) => ({
          label,
          result: { teamId: 'team-1', price: 1_105_000_000 / 10 ** index },
        })),
      });
      const page = await openApp(owner);
      await openReport(page);
      await captureState(page, 'summary');
      await clickButton(page, /^Royal Challengers.*, spent/);
      await scrollReport(page, 400);
      await captureState(page, 'squad');
      await clickButton(page, 'Share my squad');
      await captureState(page, 'squad-image');
      await clickButton(page, 'Close');
      await clickButton(page, 'Report menu');
      await clickButton(page, 'Leave auction');
      await captureState(page, 'leave');
    },
  },
];
