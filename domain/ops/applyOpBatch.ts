import { AuctionDraft } from '../AuctionDraft';
import type { AuctionState } from '../auctionState';
import type { Auction } from '../schemas/auction';
import { auctionOpSchema, type AuctionOp, type OpBatch } from '../schemas/op';
import type { OpResult } from '../schemas/opResult';
import { applyOpToDraft } from './applyOp';
import { EMPTY_SUMMARY, summarizeClosedLot, summarizeOp } from './summarizeOp';
import type { OpContext } from './types';

interface ParsedOpBatch {
  queueId: string;
  /** `op` is null where the payload is not a valid AuctionOp. */
  ops: { sequence: number; op: AuctionOp | null }[];
}

type OpReport = Omit<OpResult, 'id' | 'revision' | 'sequence'>;

export function parseOpBatch({ queueId, ops }: OpBatch): ParsedOpBatch {
  return {
    queueId,
    ops: ops.map(({ sequence, op }) => ({
      sequence,
      op: auctionOpSchema.safeParse(op).data ?? null,
    })),
  };
}

export function isOpProcessed(auction: Auction, op: { queueId: string; sequence: number }) {
  return op.sequence <= (auction.queueSequences[op.queueId] ?? 0);
}

/** The id of a queued op and of its result document. */
export function getOpId(queueId: string, sequence: number): string {
  return `${queueId}-${sequence}`;
}

function reportInvalidOp(now: number): OpReport {
  return {
    type: null,
    issuedAt: now,
    rejectReason: 'invalid op',
    summary: EMPTY_SUMMARY,
    forcedClose: null,
    needsReview: true,
  };
}

function applyAndReportOp(draft: AuctionDraft, op: AuctionOp, context: OpContext): OpReport {
  const issuedAt = Math.min(op.issuedAt, context.now);
  const summary = summarizeOp(draft.state, op);
  const openLotId = draft.auction.currentLotId;

  const outcome = applyOpToDraft(draft, { ...op, issuedAt }, context);

  const closesOpenLot = outcome.ok && 'previousLotId' in op && openLotId !== null;
  const closedLot = closesOpenLot ? draft.state.lots[openLotId] : undefined;
  const forcedClose = closedLot ? summarizeClosedLot(draft.state, closedLot) : null;
  const rejectReason = outcome.ok ? null : outcome.reason;
  // The device sends a close that was not due again by itself, so the host is not told.
  const isListed = rejectReason !== null && rejectReason !== 'close not due';
  const needsReview = isListed || forcedClose !== null;
  return { type: op.type, issuedAt, rejectReason, summary, forcedClose, needsReview };
}

/**
 * Processes each op of `batch` exactly once and records its result. A rejected op advances the
 * queue's sequence number too, so that it cannot block the ops after it.
 */
export function applyOpBatch(
  state: AuctionState,
  { queueId, ops }: ParsedOpBatch,
  context: OpContext,
): AuctionState {
  const draft = new AuctionDraft(state);
  for (const { sequence, op } of ops) {
    if (isOpProcessed(draft.auction, { queueId, sequence })) continue;
    const report = op ? applyAndReportOp(draft, op, context) : reportInvalidOp(context.now);
    const { revision, queueSequences } = draft.auction;
    draft.setOpResult({ ...report, id: getOpId(queueId, sequence), revision, sequence });
    draft.updateAuction({ queueSequences: { ...queueSequences, [queueId]: sequence } });
  }
  return draft.state;
}
