import { ADDRESS_VARIABLE } from '../../dev/emulators/emulatorAddress';
import { startEmulators } from '../../dev/emulators/startEmulators';

export default async function setUpEmulators() {
  if (!process.env[ADDRESS_VARIABLE]) globalThis.emulators = await startEmulators();
}
