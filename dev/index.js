// The entry point of debug builds: the device's own services, the emulators and the fakes.
import '../src/polyfills';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {createDeviceServices} from '../src/createDeviceServices';
import {captureNativeView} from '../src/services/native/captureNativeView';
import {createEmulatorClients} from './emulatorClients';
import {createDevServices} from './fakes/createDevServices';

const deviceServices = createDeviceServices();

const services = {
  ...deviceServices,
  ...createDevServices(captureNativeView),
  firebase: createEmulatorClients({
    persistence: getReactNativePersistence(deviceServices.storage),
  }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
