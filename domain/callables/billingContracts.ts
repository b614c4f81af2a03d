import { z } from 'zod';
import { planSchema, storeSchema } from '../schemas/user';

/** An App Store transaction carries its certificate chain, about 6,000 characters in all. */
const MAX_TOKEN_LENGTH = 20_000;

/** `token` is the App Store's signed transaction or Google Play's purchase token. */
const receiptSchema = z.object({
  store: storeSchema,
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const verifyPurchaseContract = {
  name: 'verifyPurchase',
  input: receiptSchema,
  output: z.object({ plan: planSchema }),
};
