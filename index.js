import './global.css';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createReleaseServices } from './src/config/releaseServices';
import { parseReleaseSettings } from './src/config/releaseSettings';
import { InvalidSettingsScreen } from './src/screens/Failure/InvalidSettingsScreen';
import { installGlobalErrorHandlers } from './src/services/crashReporter';

installGlobalErrorHandlers();

const result = parseReleaseSettings(Config);
// The services are created at module scope, where notifee requires its background handler.
const rootElement = result.ok ? (
  <App services={createReleaseServices(result.settings)} />
) : (
  <InvalidSettingsScreen settingNames={result.invalidNames} />
);

AppRegistry.registerComponent(appName, () => () => rootElement);
