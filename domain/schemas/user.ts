import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const planSchema = z.enum(['none', 'basic', 'pro', 'premium']);
export type Plan = z.infer<typeof planSchema>;

const signInProviderSchema = z.enum(['google', 'apple']);
export type SignInProvider = z.infer<typeof signInProviderSchema>;

/** Every field has a default, because the user and the server each write only their own fields. */
export const userSchema = z.object({
  id: idSchema,
  displayName: z.string().default('Guest'),
  provider: signInProviderSchema.nullable().default(null),
  plan: planSchema.default('none'),
  planExpiresAt: timestampSchema.nullable().default(null),
  pushToken: z.string().nullable().default(null),
  notifyStart: z.boolean().default(true),
  notifyKeyBids: z.boolean().default(true),
  notifyFinal: z.boolean().default(true),
  recentSearches: z.array(z.string()).default([]),
});
export type User = z.infer<typeof userSchema>;
