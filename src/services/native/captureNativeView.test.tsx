import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {captureNativeView} from './captureNativeView';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

test.each([
  ['points', 'ios', {width: 640, height: 360}],
  ['pixels', 'android', {width: 1280, height: 720}],
] as const)(
  'requests the PNG size in %s on %s',
  async (_unit, platform, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
    const view = {} as View;

    await captureNativeView(view, {width: 1280, height: 720});

    expect(captureRef).toHaveBeenLastCalledWith(view, {
      ...expectedSize,
      format: 'png',
      result: 'base64',
    });
  },
);
