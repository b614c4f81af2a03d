import { compact } from 'es-toolkit';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'react-native-iap';
import { APPLICATION_ID, findTier, PRODUCT_IDS, TIERS, type Tier } from '../../domain/billing';
import type { Receipt } from '../../domain/callables/billingContracts';
import type { Plan } from '../../domain/schemas/user';
import { createPlayRequest, readTierOffer, type TierOffer } from './storeProducts';

export interface StorePurchase {
  id: string;
  receipt: Receipt;
  /** Tells the store that the plan was delivered. Google Play refunds after three days without. */
  finishPurchase(): Promise<void>;
}

/** `pending` waits for a parent's approval or for a slow payment method. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' | 'failed' };

/** The store account of this device. What a user may do is decided by the server alone. */
export interface BillingService {
  getTiers(): Promise<TierOffer[]>;
  /** Shows the store's dialog. It replaces the store account's subscription, if there is one. */
  purchase(tier: Tier): Promise<PurchaseResult>;
  /** May ask for the store's password. Resolves to null if the user cancels. */
  restore(): Promise<StorePurchase[] | null>;
  currentPlan(): Promise<Plan>;
  /** Never shows a dialog. Includes purchases that are not finished. */
  getActivePurchases(): Promise<StorePurchase[]>;
  /** Reports purchases that no call of `purchase` is waiting for, such as an approved one. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

/** Any other code is a fault of the app or of its store listing, and rejects. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, 'cancelled' | 'pending' | 'failed'>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.BillingUnavailable]: 'failed',
  [ErrorCode.IapNotAvailable]: 'failed',
  [ErrorCode.NetworkError]: 'failed',
  [ErrorCode.ServiceError]: 'failed',
  [ErrorCode.ServiceTimeout]: 'failed',
};

/** Null until the purchase is paid for. */
function readStorePurchase(purchase: Purchase): StorePurchase | null {
  const { id, store, purchaseState, purchaseToken: token } = purchase;
  if (purchaseState !== 'purchased' || !token) return null;
  return {
    id,
    receipt: { store: store === 'apple' ? 'appStore' : 'googlePlay', token },
    finishPurchase: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

/** Called before every request, because Google Play can drop the connection at any time. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function loadProducts(tiers: Tier[]): Promise<ProductSubscription[]> {
  await connectToStore();
  const skus = tiers.map(tier => PRODUCT_IDS[tier]);
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter(product => product.type === 'subs');
}

async function loadPaidPurchases(): Promise<Purchase[]> {
  await connectToStore();
  return (await getAvailablePurchases()).filter(purchase => purchase.purchaseState === 'purchased');
}

async function getActivePurchases(): Promise<StorePurchase[]> {
  return compact((await loadPaidPurchases()).map(readStorePurchase));
}

export function createBillingService(): BillingService {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  // The library reports the result of `requestPurchase` through its two events.
  let openRequest: { resolve(result: PurchaseResult): void; reject(error: Error): void } | null =
    null;

  function takeOpenRequest() {
    const request = openRequest;
    openRequest = null;
    return request;
  }

  purchaseUpdatedListener(
    update => {
      const purchase = readStorePurchase(update);
      const request = takeOpenRequest();
      if (request)
        request.resolve(purchase ? { status: 'purchased', purchase } : { status: 'pending' });
      else if (purchase) listeners.forEach(listener => listener(purchase));
    },
    // The App Store answers a downgrade with the current transaction, which was reported before.
    { dedupeTransactionIOS: false },
  );

  purchaseErrorListener(({ code, message }) => {
    const status = STATUS_BY_ERROR_CODE[code];
    if (status) takeOpenRequest()?.resolve({ status });
    else takeOpenRequest()?.reject(new Error(`purchase failed: code=${code}, ${message}`));
  });

  return {
    async getTiers() {
      const offers = compact((await loadProducts(TIERS)).map(readTierOffer));
      if (offers.length === 0) throw new Error('the store has no offer for any of PRODUCT_IDS');
      return TIERS.flatMap(tier => offers.filter(offer => offer.tier === tier));
    },
    async purchase(tier) {
      const [product] = await loadProducts([tier]);
      if (!product) throw new Error(`the store has no product for tier=${tier}`);
      const [currentPurchase] = await loadPaidPurchases();
      const request =
        product.platform === 'ios'
          ? { apple: { sku: product.id } }
          : { google: createPlayRequest(product, currentPurchase) };
      return new Promise((resolve, reject) => {
        openRequest = { resolve, reject };
        requestPurchase({ type: 'subs', request }).catch(error => takeOpenRequest()?.reject(error));
      });
    },
    async restore() {
      await connectToStore();
      try {
        await restorePurchases();
      } catch (error) {
        if (isUserCancelledError(error)) return null;
        throw error;
      }
      return getActivePurchases();
    },
    async currentPlan() {
      const [purchase] = await loadPaidPurchases();
      return findTier(purchase?.productId) ?? 'none';
    },
    getActivePurchases,
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionSettings() {
      const [purchase] = await loadPaidPurchases();
      await deepLinkToSubscriptions({
        packageNameAndroid: APPLICATION_ID,
        skuAndroid: purchase?.productId,
      });
    },
  };
}
