import type {
  AuctionCollections,
  AuctionDocuments,
  AuctionState,
  CollectionName,
  DocumentsById,
} from './auctionState';
import type { Auction } from './schemas/auction';
import type { Bid } from './schemas/bid';
import type { Lot } from './schemas/lot';
import type { OpResult } from './schemas/opResult';
import type { Participant } from './schemas/participant';
import type { Team } from './schemas/team';

/**
 * A copy-on-write editor of an AuctionState that keeps the auction's denormalised fields in step
 * with its documents. A collection is copied once, on its first change, so a run of ops costs one
 * copy and unchanged collections keep their identity.
 */
export class AuctionDraft {
  private readonly baseState: AuctionState;
  private currentState: AuctionState;
  /** Pending lots at the lowest base price. While one remains, the pool needs no scan. */
  private readonly cheapestLotIds = new Set<string>();

  constructor(baseState: AuctionState) {
    this.baseState = baseState;
    this.currentState = baseState;
  }

  /** The base state itself until something changes. */
  get state(): AuctionState {
    return this.currentState;
  }

  get auction(): Auction {
    return this.currentState.auction;
  }

  updateAuction(changes: Partial<Auction>): void {
    this.currentState = { ...this.currentState, auction: { ...this.auction, ...changes } };
  }

  setTeam(team: Team): void {
    this.updateTeamCounts(this.state.teams[team.id], -1);
    this.getWritableCollection('teams')[team.id] = team;
    this.updateTeamCounts(team, 1);
  }

  deleteTeam(teamId: string): void {
    this.updateTeamCounts(this.state.teams[teamId], -1);
    delete this.getWritableCollection('teams')[teamId];
  }

  setLots(lots: readonly Lot[]): void {
    this.replaceLots(lots.map(lot => [lot.id, lot]));
  }

  deleteLots(lotIds: readonly string[]): void {
    this.replaceLots(lotIds.map(lotId => [lotId, null]));
  }

  setBid(bid: Bid): void {
    this.getWritableCollection('bids')[bid.id] = bid;
  }

  setParticipant(participant: Participant): void {
    this.getWritableCollection('participants')[participant.id] = participant;
  }

  deleteParticipant(userId: string): void {
    delete this.getWritableCollection('participants')[userId];
  }

  setOpResult(opResult: OpResult): void {
    this.getWritableCollection('opResults')[opResult.id] = opResult;
  }

  private getWritableCollection<Name extends CollectionName>(
    name: Name,
  ): DocumentsById<AuctionDocuments[Name]> {
    if (this.currentState[name] === this.baseState[name]) {
      this.currentState = { ...this.currentState, [name]: { ...this.baseState[name] } };
    }
    const collections: AuctionCollections = this.currentState;
    return collections[name];
  }

  private updateTeamCounts(team: Team | undefined, delta: 1 | -1): void {
    if (!team) return;
    this.updateAuction({
      teamCount: this.auction.teamCount + delta,
      claimedTeamCount: this.auction.claimedTeamCount + (team.ownerUserId ? delta : 0),
    });
  }

  private replaceLots(replacements: [lotId: string, lot: Lot | null][]): void {
    const lots = this.getWritableCollection('lots');
    const lotCounts = { ...this.auction.lotCounts };
    let { latestLot, maxLotOrder, minPendingBasePrice } = this.auction;
    let canMinPriceChange = false;

    for (const [lotId, lot] of replacements) {
      const previousLot = lots[lotId];
      if (previousLot) lotCounts[previousLot.status] -= 1;
      if (lot) {
        lots[lotId] = lot;
        lotCounts[lot.status] += 1;
        maxLotOrder = Math.max(maxLotOrder, lot.order);
      } else {
        delete lots[lotId];
      }
      if (latestLot?.id === lotId) latestLot = lot;
      const wasCheapest =
        previousLot?.status === 'pending' && previousLot.basePrice === minPendingBasePrice;
      canMinPriceChange ||= wasCheapest || lot?.status === 'pending';
      if (lot?.status === 'pending') this.cheapestLotIds.clear();
      else this.cheapestLotIds.delete(lotId);
    }

    if (canMinPriceChange && this.cheapestLotIds.size === 0) minPendingBasePrice = this.scanPool();
    this.updateAuction({ lotCounts, latestLot, maxLotOrder, minPendingBasePrice });
  }

  /** Fills `cheapestLotIds` and returns their base price, or 0 if no lot is pending. */
  private scanPool(): number {
    // Correct on the server's partial state too: it always includes the cheapest pending lots.
    const pendingLots = Object.values(this.state.lots).filter(lot => lot.status === 'pending');
    if (pendingLots.length === 0) return 0;
    const minBasePrice = Math.min(...pendingLots.map(lot => lot.basePrice));
    for (const lot of pendingLots) {
      if (lot.basePrice === minBasePrice) this.cheapestLotIds.add(lot.id);
    }
    return minBasePrice;
  }
}
