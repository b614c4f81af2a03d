import { z } from 'zod';
import { amountSchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const auctionFormatSchema = z.enum(['player', 'team', 'number']);
export type AuctionFormat = z.infer<typeof auctionFormatSchema>;

export const lotDetailsSchema = z.object({
  label: nameSchema,
  role: nameSchema.nullable(),
  basePrice: amountSchema,
});
export type LotDetails = z.infer<typeof lotDetailsSchema>;

export const lotSchema = lotDetailsSchema.extend({
  id: idSchema,
  auctionId: idSchema,
  kind: auctionFormatSchema,
  order: z.int(),
  status: z.enum(['pending', 'open', 'sold', 'unsold']),
  /** Incremented when the lot returns to the pool. Bids of earlier rounds do not count. */
  round: z.int().positive(),
  /** The base price before a further round lowered it, which a duplicate of the auction gets. */
  originalBasePrice: amountSchema.nullable().default(null),
  soldToTeamId: idSchema.nullable(),
  soldPrice: amountSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  imageId: idSchema.nullable(),
});
export type Lot = z.infer<typeof lotSchema>;
export type LotStatus = Lot['status'];
