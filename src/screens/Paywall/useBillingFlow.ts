import { useEffect, useState } from 'react';
import type { Tier } from '../../../domain/billing';
import type { RefusalReason } from '../../../domain/refusals';
import {
  usePurchaseTierMutation,
  useRestorePurchasesMutation,
  type BillingOutcome,
} from '../../store/api/billingApi';
import { getFailureReason } from '../../store/api/requests';

/** The request is not aborted at this timeout, because the user may still be in the store's dialog. */
const RESPONSE_TIMEOUT_MS = 30_000;

export type BillingStatus = BillingOutcome | 'timedOut';

export interface BillingFlow {
  /** The action that waits for the store, the server or the new plan in the profile. */
  pendingAction: 'purchase' | 'restore' | null;
  status: BillingStatus | undefined;
  failureReason: RefusalReason | undefined;
  purchaseTier(tier: Tier): void;
  restorePurchases(): void;
  retryAction(): void;
  clearStatus(): void;
}

/** The state of the latest purchase or restore. */
export function useBillingFlow(): BillingFlow {
  const [sendPurchase, purchase] = usePurchaseTierMutation();
  const [sendRestore, restore] = useRestorePurchasesMutation();
  const [timedOutRequestId, setTimedOutRequestId] = useState<string>();

  const action = restore.isUninitialized ? 'purchase' : 'restore';
  const { requestId, isLoading, data: outcome, error } = action === 'purchase' ? purchase : restore;
  const isWaiting = isLoading || outcome === 'activated';
  const hasTimedOut = isWaiting && requestId === timedOutRequestId;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setTimedOutRequestId(requestId), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, requestId]);

  function purchaseTier(tier: Tier) {
    restore.reset();
    sendPurchase(tier);
  }

  function restorePurchases() {
    purchase.reset();
    sendRestore();
  }

  return {
    pendingAction: isWaiting && !hasTimedOut ? action : null,
    status: hasTimedOut ? 'timedOut' : outcome,
    failureReason: error && getFailureReason(error),
    purchaseTier,
    restorePurchases,
    retryAction: () =>
      purchase.originalArgs ? purchaseTier(purchase.originalArgs) : restorePurchases(),
    clearStatus() {
      purchase.reset();
      restore.reset();
    },
  };
}
