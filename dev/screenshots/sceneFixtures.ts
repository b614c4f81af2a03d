import { range } from 'es-toolkit';
import type { AuctionFixture } from '../fixtures/auctionFixtures';
import { buildPlayerPool, CRICKET_ROLES, LEAGUE_SETTINGS } from '../seed/sampleAuctions';
import type { SeededUser } from '../seed/seedUser';

const OWNER_NAMES = ['Neha Kapoor', 'Marcus Reid', 'Aisha Khan', 'Tom Walsh'];
/** Long enough that no countdown expires during a scene. */
export const LONG_TIMER_SEC = 300;

export const LARGE_AMOUNT = 1_105_000_000;
/** Each list has a name of 40 characters, one in Devanagari and one in Arabic. */
export const EXTREME_PLAYER_NAMES = [
  'Venkatanarasimha Rajuvaripeta Srinivasan',
  'विराट कोहली',
  'محمد صلاح',
] as const;
export const EXTREME_TEAM_NAMES = [
  'Royal Challengers of the Northern Valley',
  'मुंबई इंडियंस',
  'نادي الهلال',
] as const;

/** The first four teams have an owner, and the first of those is `firstOwner` if one is given. */
export function buildOwnedTeams(teamCount: number, firstOwner?: SeededUser) {
  const owners = OWNER_NAMES.map((displayName, index) => ({ id: `owner-${index}`, displayName }));
  return range(teamCount).map(index => ({ owner: (index === 0 && firstOwner) || owners[index] }));
}

/** Six teams bid for player 39 of 90, and the first team has been outbid. */
export function buildLeagueFixture(firstOwner?: SeededUser): AuctionFixture {
  return {
    settings: { ...LEAGUE_SETTINGS, timerSec: LONG_TIMER_SEC },
    teams: buildOwnedTeams(6, firstOwner),
    lots: buildPlayerPool({ roles: CRICKET_ROLES, lotCount: 90, closedCount: 38, teamCount: 6 }),
    openLotId: 'lot-39',
    bids: [4, 5, 1, 4, 1, 2].map((teamNumber, index) => ({
      teamId: `team-${teamNumber}`,
      amount: 1000 + index * 50,
    })),
  };
}

/** Ten teams bid for number 7, and one number is sold. */
export function buildNumberDraftFixture(firstOwner?: SeededUser): AuctionFixture {
  return {
    settings: {
      name: 'Sunday Draft Order',
      format: 'number',
      defaultMaxSquad: 1,
      timerSec: LONG_TIMER_SEC,
    },
    teams: buildOwnedTeams(10, firstOwner),
    lots: [{ result: { teamId: 'team-4', price: 620 } }, ...range(9).map(() => ({}))],
    openLotId: 'lot-7',
    bids: [{ teamId: 'team-3', amount: 120 }],
  };
}

/** Extreme names, twenty teams and ten-digit amounts, with no lot opened yet. */
export function buildExtremeFixture(firstOwner?: SeededUser): AuctionFixture {
  return {
    settings: {
      name: 'Inter-Departmental Champions Trophy 2027',
      defaultBudget: 12_000_000_000,
      defaultMaxSquad: 25,
      increment: 5_000_000,
    },
    teams: buildOwnedTeams(20, firstOwner).map((team, index) => {
      const name = EXTREME_TEAM_NAMES[index];
      return name ? { ...team, name } : team;
    }),
    lots: EXTREME_PLAYER_NAMES.map(label => ({
      label,
      role: 'Wicket-keeper batter',
      basePrice: 200_000_000,
    })),
  };
}

/** The extreme auction with a top bid of LARGE_AMOUNT, which outbids the first team. */
export function buildExtremeBiddingFixture(firstOwner?: SeededUser): AuctionFixture {
  return {
    ...buildExtremeFixture(firstOwner),
    openLotId: 'lot-1',
    bids: [
      { teamId: 'team-3', amount: 1_095_000_000 },
      { teamId: 'team-1', amount: 1_100_000_000 },
      { teamId: 'team-2', amount: LARGE_AMOUNT },
    ],
  };
}

/** The extreme auction after the first team has bought every player. */
export function buildExtremeResultFixture(firstOwner?: SeededUser): AuctionFixture {
  return {
    ...buildExtremeFixture(firstOwner),
    status: 'completed',
    lots: EXTREME_PLAYER_NAMES.map((label, index) => ({
      label,
      result: { teamId: 'team-1', price: LARGE_AMOUNT / 10 ** index },
    })),
  };
}
