import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortBy } from 'es-toolkit';
import { EMPTY_SUMMARY } from '../../../domain/ops/summarizeOp';
import type { RefusalReason } from '../../../domain/refusals';
import type { OpType } from '../../../domain/schemas/op';
import type { OpResult, OpSummary } from '../../../domain/schemas/opResult';
import type { FailedOp, QueuedOp } from '../storage/storedSchemas';
import type { RootState } from '../types';
import { selectOptimisticState } from './optimisticState';

/** An op that did not have the effect that the host saw. */
export interface Rejection {
  opId: string;
  /** Null for an op that cannot be read. */
  type: OpType | null;
  summary: OpSummary;
  /** Null for a forced close, whose `summary` is the outcome of the closed lot. */
  reason: RefusalReason | null;
}

/** One entry of the host's list: the rejections of one lot's sale, or others with one reason. */
export interface RejectionGroup {
  key: string;
  auctionId: string;
  /** Set for failed ops, whose auction may no longer exist. */
  storedAuction: QueuedOp['description']['auction'] | null;
  lotId: string | null;
  /** In the order of processing. */
  rejections: Rejection[];
}

const SALE_OP_TYPES: readonly (OpType | null)[] = [
  'openLot',
  'placeBidForTeam',
  'undoBid',
  'closeLot',
  'assignLot',
  'correctSale',
  'returnLot',
];

function getSaleLotId(rejection: Rejection | undefined): string | null {
  return rejection && SALE_OP_TYPES.includes(rejection.type) ? rejection.summary.lotId : null;
}

function convertOpResult({ id, type, summary, rejectReason, forcedClose }: OpResult): Rejection {
  if (forcedClose) return { opId: id, type: 'closeLot', summary: forcedClose, reason: null };
  return { opId: id, type, summary, reason: rejectReason };
}

function convertFailedOp({ id, type, description, reason }: FailedOp): Rejection {
  return { opId: id, type, summary: description?.summary ?? EMPTY_SUMMARY, reason };
}

/** Groups the results that the host has not dismissed. */
function groupOpResults(auctionId: string, opResults: OpResult[]): RejectionGroup[] {
  const rejections = sortBy(opResults, ['revision', 'sequence'])
    .filter(opResult => opResult.needsReview)
    .map(convertOpResult);
  const groups = groupBy(rejections, rejection => {
    const lotId = getSaleLotId(rejection);
    return lotId ? `lot/${lotId}` : `reason/${rejection.reason}`;
  });
  return Object.entries(groups).map(([key, group]) => ({
    key,
    auctionId,
    storedAuction: null,
    lotId: getSaleLotId(group[0]),
    rejections: group,
  }));
}

/** The ops, of every auction, that the server will never process. */
export const selectFailedOpGroups = createSelector(
  [(state: RootState) => state.opQueue.failedOps],
  (failedOps): RejectionGroup[] =>
    Object.entries(groupBy(failedOps, op => `failed/${op.auctionId}/${op.reason}`)).map(
      ([key, ops]) => ({
        key,
        auctionId: ops[0]?.auctionId ?? '',
        storedAuction: ops[0]?.description?.auction ?? null,
        lotId: null,
        rejections: ops.map(convertFailedOp),
      }),
    ),
);

/** Reads the optimistic state, so that a dismissal takes effect at once, also offline. */
export const selectRejectionGroups = createSelector(
  [
    (state: RootState, auctionId: string) => selectOptimisticState(state, auctionId)?.opResults,
    selectFailedOpGroups,
    (_state: RootState, auctionId: string) => auctionId,
  ],
  (opResults, failedOpGroups, auctionId) => [
    ...groupOpResults(auctionId, Object.values(opResults ?? {})),
    ...failedOpGroups.filter(group => group.auctionId === auctionId),
  ],
);
