import './src/polyfills';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import releaseConfigurationJson from './release.config.json';
import {createProductionServices} from './src/createProductionServices';
import {parseReleaseConfiguration} from './src/services/releaseConfiguration';

const services = createProductionServices(
  parseReleaseConfiguration(releaseConfigurationJson),
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
