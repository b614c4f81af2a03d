import { z } from 'zod';
import { castTokenSchema } from '../schemas/castView';
import { auctionPayloadSchema } from './contract';

const castAddressSchema = z.object({ baseUrl: z.string(), token: castTokenSchema });
type CastAddress = z.infer<typeof castAddressSchema>;

/** Returns the auction's cast address, and creates it on the first call. */
export const issueCastUrlContract = {
  name: 'issueCastUrl',
  input: auctionPayloadSchema,
  output: castAddressSchema,
};

export const replaceCastUrlContract = { ...issueCastUrlContract, name: 'replaceCastUrl' };

export function formatCastUrl({ baseUrl, token }: CastAddress): string {
  return `${baseUrl}/${token}`;
}
