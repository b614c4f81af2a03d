import { z } from 'zod';
import { amountSchema, idSchema, timestampSchema } from './primitives';

export const bidKindSchema = z.enum(['bid', 'skip']);

export const topBidSchema = z.object({ bidId: idSchema, teamId: idSchema, amount: amountSchema });
export type TopBid = z.infer<typeof topBidSchema>;

export const bidRejectReasonSchema = z.enum([
  'lot not open',
  'team not found',
  'squad full',
  'already top bid',
  'already skipped',
  'skip not allowed',
  'insufficient budget',
  'outbid',
  'below base price',
  'undone',
]);
export type BidRejectReason = z.infer<typeof bidRejectReasonSchema>;

export const bidSchema = z.object({
  id: idSchema,
  auctionId: idSchema,
  /** Client-written and only compared, so any string must parse. */
  lotId: z.string(),
  round: z.int(),
  teamId: idSchema,
  userId: idSchema,
  kind: bidKindSchema,
  amount: amountSchema,
  clientTime: z.number(),
  serverTime: timestampSchema,
  state: z.enum(['pending', 'accepted', 'rejected']),
  rejectReason: bidRejectReasonSchema.nullable().default(null),
  isEnteredByHost: z.boolean().default(false),
  /** The bid that led before this one was accepted, which Undo restores. */
  previousTopBid: topBidSchema.nullable().default(null),
});
export type Bid = z.infer<typeof bidSchema>;

/** In Firestore, `serverTime` is a Timestamp, because the rules compare it with `request.time`. */
export const bidDocumentSchema = bidSchema.extend({
  serverTime: z
    .custom<{ toMillis(): number }>()
    .transform(timestamp => Math.floor(timestamp.toMillis())),
});
