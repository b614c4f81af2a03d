import { z } from 'zod';
import { auctionSettingsSchema } from '../schemas/auction';
import { opBatchSchema } from '../schemas/op';
import { idSchema, nameSchema, timestampSchema } from '../schemas/primitives';
import { auctionPayloadSchema } from './contract';

/** The client chooses `auctionId`, so a repeated request creates no second auction. */
export const createAuctionContract = {
  name: 'createAuction',
  input: auctionPayloadSchema.extend({ settings: auctionSettingsSchema }),
  output: auctionPayloadSchema,
};

export const duplicateAuctionContract = {
  name: 'duplicateAuction',
  input: auctionPayloadSchema.extend({ sourceAuctionId: idSchema, name: nameSchema }),
  output: auctionPayloadSchema,
};

export const deleteAuctionContract = {
  name: 'deleteAuction',
  input: auctionPayloadSchema,
  output: z.null(),
};

export const replaceJoinCodeContract = {
  name: 'replaceJoinCode',
  input: auctionPayloadSchema,
  output: z.null(),
};

export const submitOpsContract = {
  name: 'submitOps',
  input: opBatchSchema.extend(auctionPayloadSchema.shape),
  output: z.null(),
};

/** Decides bids that their trigger has left pending. */
export const resolveStaleBidsContract = {
  name: 'resolveStaleBids',
  input: auctionPayloadSchema,
  output: z.null(),
};

export const getServerTimeContract = {
  name: 'getServerTime',
  input: z.null(),
  output: z.object({ serverTime: timestampSchema }),
};
