import { defineInt } from 'firebase-functions/params';
import { storePurchaseVerifier } from './billing/storePurchaseVerifier';
import { readDeployedCastSettings } from './cast/castSettings';
import { createFunctions } from './createFunctions';

module.exports = createFunctions({
  bidPathMinInstances: defineInt('BID_PATH_MIN_INSTANCES', {
    default: 1,
    description: 'Warm instances of onBidCreated and of submitOps, which are billed while idle',
  }),
  purchaseVerifier: storePurchaseVerifier,
  readCastSettings: readDeployedCastSettings,
});
