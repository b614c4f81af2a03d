import { createFunctions } from '../../functions/src/createFunctions';
import { runCastExpiry } from './castExpiryFunction';
import { readEmulatorCastSettings } from './emulatorCastSettings';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { seedAuction } from './seedFunction';
import { runStartNotices } from './startNoticesFunction';

module.exports = {
  runStartNotices,
  ...createFunctions({
    purchaseVerifier: fakePurchaseVerifier,
    readCastSettings: readEmulatorCastSettings,
  }),
  runCastExpiry,
  seedAuction,
};
