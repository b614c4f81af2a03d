import { z } from 'zod';
import { imageOwnerSchema } from '../schemas/image';
import { idSchema } from '../schemas/primitives';
import { auctionPayloadSchema } from './contract';

/** Stores a file given in base64. An `updateLot` or `updateTeam` op then attaches the image. */
export const uploadImageContract = {
  name: 'uploadImage',
  input: auctionPayloadSchema.extend({ owner: imageOwnerSchema, data: z.string() }),
  output: z.object({ imageId: idSchema }),
};
