import { z } from 'zod';
import { auctionSchema } from './auction';

/** What Search shows of a listed auction. None of these fields changes with a bid. */
export const listingSchema = auctionSchema
  .pick({
    id: true,
    name: true,
    sport: true,
    format: true,
    status: true,
    scheduledAt: true,
    hostId: true,
    hostName: true,
    teamCount: true,
    lotCounts: true,
  })
  .extend({
    /** `scheduledAt`, or minus `startedAt` once running, so that running auctions sort first. */
    sortKey: z.int(),
  });
export type Listing = z.infer<typeof listingSchema>;
