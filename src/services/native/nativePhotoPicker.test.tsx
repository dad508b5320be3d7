import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {nativePhotoPicker} from './nativePhotoPicker';

jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: async () => ({
    assets: [{uri: 'file:///tmp/photo.jpg', base64: 'cGhvdG8='}],
  }),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    ls: async () => [
      'http-cache',
      'rn_image_picker_lib_temp_original.jpg',
      'rn_image_picker_lib_temp_resized.jpg',
    ],
    unlink: jest.fn(),
  },
}));

test("resolves with the photo's data", async () => {
  expect(await nativePhotoPicker.pickPhoto('library', 800)).toBe('cGhvdG8=');
});

test('on iOS, deletes the file that the picker reports', async () => {
  await nativePhotoPicker.pickPhoto('library', 800);

  expect(jest.mocked(FileSystem.unlink).mock.calls).toEqual([
    ['file:///tmp/photo.jpg'],
  ]);
});

test("on Android, deletes each of the picker's copies and no other file", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativePhotoPicker.pickPhoto('library', 800);

  expect(jest.mocked(FileSystem.unlink).mock.calls).toEqual([
    ['/cache/rn_image_picker_lib_temp_original.jpg'],
    ['/cache/rn_image_picker_lib_temp_resized.jpg'],
  ]);
});
