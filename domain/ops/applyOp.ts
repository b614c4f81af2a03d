import { AuctionDraft } from '../AuctionDraft';
import type { AuctionState } from '../auctionState';
import { createRefusal, SUCCESS } from '../result';
import type { Auction } from '../schemas/auction';
import type { AuctionOp, OpOfType, OpType } from '../schemas/op';
import * as biddingOps from './biddingOps';
import * as lifecycleOps from './lifecycleOps';
import * as lotOps from './lotOps';
import * as saleOps from './saleOps';
import * as teamOps from './teamOps';
import type { OpContext, OpHandler, OpOutcome } from './types';

const dismissOpResults: OpHandler<'dismissOpResults'> = (draft, { opResultIds }) => {
  for (const opResultId of opResultIds) {
    const opResult = draft.state.opResults[opResultId];
    if (opResult) draft.setOpResult({ ...opResult, needsReview: false });
  }
  return SUCCESS;
};

const OP_HANDLERS: { [Type in OpType]: OpHandler<Type> } = {
  updateSettings: lifecycleOps.updateSettings,
  start: lifecycleOps.startAuction,
  pause: lifecycleOps.pauseAuction,
  resume: lifecycleOps.resumeAuction,
  finish: lifecycleOps.finishAuction,
  cancel: lifecycleOps.cancelAuction,
  addTeams: teamOps.addTeams,
  updateTeam: teamOps.updateTeam,
  removeTeam: teamOps.removeTeam,
  takeTeam: teamOps.takeTeam,
  releaseTeam: teamOps.releaseTeam,
  removeParticipant: teamOps.removeParticipant,
  addLots: lotOps.addLots,
  updateLot: lotOps.updateLot,
  repriceLots: lotOps.repriceLots,
  removeLots: lotOps.removeLots,
  reorderLots: lotOps.reorderLots,
  reofferLots: lotOps.reofferLots,
  openLot: biddingOps.openLot,
  placeBidForTeam: biddingOps.placeBidForTeam,
  undoBid: biddingOps.undoBid,
  closeLot: saleOps.closeLot,
  assignLot: saleOps.assignLot,
  correctSale: saleOps.correctSale,
  returnLot: saleOps.returnLot,
  dismissOpResults,
};

/** A host who finished offline learns of conflicts only afterwards, and must be able to fix them. */
const CORRECTION_OP_TYPES: readonly OpType[] = ['assignLot', 'correctSale', 'returnLot'];

function isAllowedInStatus({ status }: Auction, type: OpType): boolean {
  if (type === 'dismissOpResults') return true;
  if (status === 'completed') return CORRECTION_OP_TYPES.includes(type);
  return status !== 'cancelled';
}

export function applyOpToDraft<Type extends OpType>(
  draft: AuctionDraft,
  op: OpOfType<Type> & { type: Type },
  context: OpContext,
): OpOutcome {
  if (!isAllowedInStatus(draft.auction, op.type)) return createRefusal('auction ended');
  const handleOp: OpHandler<Type> = OP_HANDLERS[op.type];
  return handleOp(draft, op, context);
}

/** The server runs this to decide an op, and the host's device to predict it. */
export function applyOp(
  state: AuctionState,
  op: AuctionOp,
  context: OpContext,
): { state: AuctionState; outcome: OpOutcome } {
  const draft = new AuctionDraft(state);
  const outcome = applyOpToDraft(draft, op, context);
  return { state: draft.state, outcome };
}
