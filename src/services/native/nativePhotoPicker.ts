import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {DomainError} from '../../../domain/common/errors';
import type {PhotoPicker} from '../deviceServices';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** The picker never asks: on Android it fails without the permission, and on iOS it shows a black preview. */
async function requestCameraAccess() {
  const result = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (result !== RESULTS.GRANTED) {
    throw new DomainError(
      'photoCameraDenied',
      `camera permission is ${result}`,
    );
  }
}

/** Besides the file that it reports, Android's picker writes a full-size copy with the EXIF data. */
async function listAndroidCopies(): Promise<string[]> {
  const fileNames = await FileSystem.ls(Dirs.CacheDir);
  return fileNames
    .filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX))
    .map(fileName => `${Dirs.CacheDir}/${fileName}`);
}

/** The picker's copies would outlast a sign-out and the photo's removal. */
async function deleteCopies(assets: Asset[]) {
  const paths =
    Platform.OS === 'android'
      ? await listAndroidCopies()
      : assets.flatMap(({uri}) => uri ?? []);
  await Promise.all(paths.map(path => FileSystem.unlink(path)));
}

/**
 * Both platforms turn HEIC into JPEG and leave a PNG a PNG. iOS rotates the pixels, while Android keeps the
 * rotation as an EXIF tag. The server converts every one of these to an upright JPEG without metadata.
 */
export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source, maxDimension) {
    if (source === 'camera') {
      await requestCameraAccess();
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets = [], errorCode} = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.9,
      includeBase64: true,
      // The library's default is a sheet, whereas Apple recommends the whole screen for the camera.
      presentationStyle: source === 'camera' ? 'fullScreen' : 'pageSheet',
    });
    await deleteCopies(assets);
    if (errorCode) {
      throw new DomainError(
        errorCode === 'camera_unavailable'
          ? 'photoCameraUnavailable'
          : 'photoUnsupported',
        `image picker failed with errorCode ${errorCode}`,
      );
    }
    return assets[0]?.base64 ?? null;
  },
};
