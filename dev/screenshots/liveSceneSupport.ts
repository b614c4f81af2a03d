import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { indexById, type AuctionState } from '../../domain/auctionState';
import {
  buildAuctionState,
  DEFAULT_SETTINGS,
  type AuctionFixture,
} from '../fixtures/auctionFixtures';
import { HeadlessClient } from '../headless/HeadlessClient';
import { createHeadlessServices } from '../headless/headlessServices';
import { mergeDocument } from '../seed/adminDatabase';
import { buildPlayerPool } from '../seed/sampleAuctions';
import { seedAuctionState } from '../seed/seedAuction';
import { seedUser, type SeededUser } from '../seed/seedUser';
import { clickButton, type SceneContext } from './scene';

const BID_INTERVAL_MS = 3000;
const OWNER_NAMES = ['Neha Kapoor', 'Marcus Reid', 'Aisha Khan', 'Tom Walsh'];
const ROLES = ['All-rounder', 'Fast bowler', 'Batter', 'Wicket-keeper', 'Spinner'];

export const LEAGUE_SETTINGS = {
  defaultBudget: 10_000,
  defaultMaxSquad: 11,
  increment: 50,
  timerSec: 90,
};

export function seedHost(): Promise<SeededUser> {
  return seedUser({ displayName: 'Priya Sharma', plan: 'premium' });
}

/** The first four teams have an owner, and the first of those is `firstOwner` if one is given. */
export function buildOwnedTeams(teamCount: number, firstOwner?: SeededUser) {
  const owners = OWNER_NAMES.map((displayName, index) => ({ id: `owner-${index}`, displayName }));
  return range(teamCount).map(index => ({ owner: (index === 0 && firstOwner) || owners[index] }));
}

/** Six teams in a bidding war over player 39 of 90, in which the first team has been outbid. */
export function buildLeagueFixture(firstOwner?: SeededUser): AuctionFixture {
  return {
    settings: LEAGUE_SETTINGS,
    teams: buildOwnedTeams(6, firstOwner),
    lots: buildPlayerPool({ roles: ROLES, lotCount: 90, closedCount: 38, teamCount: 6 }),
    openLotId: 'lot-39',
    bids: [4, 5, 1, 4, 1, 2].map((teamNumber, index) => ({
      teamId: `team-${teamNumber}`,
      amount: 1000 + index * 50,
    })),
  };
}

/** Long, Devanagari and Arabic names, twenty teams and ten-digit amounts. */
export function buildExtremeFixture(firstOwner: SeededUser): AuctionFixture {
  return {
    settings: {
      name: 'Inter-Departmental Champions Trophy 2027',
      defaultBudget: 12_000_000_000,
      defaultMaxSquad: 25,
      increment: 5_000_000,
    },
    teams: [
      { name: 'Royal Challengers of Greater Bengaluru XI', owner: firstOwner },
      { name: 'मुंबई इंडियंस' },
      { name: 'نادي الهلال' },
      ...range(17).map(() => ({})),
    ],
    lots: [
      {
        label: 'Venkatanarasimha Rajuvaripeta Srinivasan',
        role: 'Wicket-keeper batter',
        basePrice: 200_000_000,
      },
      { label: 'محمد صلاح', role: 'Forward', basePrice: 20_000_000 },
      { label: 'विराट कोहली', basePrice: 20_000_000 },
    ],
    openLotId: 'lot-1',
    bids: [3, 1, 2].map((teamNumber, index) => ({
      teamId: `team-${teamNumber}`,
      amount: 1_095_000_000 + index * 5_000_000,
    })),
  };
}

/** Spaces the bids in time, and attributes those of an owned team to its owner. */
function varyBids(state: AuctionState): AuctionState {
  const bids = Object.values(state.bids)
    .reverse()
    .map((bid, index) => ({
      ...bid,
      serverTime: bid.serverTime - index * BID_INTERVAL_MS,
      isEnteredByHost: !state.teams[bid.teamId]?.ownerUserId,
    }));
  return { ...state, bids: indexById(bids) };
}

/** Signs `user` in first, so that the countdown of `fixture` does not run while the app loads. */
export async function enterAuction(
  { openApp }: SceneContext,
  user: SeededUser,
  fixture: AuctionFixture,
) {
  // Seeding a lot with bids would otherwise raise a banner on Home.
  await mergeDocument(`users/${user.id}`, { notifyKeyBids: false, notifyStart: false });
  const page = await openApp(user);
  const state = buildAuctionState({ auctionId: randomUUID(), now: Date.now(), ...fixture });
  const { auctionId } = await seedAuctionState(varyBids(state));
  await clickButton(page, new RegExp(fixture.settings?.name ?? DEFAULT_SETTINGS.name));
  return { page, auctionId };
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).last().waitFor();
}

/** Runs `task` with a second device that has the auction open. */
export async function runWithClient(
  user: SeededUser,
  auctionId: string,
  task: (client: HeadlessClient) => Promise<void>,
): Promise<void> {
  const client = new HeadlessClient(createHeadlessServices(user));
  try {
    await client.signIn();
    await client.openAuction(auctionId);
    await task(client);
  } finally {
    await client.closeClient();
  }
}
