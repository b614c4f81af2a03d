import { z } from 'zod';
import { castTokenSchema } from '../schemas/castView';
import { idSchema } from '../schemas/primitives';

const castAddressSchema = z.object({ baseUrl: z.string(), token: castTokenSchema });
type CastAddress = z.infer<typeof castAddressSchema>;

/** Returns the auction's cast address, and creates it on the first call. */
export const issueCastUrlContract = {
  name: 'issueCastUrl',
  input: z.object({ auctionId: idSchema }),
  output: castAddressSchema,
};

export const replaceCastUrlContract = { ...issueCastUrlContract, name: 'replaceCastUrl' };

export function formatCastUrl({ baseUrl, token }: CastAddress): string {
  return `${baseUrl}/${token}`;
}
