import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { maxBy, once } from 'es-toolkit';
import { z } from 'zod';
import { APPLICATION_ID, findTier } from '../../../domain/billing';
import type { VerifiedSubscription } from './purchaseVerifier';

type PlayClient = androidpublisher_v3.Androidpublisher;
type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

/** A cancelled subscription is paid for until its expiry time. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

/** The answers for a token that is malformed, unknown, or expired for more than 60 days. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

/** Signs in as the function's own service account. */
export const getPlayClient = once(() =>
  androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
  }),
);

function getExpiryTime({ expiryTime }: LineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

function getStatus({ subscriptionState, canceledStateContext, lineItems = [] }: PlayPurchase) {
  const isReplaced = canceledStateContext?.replacementCancellation !== undefined;
  if (isReplaced || !PAID_STATES.includes(subscriptionState ?? '')) return 'inactive';
  return lineItems.some(item => item.autoRenewingPlan?.autoRenewEnabled) ? 'renewing' : 'ending';
}

async function fetchPlayPurchase(token: string, client: PlayClient): Promise<PlayPurchase | null> {
  try {
    return (await client.purchases.subscriptionsv2.get({ packageName: APPLICATION_ID, token }))
      .data;
  } catch (error) {
    if (invalidTokenErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

export async function fetchGooglePlaySubscription(
  token: string,
  client: PlayClient,
): Promise<VerifiedSubscription | null> {
  const purchase = await fetchPlayPurchase(token, client);
  // A purchase has no start time until its first payment is complete.
  if (!purchase?.startTime) return null;
  // A deferred downgrade lists both tiers, and the lower one has no expiry time until it starts.
  const currentItem = maxBy(purchase.lineItems ?? [], getExpiryTime);
  const tier = findTier(currentItem?.productId);
  if (!currentItem || !tier) return null;
  return {
    store: 'googlePlay',
    subscriptionId: token,
    replacedSubscriptionId: purchase.linkedPurchaseToken ?? null,
    tier,
    status: getStatus(purchase),
    expiresAt: getExpiryTime(currentItem),
  };
}
