import { useEffect, useState } from 'react';
import type { Tier } from '../../../domain/billing';
import type { RefusalReason } from '../../../domain/refusals';
import {
  usePurchaseTierMutation,
  useRestorePurchasesMutation,
  type BillingOutcome,
} from '../../store/api/billingApi';
import { getFailureReason } from '../../store/api/requests';

/** The request goes on after this, because the user may still be in the store's dialog. */
const ANSWER_TIMEOUT_MS = 30_000;

export type BillingStatus = BillingOutcome | 'unanswered';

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
  const [unansweredRequestId, setUnansweredRequestId] = useState<string>();

  const action = restore.isUninitialized ? 'purchase' : 'restore';
  const { requestId, isLoading, data: outcome, error } = action === 'purchase' ? purchase : restore;
  const isWaiting = isLoading || outcome === 'activated';
  const isUnanswered = isWaiting && requestId === unansweredRequestId;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setUnansweredRequestId(requestId), ANSWER_TIMEOUT_MS);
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
    pendingAction: isWaiting && !isUnanswered ? action : null,
    status: isUnanswered ? 'unanswered' : outcome,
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
