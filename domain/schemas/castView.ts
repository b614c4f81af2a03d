import { z } from 'zod';
import { auctionSchema } from './auction';
import { topBidSchema } from './bid';
import { lotSchema } from './lot';
import { amountSchema, countSchema, idSchema, timestampSchema } from './primitives';
import { teamSchema } from './team';

export const CAST_TOKEN_BYTE_COUNT = 16;

/** Hexadecimal, so that an address typed into a television has no look-alike characters. */
export const castTokenSchema = z.hex().length(CAST_TOKEN_BYTE_COUNT * 2);

export const castTeamSchema = teamSchema.pick({
  id: true,
  name: true,
  order: true,
  colorIndex: true,
  imageId: true,
  budget: true,
  spent: true,
  squadCount: true,
  maxSquad: true,
});
export type CastTeam = z.infer<typeof castTeamSchema>;

const castLotSchema = lotSchema.omit({ auctionId: true, order: true, originalBasePrice: true });
export type CastLot = z.infer<typeof castLotSchema>;

/** The part of the view that derives from the auction document. Parsing drops every other field. */
export const castAuctionSchema = auctionSchema
  .pick({
    name: true,
    format: true,
    unit: true,
    timerSec: true,
    lotCounts: true,
    skippedTeamIds: true,
    lotEndsAt: true,
    pausedRemainingMs: true,
  })
  .extend({
    status: z.enum(['live', 'paused', 'completed']),
    expiresAt: timestampSchema.nullable(),
    latestLot: castLotSchema.nullable(),
    topBid: topBidSchema.omit({ bidId: true }).nullable(),
    minBid: countSchema,
  });
export type CastAuction = z.infer<typeof castAuctionSchema>;

const startedCastViewSchema = castAuctionSchema.extend({
  teams: z.record(idSchema, castTeamSchema),
  /**
   * Changes whenever a sale does. The page then fetches the sales from its function, because
   * 5,000 of them would exceed Firestore's document size and be sent again with every bid.
   */
  salesRevision: countSchema,
});
export type StartedCastView = z.infer<typeof startedCastViewSchema>;

/** The document `castViews/{token}`, which anyone who has the token can read. */
export const castViewSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('waiting'), expiresAt: z.null() }),
  startedCastViewSchema,
]);
export type CastView = z.infer<typeof castViewSchema>;

/** Sold lots, newest first. */
export const castSalesSchema = z.array(
  lotSchema
    .pick({ id: true, kind: true, label: true })
    .extend({ soldToTeamId: idSchema, soldPrice: amountSchema }),
);
export type CastSale = z.infer<typeof castSalesSchema>[number];

/** Where the page finds Firestore. */
export const firestoreAddressSchema = z.object({ projectId: z.string(), origin: z.string() });
export type FirestoreAddress = z.infer<typeof firestoreAddressSchema>;
