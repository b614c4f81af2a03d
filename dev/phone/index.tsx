import '../../global.css';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createDeviceServices } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/services';
import { DevApp } from '../DevApp';
import { createEmulatorClient } from '../emulators/emulatorClient';
import { accountChooser } from '../fakes/accountChooser';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';

const services: Services = {
  ...createDeviceServices(),
  crashReporter: consoleCrashReporter,
  firebase: createEmulatorClient({
    persistence: getReactNativePersistence(createAsyncStorage('auth')),
  }),
  signInTokens: accountChooser,
};

AppRegistry.registerComponent(appName, () => () => <DevApp services={services} />);
