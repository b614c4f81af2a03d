import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const participantSchema = z.object({
  /** Equal to `userId`. */
  id: idSchema,
  auctionId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(['host', 'bidder', 'spectator']),
  teamId: idSchema.nullable(),
  joinedAt: timestampSchema,
});
export type Participant = z.infer<typeof participantSchema>;
