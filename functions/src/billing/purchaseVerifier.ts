import type { GlobalOptions } from 'firebase-functions/options';
import type { Receipt } from '../../../domain/callables/billingContracts';
import type { Subscription } from '../../../domain/subscriptions';

export interface VerifiedSubscription extends Subscription {
  /** The store's id of the subscription, which its renewals keep. */
  subscriptionId: string;
  /** Google Play issues a new id for a change of tier. */
  replacedSubscriptionId: string | null;
}

export interface PurchaseVerifier {
  /** The secrets to bind to each function that calls `fetchSubscription`. */
  secrets: GlobalOptions['secrets'];
  /**
   * Asks the store for the current state of the receipt's subscription. Resolves to null for a
   * receipt that is not a purchase of one of our tiers, and rejects if the store cannot answer.
   */
  fetchSubscription(receipt: Receipt): Promise<VerifiedSubscription | null>;
}
