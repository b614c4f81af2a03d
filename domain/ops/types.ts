import type { AuctionDraft } from '../AuctionDraft';
import type { Result } from '../result';
import type { OpOfType, OpType } from '../schemas/op';
import type { OpRejectReason } from '../schemas/opResult';
import type { Plan } from '../schemas/user';

export interface OpContext {
  /** The server's time, or the device's estimate of it. */
  now: number;
  /** The host's active plan. */
  plan: Plan;
}

export type OpOutcome = Result<OpRejectReason>;

/** A handler validates before it writes. Only a failed close both refuses and changes `draft`. */
export type OpHandler<Type extends OpType> = (
  draft: AuctionDraft,
  op: OpOfType<Type>,
  context: OpContext,
) => OpOutcome;
