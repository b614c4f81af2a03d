import { range } from 'es-toolkit';
import { startEmulators } from '../../dev/emulators/startEmulators';

/**
 * Starts emulators for each worker. Workers cannot share them, because the Firestore emulator fails
 * a commit if any client closes its listeners at the same moment.
 */
export default async function setUpEmulators({ maxWorkers }) {
  globalThis.workerEmulators = await Promise.all(range(maxWorkers).map(() => startEmulators()));
  const addresses = globalThis.workerEmulators.map(({ address }) => address);
  process.env.WORKER_EMULATOR_ADDRESSES = JSON.stringify(addresses);
}
