import type {ReleaseConfiguration} from '../releaseConfiguration';
import type {StreamingServices} from '../streaming/StreamPublisher';
import {captureNativeView} from './captureNativeView';

// TODO: list the linked publishers.
export function createNativeStreamingServices(
  _configuration: ReleaseConfiguration,
): StreamingServices {
  return {publishers: [], captureView: captureNativeView};
}
