import { z } from 'zod';
import { idSchema } from '../schemas/primitives';

/** The name and payload schemas of a callable function, shared by the app and the server. */
export interface CallableContract<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  input: Input;
  output: Output;
}

export const auctionPayloadSchema = z.object({ auctionId: idSchema });
