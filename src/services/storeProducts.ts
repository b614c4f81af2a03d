import type {
  ProductSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  Purchase,
  RequestSubscriptionAndroidProps,
} from 'react-native-iap';
import { findTier, isDowngrade, type Tier } from '../../domain/billing';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

interface RecurringPrice {
  /** Formatted by the store, in the currency of the store account. */
  price: string;
  period: BillingPeriod;
}

export interface TierOffer extends RecurringPrice {
  tier: Tier;
}

const UNITS_BY_ISO_DESIGNATOR: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** A promotional offer has further pricing phases before that of the base plan. */
function findBasePlan({ subscriptionOffers }: ProductSubscriptionAndroid) {
  return subscriptionOffers.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function readPlayPrice(product: ProductSubscriptionAndroid): RecurringPrice | null {
  const phase = findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase) return null;
  // An ISO 8601 duration with one unit, such as P3M.
  const unit = UNITS_BY_ISO_DESIGNATOR[phase.billingPeriod.slice(-1)];
  const count = Number(phase.billingPeriod.slice(1, -1));
  return unit ? { price: phase.formattedPrice, period: { unit, count } } : null;
}

function readAppStorePrice(product: ProductSubscriptionIOS): RecurringPrice | null {
  const { subscriptionPeriodUnitIOS: unit, subscriptionPeriodNumberIOS: count } = product;
  if (!unit || unit === 'empty') return null;
  return { price: product.displayPrice, period: { unit, count: Number(count) } };
}

/** Null for a product that is not on sale to this store account. */
export function readTierOffer(product: ProductSubscription): TierOffer | null {
  const tier = findTier(product.id);
  const price = product.platform === 'ios' ? readAppStorePrice(product) : readPlayPrice(product);
  return tier && price ? { tier, ...price } : null;
}

/** Google Play bills both subscriptions unless the request names the one that it replaces. */
export function createPlayRequest(
  product: ProductSubscriptionAndroid,
  currentPurchase: Purchase | undefined,
): RequestSubscriptionAndroidProps {
  const sku = product.id;
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`productId=${sku} has no base plan`);
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
  if (!currentPurchase) return request;

  const { productId: oldProductId, purchaseToken } = currentPurchase;
  const isDeferred = isDowngrade(findTier(oldProductId) ?? 'none', findTier(sku) ?? 'none');
  return {
    ...request,
    purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId,
      replacementMode: isDeferred ? 'deferred' : 'charge-prorated-price',
    },
  };
}
