import { z } from 'zod';
import { joinCodeSchema } from './primitives';

/** The secrets of an auction. Rules cannot hide a field, so they have a host-only document. */
export const auctionAccessSchema = z.object({
  code: joinCodeSchema,
  castToken: z.string().nullable(),
});
export type AuctionAccess = z.infer<typeof auctionAccessSchema>;
