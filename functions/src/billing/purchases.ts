import { createHash } from 'node:crypto';
import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../domain/schemas/primitives';
import type { Plan } from '../../../domain/schemas/user';
import {
  getEntitlement,
  getNextCheckTime,
  subscriptionSchema,
  type Subscription,
} from '../../../domain/subscriptions';
import { RefusalError } from '../callable';
import { firestore, getUserReference, parseDocuments } from '../database';
import type { VerifiedSubscription } from './purchaseVerifier';

/** Binds a store subscription to the first account that presented it. */
const purchaseSchema = subscriptionSchema.extend({
  id: idSchema,
  userId: idSchema,
  token: z.string(),
  nextCheckAt: timestampSchema.nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

const purchases = firestore.collection('purchases');

/** A Google Play token has no documented maximum length, and a document id has one. */
function getPurchaseReference(subscriptionId: string) {
  return purchases.doc(createHash('sha256').update(subscriptionId).digest('hex'));
}

function queryUserPurchases(userId: string) {
  return purchases.where('userId', '==', userId);
}

/** Writes `changedPurchases`, and the plan that follows from them and the user's other purchases. */
async function savePurchases(
  transaction: Transaction,
  userId: string,
  changedPurchases: Omit<Purchase, 'nextCheckAt'>[],
  now: number,
): Promise<Plan> {
  // The user's document is the lock. Inside the transaction, the query would block other users.
  await transaction.get(getUserReference(userId));
  const { docs } = await queryUserPurchases(userId).get();
  const otherPurchases = parseDocuments(purchaseSchema, docs).filter(
    ({ id }) => !changedPurchases.some(purchase => purchase.id === id),
  );
  for (const purchase of changedPurchases) {
    const nextCheckAt = getNextCheckTime(purchase, now);
    transaction.set(purchases.doc(purchase.id), purchaseSchema.parse({ ...purchase, nextCheckAt }));
  }
  const entitlement = getEntitlement([...changedPurchases, ...otherPurchases], now);
  transaction.set(getUserReference(userId), entitlement, { merge: true });
  return entitlement.plan;
}

/** Binds the subscription to `userId`, unless another account has it. Returns the user's plan. */
export function claimPurchase(
  userId: string,
  subscription: VerifiedSubscription & { token: string },
  now: number,
): Promise<Plan> {
  const { subscriptionId, replacedSubscriptionId } = subscription;
  const { id } = getPurchaseReference(subscriptionId);
  const references = compact([subscriptionId, replacedSubscriptionId]).map(getPurchaseReference);

  return firestore.runTransaction(async transaction => {
    const knownPurchases = parseDocuments(purchaseSchema, await transaction.getAll(...references));
    if (knownPurchases.some(purchase => purchase.userId !== userId)) {
      throw new RefusalError('purchase owned by another user', `purchaseId=${id}`);
    }
    const replacedPurchases = knownPurchases
      .filter(purchase => purchase.id !== id)
      .map((purchase): Purchase => ({ ...purchase, status: 'inactive' }));
    const changedPurchases = [{ ...subscription, id, userId }, ...replacedPurchases];
    return savePurchases(transaction, userId, changedPurchases, now);
  });
}

/** Does nothing for a purchase that was released in the meantime, whose user no longer exists. */
export function updatePurchase(
  purchaseId: string,
  changes: Partial<Subscription>,
  now: number,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(purchases.doc(purchaseId));
    const [purchase] = parseDocuments(purchaseSchema, [snapshot]);
    if (!purchase) return;
    await savePurchases(transaction, purchase.userId, [{ ...purchase, ...changes }], now);
  });
}

/** Keeps the purchase due, but after every purchase that was due before `now`. */
export function postponePurchaseCheck(purchaseId: string, now: number): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(purchases.doc(purchaseId));
    if (snapshot.exists) transaction.update(snapshot.ref, { nextCheckAt: now });
  });
}

/** The purchases whose check is the most overdue. */
export async function loadDuePurchases(now: number, maxCount: number): Promise<Purchase[]> {
  const query = purchases.where('nextCheckAt', '<=', now).orderBy('nextCheckAt').limit(maxCount);
  return parseDocuments(purchaseSchema, (await query.get()).docs);
}

/** Unbinds a deleted user's subscriptions, so that a new account can restore them. */
export async function releasePurchases(userId: string): Promise<void> {
  const { docs } = await queryUserPurchases(userId).get();
  await Promise.all(docs.map(snapshot => snapshot.ref.delete()));
}
