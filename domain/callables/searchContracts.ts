import { z } from 'zod';
import { auctionPayloadSchema } from './contract';

const abuseReasonSchema = z.enum(['offensive', 'spam', 'gambling', 'impersonation']);
export type AbuseReason = z.infer<typeof abuseReasonSchema>;

export const reportListingContract = {
  name: 'reportListing',
  input: auctionPayloadSchema.extend({ reason: abuseReasonSchema }),
  output: z.null(),
};
