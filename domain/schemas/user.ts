import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const planSchema = z.enum(['none', 'basic', 'pro', 'premium']);
export type Plan = z.infer<typeof planSchema>;

export const storeSchema = z.enum(['appStore', 'googlePlay']);

const signInProviderSchema = z.enum(['google', 'apple']);
export type SignInProvider = z.infer<typeof signInProviderSchema>;

/** The fields that the user changes directly, with or without a connection. */
export const preferencesSchema = z.object({
  notifyStart: z.boolean(),
  notifyKeyBids: z.boolean(),
  notifyFinal: z.boolean(),
  recentSearches: z.array(z.string()),
  /** The name of each host whose auctions Search omits, by user id. */
  hiddenHosts: z.record(z.string(), z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  notifyStart: true,
  notifyKeyBids: true,
  notifyFinal: true,
  recentSearches: [],
  hiddenHosts: {},
};

const { notifyStart, notifyKeyBids, notifyFinal, recentSearches, hiddenHosts } =
  preferencesSchema.shape;

/** Every field has a default, because the user and the server each write only their own fields. */
export const userSchema = z.object({
  id: idSchema,
  displayName: z.string().default('Guest'),
  provider: signInProviderSchema.nullable().default(null),
  plan: planSchema.default('none'),
  planExpiresAt: timestampSchema.nullable().default(null),
  /** The store that bills the plan. */
  planStore: storeSchema.nullable().default(null),
  pushToken: z.string().nullable().default(null),
  notifyStart: notifyStart.default(DEFAULT_PREFERENCES.notifyStart),
  notifyKeyBids: notifyKeyBids.default(DEFAULT_PREFERENCES.notifyKeyBids),
  notifyFinal: notifyFinal.default(DEFAULT_PREFERENCES.notifyFinal),
  recentSearches: recentSearches.default(DEFAULT_PREFERENCES.recentSearches),
  hiddenHosts: hiddenHosts.default(DEFAULT_PREFERENCES.hiddenHosts),
});
export type User = z.infer<typeof userSchema>;
