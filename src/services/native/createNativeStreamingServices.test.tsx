import type {StreamPublisher} from '../streaming/StreamPublisher';

jest.mock('react-native-view-shot', () => ({}));

/** Loads the real JavaScript of both libraries over the given native side. Jest's platform is iOS. */
function loadPublishers({
  isOverlayLinked = true,
  isNodeMediaLinked = true,
  licenseKeys = {android: 'android-key', ios: 'ios-key'},
}) {
  jest.resetModules();
  const setLicense = jest.fn();
  const {NativeModules, UIManager} = require('react-native');
  NativeModules.NodeMediaClient = isNodeMediaLinked ? {setLicense} : null;
  jest
    .spyOn(UIManager, 'hasViewManagerConfig')
    .mockReturnValue(isOverlayLinked);
  const {
    createNativeStreamingServices,
  } = require('./createNativeStreamingServices');
  const publishers: StreamPublisher[] =
    createNativeStreamingServices(licenseKeys).publishers;
  const kinds = publishers.map(({canDrawOverlay}) =>
    canDrawOverlay ? 'overlay' : 'cameraOnly',
  );
  return {kinds, setLicense};
}

test('lists both publishers when both are linked and licensed', () => {
  expect(loadPublishers({}).kinds).toEqual(['overlay', 'cameraOnly']);
});

test('omits the overlay publisher when it is not linked', () => {
  expect(loadPublishers({isOverlayLinked: false}).kinds).toEqual([
    'cameraOnly',
  ]);
});

test('omits the camera-only publisher when it is not linked', () => {
  expect(loadPublishers({isNodeMediaLinked: false}).kinds).toEqual(['overlay']);
});

test('omits the camera-only publisher when only the other platform has a licence key', () => {
  const licenseKeys = {android: 'android-key', ios: ''};

  expect(loadPublishers({licenseKeys}).kinds).toEqual(['overlay']);
});

test("sets the current platform's licence key", () => {
  expect(loadPublishers({}).setLicense).toHaveBeenCalledWith('ios-key');
});
