import { createBillingService } from '../services/billingService';
import { crashReporter } from '../services/crashReporter';
import { createDeviceServices } from '../services/deviceServices';
import { createFirebaseClient } from '../services/firebaseClient';
import { createPushService } from '../services/pushService';
import type { Services } from '../services/services';
import { createSignInTokenProvider } from '../services/signInTokenProvider';
import type { ReleaseSettings } from './releaseSettings';

export function createReleaseServices(settings: ReleaseSettings): Services {
  const deviceServices = createDeviceServices();
  const firebase = createFirebaseClient({
    apiKey: settings.FIREBASE_API_KEY,
    appId: settings.FIREBASE_APP_ID,
    projectId: settings.FIREBASE_PROJECT_ID,
  });
  return {
    ...deviceServices,
    billing: createBillingService(),
    crashReporter,
    firebase,
    push: createPushService(firebase, deviceServices.storage),
    signInTokens: createSignInTokenProvider(settings),
  };
}
