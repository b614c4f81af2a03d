import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { once } from 'es-toolkit';
import type { Page } from 'playwright-core';
import type { AuctionSettings } from '../../../domain/schemas/auction';
import { APP_DEVICES } from '../../browser/devices';
import {
  clickButton,
  clickRadio,
  clickTab,
  rejectRequests,
  setNetworkAvailable,
  stallRequests,
} from '../../browser/pageActions';
import type { AuctionFixture } from '../../fixtures/auctionFixtures';
import { mergeDocument, readCollection } from '../../seed/adminDatabase';
import { LEAGUE_SETTINGS } from '../../seed/sampleAuctions';
import { seedAuction } from '../../seed/seedAuction';
import { seedUser } from '../../seed/seedUser';
import { seedHost } from '../enterAuction';
import type { Scene, SceneContext } from '../scene';
import { buildLeagueFixture, buildOwnedTeams } from '../sceneFixtures';

function buildUpcomingAuction(
  settings: Partial<AuctionSettings>,
  dayCount: number,
  teamCount: number,
): AuctionFixture {
  const scheduledAt = setHours(startOfDay(addDays(Date.now(), dayCount)), 19).getTime();
  return {
    status: 'scheduled',
    settings: { ...settings, visibility: 'listed', scheduledAt },
    teams: buildOwnedTeams(teamCount),
  };
}

/** Every user sees the same listings, so they are seeded once for all devices. */
const seedListings = once(async () => {
  const host = await seedHost();
  const fixtures: AuctionFixture[] = [
    { ...buildLeagueFixture(), settings: { ...LEAGUE_SETTINGS, visibility: 'listed' } },
    buildUpcomingAuction({ name: 'Riverside Futsal League', sport: 'Football' }, 1, 8),
    buildUpcomingAuction({ name: 'City Padel League', sport: 'Padel', format: 'team' }, 16, 12),
    buildUpcomingAuction({ name: 'मुंबई सोसायटी प्रीमियर लीग', sport: 'Kabaddi' }, 2, 20),
    buildUpcomingAuction({ name: 'دوري الشركات', sport: 'Kabaddi', format: 'number' }, 3, 2),
    buildUpcomingAuction(
      { name: 'Greater Manchester Corporate Winter Cup!', sport: 'Kabaddi' },
      4,
      10,
    ),
  ];
  await Promise.all(fixtures.map(fixture => seedAuction({ ...fixture, host })));
});

async function openHome({ openApp }: SceneContext): Promise<Page> {
  await seedListings();
  const user = await seedUser();
  await mergeDocument(`users/${user.id}`, { recentSearches: ['padel', 'premier', 'basketball'] });
  return openApp(user);
}

async function enterQuery(page: Page, queryText: string, expectedText: string): Promise<void> {
  await page.getByRole('searchbox').fill(queryText);
  await page.getByText(expectedText, { exact: true }).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'search',
    devices: APP_DEVICES,
    async runScene(context) {
      const page = await openHome(context);
      await clickTab(page, 'Search');
      await page.getByRole('heading', { name: 'Live now' }).waitFor();
      await context.captureState(page, 'opened');
      await enterQuery(page, 'league', 'League');
      await context.captureState(page, 'matches');
    },
  },
  {
    name: 'search-states',
    async runScene(context) {
      const { captureState } = context;
      const page = await openHome(context);
      await clickTab(page, 'Search');
      await enterQuery(page, 'kabad', 'Kabad');
      await captureState(page, 'long-names');
      await clickButton(page, /^Report or hide Greater/);
      await captureState(page, 'menu');
      await clickButton(page, /^Report auction/);
      await clickRadio(page, /^Spam/);
      await captureState(page, 'report');
      await clickButton(page, 'Close');

      await setNetworkAvailable(page, false);
      await captureState(page, 'offline-with-results');
      await enterQuery(page, 'c++ (', "You're offline");
      await captureState(page, 'offline');
      await setNetworkAvailable(page, true);
      await page.getByRole('heading', { name: /^Nothing matches/ }).waitFor();
      await captureState(page, 'no-match');

      await rejectRequests(page, /runAggregationQuery/);
      await page.getByRole('searchbox').fill('futsal league');
      await captureState(page, 'error', "Couldn't load auctions");

      await stallRequests(page, /Firestore\/Listen|runAggregationQuery/);
      await page.getByRole('searchbox').fill('premier');
      await captureState(page, 'loading');
    },
  },
  {
    name: 'search-hidden',
    async runScene({ openApp, captureState }) {
      await seedListings();
      const user = await seedUser();
      const listings = await readCollection('listings');
      const hiddenHosts = Object.fromEntries(
        listings.map(({ hostId, hostName }) => [hostId, hostName]),
      );
      await mergeDocument(`users/${user.id}`, { hiddenHosts });
      const page = await openApp(user);
      await clickTab(page, 'Search');
      await captureState(page, 'empty', 'Nothing on right now');
    },
  },
];
