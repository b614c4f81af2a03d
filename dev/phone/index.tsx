import '../../global.css';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createDeviceServices } from '../../src/services/deviceServices';
import { createPushService } from '../../src/services/pushService';
import type { Services } from '../../src/services/services';
import { DevApp } from '../DevApp';
import { createEmulatorClient } from '../emulators/emulatorClient';
import { accountChooser } from '../fakes/accountChooser';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { PromptBillingService } from '../fakes/PromptBillingService';

const deviceServices = createDeviceServices();
const firebase = createEmulatorClient({
  persistence: getReactNativePersistence(createAsyncStorage('auth')),
});

const services: Services = {
  ...deviceServices,
  billing: new PromptBillingService(),
  crashReporter: consoleCrashReporter,
  firebase,
  push: createPushService(firebase, deviceServices.storage),
  signInTokens: accountChooser,
};

AppRegistry.registerComponent(appName, () => () => <DevApp services={services} />);
