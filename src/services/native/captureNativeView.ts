import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {StreamingServices} from '../streaming/StreamPublisher';

export const captureNativeView: StreamingServices['captureView'] = (
  view,
  {width, height},
) => {
  // view-shot takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
    format: 'png',
    result: 'base64',
  });
};
