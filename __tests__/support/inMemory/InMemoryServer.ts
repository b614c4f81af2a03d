import { pickBy } from 'es-toolkit';
import { decideBids } from '../../../domain/bidding';
import { applyOpBatch, parseOpBatch } from '../../../domain/ops/applyOpBatch';
import { buildBid } from '../domainBuilders';

/** One auction, changed by the same domain calls as in the Cloud Functions. */
export class InMemoryServer {
  /** The id of an op for each time that the server processed it. */
  processedOpIds = [];
  isTriggerFailing = false;
  idCount = 0;

  constructor(state) {
    this.state = state;
  }

  generateId() {
    this.idCount += 1;
    return `id${this.idCount}`;
  }

  /** Stores a pending bid, as a bidder's write does. */
  receiveBid(fields) {
    const bid = buildBid({ id: this.generateId(), serverTime: Date.now(), ...fields });
    this.state = { ...this.state, bids: { ...this.state.bids, [bid.id]: bid } };
  }

  runTrigger() {
    if (!this.isTriggerFailing) this.decidePendingBids();
  }

  handleRequest(name, input) {
    this.decidePendingBids();
    if (name !== 'submitOps') return;
    const { opResults } = this.state;
    this.commitState(
      applyOpBatch(this.state, parseOpBatch(input), { now: Date.now(), plan: 'pro' }),
    );
    for (const [opId, opResult] of Object.entries(this.state.opResults)) {
      if (opResult.revision !== opResults[opId]?.revision) this.processedOpIds.push(opId);
    }
  }

  /** What the listeners of `userId` receive. */
  getSnapshot(userId) {
    if (userId !== this.state.auction.hostId) return { ...this.state, lots: {}, opResults: {} };
    return { ...this.state, opResults: pickBy(this.state.opResults, result => result.needsReview) };
  }

  decidePendingBids() {
    const pendingBids = Object.values(this.state.bids).filter(bid => bid.state === 'pending');
    this.commitState(decideBids(this.state, pendingBids));
  }

  commitState(state) {
    if (state === this.state) return;
    this.state = { ...state, auction: { ...state.auction, revision: state.auction.revision + 1 } };
  }
}
