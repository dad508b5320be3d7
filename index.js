import './src/polyfills';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createProductionServices} from './src/createProductionServices';
import {registerBackgroundEventHandler} from './src/services/native/createNotifeeNotificationCenter';
import {parseReleaseConfiguration} from './src/services/releaseConfiguration';

function readReleaseConfiguration() {
  // The file is untracked. Metro treats a `require` inside `try` as optional, so a fresh clone bundles.
  try {
    return require('./release.config.json');
  } catch (cause) {
    throw new Error('release.config.json was missing at bundle time', {cause});
  }
}

const services = createProductionServices(
  parseReleaseConfiguration(readReleaseConfiguration()),
);

registerBackgroundEventHandler();
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
