import { z } from 'zod';
import { refusalReasonSchema } from '../../../domain/refusals';
import { auctionSchema } from '../../../domain/schemas/auction';
import { auctionOpSchema, opTypeSchema } from '../../../domain/schemas/op';
import { opResultSchema } from '../../../domain/schemas/opResult';
import { participantSchema } from '../../../domain/schemas/participant';
import { userSchema } from '../../../domain/schemas/user';

/** Enough to describe an op to the host after its auction has been deleted. */
const opDescriptionSchema = z.object({
  auction: auctionSchema.pick({ name: true, format: true, unit: true }),
  summary: opResultSchema.shape.summary,
});

export const queuedOpSchema = z.object({
  id: z.string(),
  auctionId: z.string(),
  queueId: z.string(),
  sequence: z.int(),
  type: opTypeSchema,
  payload: auctionOpSchema,
  description: opDescriptionSchema,
  /** On the device's clock. */
  createdAt: z.number(),
  /** Submissions that got no answer. */
  attempts: z.int(),
  /** True once the server has answered; the op stays until a saved snapshot includes it. */
  isAcknowledged: z.boolean(),
});
export type QueuedOp = z.infer<typeof queuedOpSchema>;

/** An op that the server will never process: its batch was refused, or it cannot be read. */
export const failedOpSchema = z.object({
  id: z.string(),
  auctionId: z.string(),
  /** Null, like `description`, for an op that cannot be read. */
  type: opTypeSchema.nullable(),
  description: opDescriptionSchema.nullable(),
  reason: refusalReasonSchema,
});
export type FailedOp = z.infer<typeof failedOpSchema>;

const membershipSchema = z.object({ auction: auctionSchema, participant: participantSchema });
export type Membership = z.infer<typeof membershipSchema>;

/** What Home needs to open without a connection. */
export const userCacheSchema = z.object({
  profile: userSchema.nullable(),
  memberships: z.array(membershipSchema).nullable(),
  clockOffsetMs: z.int(),
});
export type UserCache = z.infer<typeof userCacheSchema>;

export const deviceRecordSchema = z.object({
  deviceId: z.string(),
  lastUserId: z.string().nullable(),
});
