import { z } from 'zod';
import { MAX_INCREMENT_TIER_COUNT, MAX_TIMER_SEC, MIN_TIMER_SEC } from '../limits';
import { topBidSchema } from './bid';
import { auctionFormatSchema, lotSchema } from './lot';
import {
  amountSchema,
  countSchema,
  idSchema,
  maxSquadSchema,
  minSquadSchema,
  nameSchema,
  positiveAmountSchema,
  timestampSchema,
} from './primitives';

export const AUCTION_FORMAT_VERSION = 1;

export const amountUnitSchema = z.enum(['points', 'INR', 'USD', 'EUR', 'GBP']);
export type AmountUnit = z.infer<typeof amountUnitSchema>;

/** From a top bid of `fromAmount` upwards, the next bid is `increment` higher. */
const incrementTierSchema = z.object({
  fromAmount: positiveAmountSchema,
  increment: positiveAmountSchema,
});

export const auctionSettingsSchema = z.object({
  name: nameSchema,
  sport: nameSchema,
  format: auctionFormatSchema,
  visibility: z.enum(['private', 'listed']),
  scheduledAt: timestampSchema.nullable(),
  defaultBudget: positiveAmountSchema,
  defaultMaxSquad: maxSquadSchema,
  defaultMinSquad: minSquadSchema.nullable(),
  increment: positiveAmountSchema,
  incrementTiers: z
    .array(incrementTierSchema)
    .max(MAX_INCREMENT_TIER_COUNT, `The limit is ${MAX_INCREMENT_TIER_COUNT} steps`),
  timerSec: z
    .int('Enter whole seconds')
    .min(MIN_TIMER_SEC, `Use at least ${MIN_TIMER_SEC} seconds`)
    .max(MAX_TIMER_SEC, 'The limit is 3,600 seconds'),
  unit: amountUnitSchema,
  isManualClose: z.boolean(),
  isAutoOpenEnabled: z.boolean(),
});
export type AuctionSettings = z.infer<typeof auctionSettingsSchema>;

export const auctionSchema = auctionSettingsSchema.extend({
  formatVersion: z.literal(AUCTION_FORMAT_VERSION),
  id: idSchema,
  hostId: idSchema,
  hostName: z.string(),
  status: z.enum(['draft', 'scheduled', 'live', 'paused', 'completed', 'cancelled']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  isDeleting: z.boolean(),

  /** The open lot, or null between lots. */
  currentLotId: idSchema.nullable(),
  /** A copy of the lot opened last, so that bidding and its result need no lot listener. */
  latestLot: lotSchema.nullable(),
  topBid: topBidSchema.nullable(),
  skippedTeamIds: z.array(idSchema),
  lotEndsAt: timestampSchema.nullable(),
  pausedRemainingMs: countSchema.nullable(),
  /** The host device that opened `latestLot`. Only that device closes it automatically. */
  openedByDeviceId: idSchema.nullable(),

  teamCount: countSchema,
  claimedTeamCount: countSchema,
  lotCounts: z.record(lotSchema.shape.status, countSchema),
  /** 0 when no lot is pending. */
  minPendingBasePrice: amountSchema,
  maxLotOrder: z.int(),

  /** Incremented by every commit. */
  revision: countSchema,
  /** The sequence number of the last processed op, by queue id. */
  queueSequences: z.record(idSchema, countSchema),
});
export type Auction = z.infer<typeof auctionSchema>;
export type AuctionStatus = Auction['status'];
