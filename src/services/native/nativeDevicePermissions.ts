import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {CapturePermission, DevicePermissions} from '../deviceServices';

const CAPTURE_PERMISSIONS: CapturePermission[] = ['camera', 'microphone'];

const PLATFORM_PERMISSIONS =
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

async function listDeniedPermissions(getStatuses: typeof checkMultiple) {
  const statuses = await getStatuses(Object.values(PLATFORM_PERMISSIONS));
  return CAPTURE_PERMISSIONS.filter(
    permission =>
      statuses[PLATFORM_PERMISSIONS[permission]] !== RESULTS.GRANTED,
  );
}

export const nativeDevicePermissions: DevicePermissions = {
  requestCapturePermissions: () => listDeniedPermissions(requestMultiple),
  checkCapturePermissions: () => listDeniedPermissions(checkMultiple),
  openSettings: () => openSettings('application'),
};
