import { z } from 'zod';
import { auctionSettingsSchema } from '../schemas/auction';
import { opBatchSchema } from '../schemas/op';
import { idSchema, nameSchema, timestampSchema } from '../schemas/primitives';

const auctionIdSchema = z.object({ auctionId: idSchema });

/** The client chooses `auctionId`, so a repeated request creates no second auction. */
export const createAuctionContract = {
  name: 'createAuction',
  input: auctionIdSchema.extend({ settings: auctionSettingsSchema }),
  output: auctionIdSchema,
};

export const duplicateAuctionContract = {
  name: 'duplicateAuction',
  input: auctionIdSchema.extend({ sourceAuctionId: idSchema, name: nameSchema }),
  output: auctionIdSchema,
};

export const deleteAuctionContract = {
  name: 'deleteAuction',
  input: auctionIdSchema,
  output: z.null(),
};

export const replaceJoinCodeContract = {
  name: 'replaceJoinCode',
  input: auctionIdSchema,
  output: z.null(),
};

export const submitOpsContract = {
  name: 'submitOps',
  input: opBatchSchema.extend(auctionIdSchema.shape),
  output: z.null(),
};

/** Decides bids that their trigger has left pending. */
export const resolveStaleBidsContract = {
  name: 'resolveStaleBids',
  input: auctionIdSchema,
  output: z.null(),
};

export const getServerTimeContract = {
  name: 'getServerTime',
  input: z.null(),
  output: z.object({ serverTime: timestampSchema }),
};
