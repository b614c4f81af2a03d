import { range } from 'es-toolkit';
import { APP_DEVICES } from '../../browser/devices';
import {
  clickButton,
  clickRadio,
  scrollContent,
  setNetworkAvailable,
  waitForText,
} from '../../browser/pageActions';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { buildClosedLots } from '../../fixtures/resultFixtures';
import { LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { seedUser } from '../../seed/seedUser';
import { enterAsHost, enterAuction } from '../enterAuction';
import type { Scene } from '../scene';
import { buildExtremeResultFixture, buildOwnedTeams } from '../sceneFixtures';

const COMPLETED_LEAGUE: AuctionFixture = {
  status: 'completed',
  settings: LEAGUE_SETTINGS,
  teams: buildOwnedTeams(6),
  lots: buildClosedLots(60, 6),
};

export const scenes: Scene[] = [
  {
    name: 'report-host',
    devices: APP_DEVICES,
    async runScene(context) {
      const { captureState } = context;
      const { page } = await enterAsHost(context, COMPLETED_LEAGUE);
      await captureState(page, 'summary', 'Export CSV');
      await clickButton(page, /^Metro Mavericks, spent/);
      await scrollContent(page, 300);
      await captureState(page, 'squad');
      if (context.device !== 'phone') return;

      await clickButton(page, /^Share the squad/);
      await captureState(page, 'squad-image');
    },
  },
  {
    name: 'report-correction',
    async runScene(context) {
      const { captureState } = context;
      const teams = [{}, {}, { maxSquad: 9 }, {}, {}, {}];
      const { page } = await enterAsHost(context, { ...COMPLETED_LEAGUE, teams });
      await waitForText(page, 'Export CSV');
      await clickButton(page, 'Report menu');
      await captureState(page, 'menu');
      await clickButton(page, 'Close');
      await setNetworkAvailable(page, false);
      await scrollContent(page, 850);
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
    async runScene(context) {
      const { captureState } = context;
      const { page } = await enterAsHost(context, {
        settings: { unit: 'INR', defaultBudget: 1_200_000_000 },
        teams: buildOwnedTeams(20),
        lots: range(12).map(index => ({
          basePrice: 20_000_000,
          result: index < 3 ? 'unsold' : undefined,
        })),
      });
      await clickButton(page, 'Auction menu');
      await clickButton(page, /^Another round/);
      await captureState(page, 'reoffer');
      await clickRadio(page, /Only some/);
      await page.getByRole('checkbox', { name: /Sam Okafor/ }).click();
      await captureState(page, 'reoffer-checklist');
      await clickButton(page, 'Done');
      await clickButton(page, 'Offer 1 player again');
      await page.getByText('1 player back in the pool').click();
      await clickButton(page, 'Assign');
      await captureState(page, 'lot-picker');
      await clickButton(page, /^Lucía Fernández/);
      await captureState(page, 'buyer-picker');
      await clickRadio(page, /Metro Mavericks/);
      await captureState(page, 'assign');
      await clickButton(page, 'Assign player');
      await clickButton(page, 'Auction menu');
      await clickButton(page, 'Report');
      await captureState(page, 'summary');
    },
  },
  {
    name: 'report-empty',
    async runScene(context) {
      const { captureState } = context;
      const spectator = await seedUser();
      const { page } = await enterAuction(context, spectator, { spectators: [spectator] });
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
    devices: ['smallPhone'],
    async runScene(context) {
      const { captureState } = context;
      const owner = await seedUser();
      const { page } = await enterAuction(context, owner, buildExtremeResultFixture(owner));
      await captureState(page, 'summary', 'Export CSV');
      await clickButton(page, /^Royal Challengers.*, spent/);
      await scrollContent(page, 400);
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
