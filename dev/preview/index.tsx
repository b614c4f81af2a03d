import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { DevApp } from '../DevApp';
import { createPreviewServices } from './previewServices';

const services = createPreviewServices();

AppRegistry.registerComponent(appName, () => () => <DevApp services={services} />);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
