import { randomUUID } from 'node:crypto';
import { getEmulatorAddress } from '../../dev/emulators/emulatorAddress';

// Lets a test file run the functions in its own process, on an emulator project of its own. The
// Admin SDK reads these variables when it is initialised, so this import precedes functions/src.
const { host, ports } = getEmulatorAddress();
Object.assign(process.env, {
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  GCLOUD_PROJECT: `demo-admin-${randomUUID().slice(0, 8)}`,
  METADATA_SERVER_DETECTION: 'none',
});
