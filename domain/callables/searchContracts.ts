import { z } from 'zod';
import { idSchema } from '../schemas/primitives';

const abuseReasonSchema = z.enum(['offensive', 'spam', 'gambling', 'impersonation']);
export type AbuseReason = z.infer<typeof abuseReasonSchema>;

export const reportListingContract = {
  name: 'reportListing',
  input: z.object({ auctionId: idSchema, reason: abuseReasonSchema }),
  output: z.null(),
};
