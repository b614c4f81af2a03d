import pTimeout from 'p-timeout';
import { isDowngrade, type Tier } from '../../../domain/billing';
import { verifyPurchaseContract } from '../../../domain/callables/billingContracts';
import type { Plan } from '../../../domain/schemas/user';
import type { StorePurchase } from '../../services/billingService';
import type { StoreContext } from '../types';
import { defineRequest, handleRequestError, invokeCallable } from './requests';
import { rootApi } from './rootApi';

const CATALOG_TIMEOUT_MS = 12_000;

export type BillingOutcome =
  | 'activated'
  | 'cancelled'
  | 'failed'
  | 'pending'
  /** A lower tier, which starts when the current period ends. */
  | 'scheduled'
  /** Paid for, but the server has not granted the tier yet. */
  | 'unconfirmed'
  | 'nothingToRestore'
  | 'alreadyRestored';

/** A purchase that the server has not verified stays unfinished, so the store keeps reporting it. */
export async function confirmPurchase(
  context: StoreContext,
  purchase: StorePurchase,
): Promise<Plan> {
  const { plan } = await invokeCallable(context, verifyPurchaseContract, purchase.receipt);
  await purchase.finishPurchase();
  return plan;
}

/** Resolves to the user's resulting plan, or to 'none' for an empty list. */
async function confirmPurchases(context: StoreContext, purchases: StorePurchase[]): Promise<Plan> {
  let plan: Plan = 'none';
  for (const purchase of purchases) plan = await confirmPurchase(context, purchase);
  return plan;
}

async function getCatalog(_argument: void, { services: { billing } }: StoreContext) {
  const [offers, storePlan] = await pTimeout(
    Promise.all([billing.getTiers(), billing.currentPlan()]),
    { milliseconds: CATALOG_TIMEOUT_MS },
  );
  return { offers, storePlan };
}

async function purchaseTier(tier: Tier, context: StoreContext): Promise<BillingOutcome> {
  const { billing } = context.services;
  // Prevents a charge for a tier that is paid for already, or for another user's subscription.
  const paidPlan = await confirmPurchases(context, await billing.getActivePurchases());
  if (paidPlan === tier) return 'activated';

  const result = await billing.purchase(tier);
  if (result.status !== 'purchased') return result.status;
  try {
    const plan = await confirmPurchase(context, result.purchase);
    if (plan === tier) return 'activated';
    return isDowngrade(plan, tier) ? 'scheduled' : 'unconfirmed';
  } catch (error) {
    handleRequestError(context, error, 'confirmPurchase');
    return 'unconfirmed';
  }
}

async function restorePurchases(_argument: void, context: StoreContext): Promise<BillingOutcome> {
  const previousPlan = context.getState().session.profile?.plan;
  const purchases = await context.services.billing.restore();
  if (!purchases) return 'cancelled';
  const plan = await confirmPurchases(context, purchases);
  if (plan === 'none') return 'nothingToRestore';
  return plan === previousPlan ? 'alreadyRestored' : 'activated';
}

async function openSubscriptionSettings(_argument: void, { services }: StoreContext) {
  await services.billing.openSubscriptionSettings();
  return null;
}

export const billingApi = rootApi.injectEndpoints({
  endpoints: build => ({
    getCatalog: build.query(defineRequest(getCatalog)),
    purchaseTier: build.mutation(defineRequest(purchaseTier)),
    restorePurchases: build.mutation(defineRequest(restorePurchases)),
    openSubscriptionSettings: build.mutation(defineRequest(openSubscriptionSettings)),
  }),
});

export const {
  useGetCatalogQuery,
  usePurchaseTierMutation,
  useRestorePurchasesMutation,
  useOpenSubscriptionSettingsMutation,
} = billingApi;
