import { addDays } from 'date-fns/addDays';
import { set as setDateFields } from 'date-fns/set';
import { range } from 'es-toolkit';
import type { AuctionFixture, LotFixture } from '../fixtures/auctionFixtures';
import { getPlayerName, getTeamName } from '../fixtures/sampleNames';
import type { TEST_ACCOUNTS } from '../fixtures/testAccounts';
import type { SeededUser } from './seedUser';

export const SCHEDULED_JOIN_CODE = '48213957';
export const LIVE_JOIN_CODE = '73910264';

export const CRICKET_ROLES = ['All-rounder', 'Fast bowler', 'Batter', 'Wicket-keeper', 'Spinner'];
const FOOTBALL_ROLES = ['Forward', 'Midfielder', 'Defender', 'Goalkeeper'];
const BASKETBALL_ROLES = ['Guard', 'Forward', 'Centre'];
const BASE_PRICES = [500, 500, 400, 400, 300, 300, 200];
export const LEAGUE_SETTINGS = {
  defaultBudget: 10_000,
  defaultMaxSquad: 11,
  increment: 50,
  timerSec: 30,
};

type SampleUsers = Record<Exclude<keyof typeof TEST_ACCOUNTS, 'newUser'>, SeededUser>;

interface PlayerPool {
  roles: string[];
  lotCount: number;
  closedCount?: number;
  teamCount?: number;
}

/** Players with varied roles and prices, of which the first `closedCount` have a result. */
export function buildPlayerPool({
  roles,
  lotCount,
  closedCount = 0,
  teamCount = 1,
}: PlayerPool): LotFixture[] {
  return range(lotCount).map(index => {
    // Rotated, so that the next player to be offered is always the first sample name.
    const sampleIndex = (index - closedCount + lotCount) % lotCount;
    const basePrice = BASE_PRICES[sampleIndex % BASE_PRICES.length] ?? 0;
    const lot = {
      label: getPlayerName(sampleIndex),
      role: roles[sampleIndex % roles.length],
      basePrice,
    };
    if (index >= closedCount) return lot;
    const sale = {
      teamId: `team-${(index % teamCount) + 1}`,
      price: basePrice + ((index * 7) % 23) * 50,
    };
    return { ...lot, result: index % 7 === 4 ? 'unsold' : sale };
  });
}

function buildTeams(teamCount: number, owners: SeededUser[] = []) {
  return range(teamCount).map(index => ({ owner: owners[index] }));
}

function getEveningAfter(dayCount: number): number {
  const evening = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };
  return setDateFields(addDays(Date.now(), dayCount), evening).getTime();
}

/** An auction in every status and format. */
export function buildSampleAuctions(users: SampleUsers): (AuctionFixture & { code?: string })[] {
  const bidders = [users.firstBidder, users.secondBidder];
  return [
    {
      host: users.premiumHost,
      code: LIVE_JOIN_CODE,
      status: 'live',
      settings: { ...LEAGUE_SETTINGS, name: 'Office Premier League', visibility: 'listed' },
      teams: buildTeams(6, bidders),
      lots: buildPlayerPool({ roles: CRICKET_ROLES, lotCount: 90, closedCount: 38, teamCount: 6 }),
    },
    {
      host: users.premiumHost,
      code: SCHEDULED_JOIN_CODE,
      status: 'scheduled',
      settings: {
        ...LEAGUE_SETTINGS,
        name: 'Riverside Futsal League',
        sport: 'Football',
        visibility: 'listed',
        scheduledAt: getEveningAfter(1),
      },
      teams: buildTeams(4, [users.secondBidder]),
      lots: buildPlayerPool({ roles: FOOTBALL_ROLES, lotCount: 48 }),
    },
    {
      host: users.premiumHost,
      status: 'draft',
      settings: {
        name: 'Sunday Draft Order',
        sport: 'Football',
        format: 'number',
        defaultMaxSquad: 1,
        timerSec: 20,
      },
      teams: buildTeams(10),
      lots: range(10).map(() => ({ basePrice: 10 })),
    },
    {
      host: users.premiumHost,
      status: 'completed',
      now: getEveningAfter(-12),
      settings: { ...LEAGUE_SETTINGS, name: 'Winter Hoops League', sport: 'Basketball' },
      teams: buildTeams(6, bidders),
      lots: buildPlayerPool({
        roles: BASKETBALL_ROLES,
        lotCount: 60,
        closedCount: 60,
        teamCount: 6,
      }),
    },
    {
      host: users.proHost,
      status: 'scheduled',
      settings: {
        name: 'Padel Club Cup',
        sport: 'Padel',
        format: 'team',
        visibility: 'listed',
        defaultMaxSquad: 1,
        timerSec: 30,
        scheduledAt: getEveningAfter(8),
      },
      teams: bidders.map(owner => ({ owner, name: owner.displayName })),
      lots: range(8).map(index => ({ label: getTeamName(index) })),
    },
    {
      host: users.proHost,
      status: 'paused',
      settings: { ...LEAGUE_SETTINGS, name: 'Monsoon Box Cricket', unit: 'INR' },
      teams: buildTeams(8, [users.secondBidder]),
      spectators: [users.firstBidder],
      lots: buildPlayerPool({ roles: CRICKET_ROLES, lotCount: 96, closedCount: 20, teamCount: 8 }),
      openLotId: 'lot-21',
      bids: [
        { teamId: 'team-3', amount: 500 },
        { teamId: 'team-2', amount: 550 },
      ],
    },
    {
      host: users.basicHost,
      status: 'draft',
      settings: {
        ...LEAGUE_SETTINGS,
        name: 'Five-a-side Fridays',
        sport: 'Football',
        defaultMaxSquad: 6,
      },
      teams: buildTeams(5),
      lots: buildPlayerPool({ roles: FOOTBALL_ROLES, lotCount: 32 }),
    },
    {
      host: users.basicHost,
      status: 'cancelled',
      now: getEveningAfter(-30),
      settings: { ...LEAGUE_SETTINGS, name: 'Beach Volley Open', sport: 'Volleyball' },
      teams: buildTeams(4),
    },
  ];
}
