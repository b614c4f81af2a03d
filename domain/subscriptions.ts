import { orderBy } from 'es-toolkit';
import { z } from 'zod';
import { getPlanRank, tierSchema } from './billing';
import { timestampSchema } from './schemas/primitives';
import { storeSchema, type User } from './schemas/user';

const HOUR_MS = 60 * 60_000;
/** Covers the time from the end of a period until the server has seen its renewal. */
const RENEWAL_GRACE_MS = 2 * HOUR_MS;
/** The longest that a refund goes unnoticed. */
const CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** Both stores retry a failed payment for up to 60 days. */
const BILLING_RETRY_MS = 60 * 24 * HOUR_MS;

export const subscriptionSchema = z.object({
  store: storeSchema,
  tier: tierSchema,
  /** `ending` is paid for but will not renew. `inactive` is expired, refunded, paused or unpaid. */
  status: z.enum(['renewing', 'ending', 'inactive']),
  expiresAt: timestampSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

function getEntitlementEnd({ status, expiresAt }: Subscription): number {
  if (status === 'inactive') return 0;
  return status === 'renewing' ? expiresAt + RENEWAL_GRACE_MS : expiresAt;
}

/** The plan fields of a user who owns `subscriptions`: the highest tier that is paid for. */
export function getEntitlement(
  subscriptions: Subscription[],
  now: number,
): Pick<User, 'plan' | 'planExpiresAt' | 'planStore'> {
  const [best] = orderBy(
    subscriptions.filter(subscription => getEntitlementEnd(subscription) > now),
    [({ tier }) => getPlanRank(tier), getEntitlementEnd],
    ['desc', 'desc'],
  );
  if (!best) return { plan: 'none', planExpiresAt: null, planStore: null };
  return { plan: best.tier, planExpiresAt: getEntitlementEnd(best), planStore: best.store };
}

/** When to ask the store about the subscription again, or null once it cannot come back. */
export function getNextCheckTime(subscription: Subscription, now: number): number | null {
  const { expiresAt } = subscription;
  if (getEntitlementEnd(subscription) > now) return Math.min(expiresAt, now + CHECK_INTERVAL_MS);
  return now < expiresAt + BILLING_RETRY_MS ? now + CHECK_INTERVAL_MS : null;
}
