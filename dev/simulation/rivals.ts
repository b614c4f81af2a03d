import { delay, memoize, random } from 'es-toolkit';
import { formatAuctionAmount } from '../../domain/amountFormat';
import { getOpenLot, hasEnded } from '../../domain/auctionState';
import type { JoinPreview } from '../../domain/callables/joinContracts';
import type { JoinChoice } from '../../domain/membership';
import { membershipApi } from '../../src/store/api/membershipApi';
import { selectOwnTeam } from '../../src/store/selectors/auctionSelectors';
import { getServerNow } from '../../src/store/serverTime';
import { HeadlessClient } from '../headless/HeadlessClient';
import { buildTestAccount } from '../seed/seedUser';
import { chooseRivalBid } from './rivalStrategy';

const RIVAL_NAMES = ['Vikram Rao', 'Sofia Lindqvist', 'Dele Akande'];
const MIN_REACTION_MS = 1200;
const MAX_REACTION_MS = 4500;

export interface Rival {
  auctionId: string;
  client: HeadlessClient;
}

/** Leaves the last free team to a person, unless no rival could join otherwise. */
function chooseTeam(preview: JoinPreview, joinedCount: number): JoinChoice | null {
  if (preview.canCreatePlaceholderTeam) return { kind: 'placeholderTeam' };
  const freeTeams = preview.teams.filter(team => !team.isTaken);
  const team = freeTeams.slice(joinedCount === 0 ? 0 : 1).at(-1);
  return team ? { kind: 'team', teamId: team.id } : null;
}

/** The rivals have fixed accounts, so a second run returns them to their teams. */
export async function joinRivals(code: string): Promise<Rival[]> {
  const { lookUpJoinCode, joinAuction } = membershipApi.endpoints;
  const rivals: Rival[] = [];
  for (const [index, displayName] of RIVAL_NAMES.entries()) {
    const account = buildTestAccount({ subject: `rival-${index + 1}`, displayName });
    const client = await HeadlessClient.connectAccount(account);
    const preview = await client.store.dispatch(lookUpJoinCode.initiate({ code })).unwrap();
    if (preview.role !== 'bidder') {
      const choice = chooseTeam(preview, rivals.length);
      if (!choice) {
        await client.closeClient();
        continue;
      }
      await client.store.dispatch(joinAuction.initiate({ code, choice })).unwrap();
    }
    await client.openAuction(preview.auction.id);
    rivals.push({ auctionId: preview.auction.id, client });
  }
  return rivals;
}

/** Bids until the auction ends or the rival loses its team. */
export async function runRival({ auctionId, client }: Rival): Promise<void> {
  const getInterest = memoize((_lotRoundKey: string) => Math.random());
  for (;;) {
    await delay(random(MIN_REACTION_MS, MAX_REACTION_MS));
    const team = selectOwnTeam(client.store.getState(), auctionId);
    if (!team) return;
    const state = client.getAuctionState(auctionId);
    if (hasEnded(state.auction)) return;
    const lot = getOpenLot(state.auction);
    if (!lot) continue;

    const bid = chooseRivalBid(state, team, {
      interest: getInterest(`${lot.id}/${lot.round}`),
      now: client.store.dispatch(getServerNow()),
    });
    if (!bid) continue;
    const outcome = await client.placeBid(auctionId, bid.amount, bid.kind);
    const amountText = formatAuctionAmount(bid.amount, state.auction.unit);
    const actionText = bid.kind === 'skip' ? 'skips' : `bids ${amountText} for`;
    console.log(`${team.name} ${actionText} ${lot.label}: ${outcome}`);
  }
}
