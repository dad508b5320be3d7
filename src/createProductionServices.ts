import {getReactNativePersistence} from 'firebase/auth';
import {createDeviceServices} from './createDeviceServices';
import type {AppServices} from './services/AppServices';
import {createFirebaseClients} from './services/firebase/firebaseClients';
import {createFirestoreMediaStore} from './services/media/createFirestoreMediaStore';
import {startCrashlyticsReporter} from './services/native/crashReports/startCrashlyticsReporter';
import {createNativeStreamingServices} from './services/native/createNativeStreamingServices';
import {createNotifeePushService} from './services/native/createNotifeePushService';
import type {ReleaseConfiguration} from './services/releaseConfiguration';

export function createProductionServices(
  configuration: ReleaseConfiguration,
): AppServices {
  const crashReporter = startCrashlyticsReporter();
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    firebase: createFirebaseClients(
      configuration.firebase,
      getReactNativePersistence(deviceServices.storage),
    ),
    crashReporter,
    streaming: createNativeStreamingServices(
      configuration.nodeMediaLicenseKeys,
    ),
    supportEmail: configuration.supportEmail,
    createMediaStore: createFirestoreMediaStore,
    createPushService: createNotifeePushService,
  };
}
