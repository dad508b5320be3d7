import {captureRef} from 'react-native-view-shot';
import type {StreamingServices} from '../streaming/StreamPublisher';

export const captureNativeView: StreamingServices['captureView'] = (
  view,
  size,
) => captureRef(view, {...size, format: 'png', result: 'base64'});
