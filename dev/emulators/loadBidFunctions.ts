import { getEmulatorAddress, PROJECT_ID } from './emulatorAddress';

type BidFunctions = typeof import('../../functions/src/live/resolvePendingBids');

/** Loads the bid trigger into this process, connected to the Firestore emulator. */
export function loadBidFunctions(): BidFunctions {
  const { host, ports } = getEmulatorAddress();
  // The Admin SDK reads these when the module initialises it, so the import cannot be static.
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  return require('../../functions/src/live/resolvePendingBids');
}
