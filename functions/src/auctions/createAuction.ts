import {
  createAuctionState,
  createInitialState,
  indexById,
  type AuctionState,
} from '../../../domain/auctionState';
import {
  createAuctionContract,
  duplicateAuctionContract,
} from '../../../domain/callables/auctionContracts';
import { copyTeamsAndLots } from '../../../domain/duplication';
import { getActivePlan, validateTeamCount } from '../../../domain/plans';
import { auctionSettingsSchema } from '../../../domain/schemas/auction';
import { lotSchema } from '../../../domain/schemas/lot';
import type { User } from '../../../domain/schemas/user';
import { validateSquadRange } from '../../../domain/teams';
import { assertAccepted, defineCallable, RefusalError } from '../callable';
import { getAuctionCollection, getAuctionReference, loadUser, parseDocuments } from '../database';
import { copyImages } from '../images/copyImages';
import { generateJoinCode } from '../joining/joinCodes';
import { insertAuction } from './insertAuction';
import { assertHost, loadStoredAuction, loadTeams } from './loadAuction';
import { commitWithRetry } from './runAuctionCommit';

async function saveNewAuction(state: AuctionState, host: User) {
  const { id: auctionId, teamCount, createdAt, defaultMinSquad, defaultMaxSquad } = state.auction;
  const plan = getActivePlan(host, createdAt);
  assertAccepted(validateTeamCount(plan, teamCount), `plan=${plan}, teamCount=${teamCount}`);
  assertAccepted(
    validateSquadRange(defaultMinSquad, defaultMaxSquad),
    `defaultMinSquad=${defaultMinSquad}, defaultMaxSquad=${defaultMaxSquad}`,
  );

  await commitWithRetry(async batch => {
    const existingSnapshot = await getAuctionReference(auctionId).get();
    if (!existingSnapshot.exists) {
      insertAuction(batch, state, generateJoinCode());
    } else if (existingSnapshot.get('hostId') !== host.id) {
      throw new RefusalError('duplicate id', `auctionId=${auctionId}`);
    }
  });
  return { auctionId };
}

export const createAuction = defineCallable(createAuctionContract, async (input, userId) => {
  const host = await loadUser(userId);
  return saveNewAuction(createInitialState({ ...input, host, now: Date.now() }), host);
});

export const duplicateAuction = defineCallable(
  duplicateAuctionContract,
  async ({ auctionId, sourceAuctionId, name }, userId) => {
    const { auction } = await loadStoredAuction(sourceAuctionId);
    assertHost(auction, userId);
    const [host, teams, lotsSnapshot] = await Promise.all([
      loadUser(userId),
      loadTeams(sourceAuctionId),
      getAuctionCollection(sourceAuctionId, 'lots').get(),
    ]);

    const lots = indexById(parseDocuments(lotSchema, lotsSnapshot.docs));
    const sourceState = createAuctionState(auction, { teams, lots });
    const settings = auctionSettingsSchema.parse({ ...auction, name, scheduledAt: null });
    const emptyState = createInitialState({ auctionId, settings, host, now: Date.now() });
    const state = copyTeamsAndLots(sourceState, emptyState);
    await saveNewAuction(state, host);
    await copyImages(sourceAuctionId, state);
    return { auctionId };
  },
  // The most images take 67 commits of up to 9 MB.
  { timeoutSeconds: 540 },
);
