// The entry point of debug builds: the device's own services, the emulators and the fakes.
import '../src/polyfills';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {createDeviceServices} from '../src/createDeviceServices';
import {captureNativeView} from '../src/services/native/captureNativeView';
import {createNativeStreamingServices} from '../src/services/native/createNativeStreamingServices';
import {createEmulatorClients} from './emulatorClients';
import {createDevServices} from './fakes/createDevServices';

/** `true` streams the real camera to the loopback ingest. See docs/device-builds.md. */
const SHOULD_USE_NATIVE_PUBLISHERS = false;
const NODE_MEDIA_LICENSE_KEYS = {android: '', ios: ''};

const deviceServices = createDeviceServices();
const devServices = createDevServices(captureNativeView);

const services = {
  ...deviceServices,
  ...devServices,
  streaming: SHOULD_USE_NATIVE_PUBLISHERS
    ? createNativeStreamingServices(NODE_MEDIA_LICENSE_KEYS)
    : devServices.streaming,
  firebase: createEmulatorClients({
    persistence: getReactNativePersistence(deviceServices.storage),
  }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
