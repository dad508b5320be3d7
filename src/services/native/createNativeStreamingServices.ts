import {Platform, UIManager} from 'react-native';
import {NodeMediaClient} from 'react-native-nodemediaclient';
import type {ReleaseConfiguration} from '../releaseConfiguration';
import type {
  StreamingServices,
  StreamPublisher,
} from '../streaming/StreamPublisher';
import {captureNativeView} from './captureNativeView';
import {NodeMediaPublisherView} from './publishers/NodeMediaPublisherView';
import {OverlayPublisherView} from './publishers/OverlayPublisherView';

/**
 * Either library can be left out in react-native.config.js. Importing its view is still safe,
 * since React Native resolves a native view at its first render.
 */
export function createNativeStreamingServices(
  nodeMediaLicenseKeys: ReleaseConfiguration['nodeMediaLicenseKeys'],
): StreamingServices {
  const publishers: StreamPublisher[] = [];
  if (UIManager.hasViewManagerConfig('OverlayPublisherView')) {
    publishers.push({
      canDrawOverlay: true,
      PublisherView: OverlayPublisherView,
    });
  }
  const licenseKey = Platform.select(nodeMediaLicenseKeys);
  if (NodeMediaClient && licenseKey) {
    NodeMediaClient.setLicense(licenseKey);
    publishers.push({
      canDrawOverlay: false,
      PublisherView: NodeMediaPublisherView,
    });
  }
  return {publishers, captureView: captureNativeView};
}
