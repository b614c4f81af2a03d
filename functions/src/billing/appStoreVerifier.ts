import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type JWSRenewalInfoDecodedPayload,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, findTier } from '../../../domain/billing';
import type { VerifiedSubscription } from './purchaseVerifier';

interface AppStoreSettings {
  /** The numeric Apple ID of the app. */
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
}

/**
 * App Review and TestFlight buy in the sandbox with the release build. The library's other two
 * environments skip the signature check, so they must never be listed.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/** Offline, a chain is checked at its signing date, so a stored token outlives its certificate. */
const ENABLE_ONLINE_CHECKS = false;

function getStatus(status: number | undefined, renewal: JWSRenewalInfoDecodedPayload) {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return 'inactive';
  return renewal.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'ending';
}

/** Undefined unless Apple signed `token` for this app and for the decoder's environment. */
async function decodeOriginalId(decoder: SignedDataVerifier, token: string) {
  try {
    return (await decoder.verifyAndDecodeTransaction(token)).originalTransactionId;
  } catch (error) {
    if (error instanceof VerificationException) return undefined;
    throw error;
  }
}

async function fetchLatestState(
  client: AppStoreServerAPIClient,
  decoder: SignedDataVerifier,
  originalId: string,
): Promise<VerifiedSubscription | null> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalId);
  const latest = groups
    .flatMap(group => group.lastTransactions ?? [])
    .find(item => item.originalTransactionId === originalId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

  const transaction = await decoder.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await decoder.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const tier = findTier(transaction.productId);
  if (!tier || !transaction.expiresDate) return null;
  return {
    store: 'appStore',
    subscriptionId: `${transaction.environment}:${originalId}`,
    replacedSubscriptionId: null,
    tier,
    status: getStatus(latest.status, renewal),
    expiresAt: Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0),
  };
}

/** `token` only proves which subscription is meant; its state comes from Apple's server. */
export async function fetchAppStoreSubscription(
  token: string,
  { appId, issuerId, keyId, privateKey, rootCertificate }: AppStoreSettings,
): Promise<VerifiedSubscription | null> {
  for (const environment of ENVIRONMENTS) {
    const decoder = new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      APPLICATION_ID,
      appId,
    );
    const originalId = await decodeOriginalId(decoder, token);
    if (!originalId) continue;
    const client = new AppStoreServerAPIClient(
      privateKey,
      keyId,
      issuerId,
      APPLICATION_ID,
      environment,
    );
    return fetchLatestState(client, decoder, originalId);
  }
  return null;
}
