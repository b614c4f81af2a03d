import { verifyPurchaseContract } from '../../../domain/callables/billingContracts';
import { defineCallable, RefusalError } from '../callable';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { claimPurchase } from './purchases';
import type { PurchaseVerifier } from './purchaseVerifier';

/** All users share the quotas of the stores' APIs. */
const VERIFICATION_LIMIT: RateLimit = {
  name: 'purchaseVerification',
  maxRequestCount: 30,
  windowMs: 10 * 60_000,
};

export function defineVerifyPurchase(verifier: PurchaseVerifier) {
  return defineCallable(
    verifyPurchaseContract,
    async (receipt, userId) => {
      await consumeRateLimit(userId, VERIFICATION_LIMIT);
      const subscription = await verifier.fetchSubscription(receipt);
      if (!subscription) throw new RefusalError('purchase invalid', `store=${receipt.store}`);
      return { plan: await claimPurchase(userId, { ...receipt, ...subscription }, Date.now()) };
    },
    { secrets: verifier.secrets },
  );
}
