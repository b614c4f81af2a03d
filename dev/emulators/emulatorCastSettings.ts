import type { CastSettingsReader } from '../../functions/src/cast/castSettings';
import { getEmulatorAddress, PROJECT_ID } from './emulatorAddress';

export const readEmulatorCastSettings: CastSettingsReader = () => {
  const { host, ports } = getEmulatorAddress();
  return {
    baseUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/cast`,
    firestoreAddress: { projectId: PROJECT_ID, origin: `http://${host}:${ports.firestore}` },
    // The browser preview's stand-in for the web view is an iframe.
    frameAncestors: `http://${host}:* http://localhost:*`,
  };
};
