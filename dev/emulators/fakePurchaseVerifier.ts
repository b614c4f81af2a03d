import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { tierSchema } from '../../domain/billing';
import type { PurchaseVerifier } from '../../functions/src/billing/purchaseVerifier';

const PERIOD_MS = 30 * 24 * 60 * 60_000;

const claimsSchema = z.object({ subscriptionId: z.string(), tier: tierSchema });

/** Accepts the receipts of FakeBillingService, each as a subscription that has just renewed. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  secrets: [],
  async fetchSubscription({ store, token }) {
    const [, claims] = attempt(() => claimsSchema.parse(JSON.parse(token)));
    if (!claims) return null;
    const expiresAt = Date.now() + PERIOD_MS;
    return { ...claims, store, replacedSubscriptionId: null, status: 'renewing', expiresAt };
  },
};
