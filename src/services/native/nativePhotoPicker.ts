import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../deviceServices';

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source, maxDimension) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, errorCode} = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.7,
      includeBase64: true,
    });
    if (errorCode) {
      throw new Error(`image picker failed with errorCode ${errorCode}`);
    }
    return assets?.[0]?.base64 ?? null;
  },
};
