import { z } from 'zod';
import { bidRejectReasonSchema } from './bid';
import { opTypeSchema } from './op';
import { amountSchema, countSchema, idSchema, timestampSchema } from './primitives';

export const opRejectReasonSchema = z.enum([
  ...bidRejectReasonSchema.options,
  'invalid op',
  'duplicate id',
  'plan required',
  'plan team limit',
  'team count limit',
  'lot count limit',
  'auction ended',
  'auction already started',
  'auction not live',
  'auction not paused',
  'too few teams',
  'no lots',
  'format locked',
  'min squad above max squad',
  'budget below spent',
  'max squad below squad count',
  'team has purchases',
  'team has top bid',
  'team taken',
  'participant not found',
  'host cannot leave',
  'lot not found',
  'lot not pending',
  'lot not sold',
  'lot not unsold',
  'lot already sold',
  'lot is open',
  'lot round changed',
  'another lot open',
  'no bid',
  'bid not leading',
  'bid not found',
  'unseen bid',
  'close not due',
]);
export type OpRejectReason = z.infer<typeof opRejectReasonSchema>;

/** Names and amounts as they were when the op was processed. */
const opSummarySchema = z.object({
  lotId: z.string().nullable(),
  lotLabel: z.string().nullable(),
  teamName: z.string().nullable(),
  amount: amountSchema.nullable(),
  /** The sale that the op replaced, or a team's name and budget before an edit. */
  previousTeamName: z.string().nullable(),
  previousAmount: amountSchema.nullable(),
  participantName: z.string().nullable(),
  itemCount: countSchema.nullable(),
  /** Null for an op that does not record whether the host was connected. */
  isIssuedOffline: z.boolean().nullable().default(null),
});
export type OpSummary = z.infer<typeof opSummarySchema>;

export const opResultSchema = z.object({
  id: idSchema,
  /** `revision` and `sequence` together order the activity log. */
  revision: countSchema,
  sequence: countSchema,
  /** Null for an op that could not be parsed. */
  type: opTypeSchema.nullable(),
  issuedAt: timestampSchema,
  rejectReason: opRejectReasonSchema.nullable(),
  summary: opSummarySchema,
  /** The outcome of the previous lot, where `openLot` or `finish` found it open and closed it. */
  forcedClose: opSummarySchema.nullable(),
  /** True until the host dismisses a rejection or a forced close. */
  needsReview: z.boolean(),
});
export type OpResult = z.infer<typeof opResultSchema>;
