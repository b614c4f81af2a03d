import { chunk } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  loadDuePurchases,
  postponePurchaseCheck,
  updatePurchase,
  type Purchase,
} from './purchases';
import type { PurchaseVerifier } from './purchaseVerifier';

const MAX_PURCHASES_PER_RUN = 2000;
const CONCURRENT_REQUEST_COUNT = 10;

/** Brings renewals, changes of tier, refunds and expiries from the stores to the users' plans. */
export async function refreshDuePurchases(verifier: PurchaseVerifier, now: number): Promise<void> {
  async function refreshPurchase({ id, store, token }: Purchase) {
    try {
      const subscription = await verifier.fetchSubscription({ store, token });
      await updatePurchase(id, subscription ?? { status: 'inactive' }, now);
    } catch (error) {
      logger.error(`refresh failed: purchaseId=${id}, store=${store}, error=${error}`);
      // Purchases that always fail would otherwise be the most overdue, and fill every run.
      await postponePurchaseCheck(id, now);
    }
  }

  const duePurchases = await loadDuePurchases(now, MAX_PURCHASES_PER_RUN);
  for (const batch of chunk(duePurchases, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(batch.map(refreshPurchase));
  }
}

export function defineRefreshPurchases(verifier: PurchaseVerifier) {
  return onSchedule(
    { schedule: 'every 15 minutes', timeoutSeconds: 540, secrets: verifier.secrets },
    () => refreshDuePurchases(verifier, Date.now()),
  );
}
