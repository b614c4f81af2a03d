import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import type { PurchaseVerifier } from './purchaseVerifier';

const appId = defineInt('APP_STORE_APP_ID', { description: 'The numeric Apple ID of the app' });
const issuerId = defineString('APP_STORE_ISSUER_ID', {
  description: 'The issuer ID of the In-App Purchase key',
});
const keyId = defineString('APP_STORE_KEY_ID', {
  description: 'The ID of the In-App Purchase key',
});
const rootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE', {
  description: 'AppleRootCA-G3.cer in Base64',
});
const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');

/** Loads each store's library on first use, to keep it out of every other function's cold start. */
export const storePurchaseVerifier: PurchaseVerifier = {
  secrets: [privateKey],
  async fetchSubscription({ store, token }) {
    if (store === 'googlePlay') {
      const { fetchGooglePlaySubscription, getPlayClient } = await import('./googlePlayVerifier');
      return fetchGooglePlaySubscription(token, getPlayClient());
    }
    const { fetchAppStoreSubscription } = await import('./appStoreVerifier');
    return fetchAppStoreSubscription(token, {
      appId: appId.value(),
      issuerId: issuerId.value(),
      keyId: keyId.value(),
      privateKey: privateKey.value(),
      rootCertificate: Buffer.from(rootCertificate.value(), 'base64'),
    });
  },
};
