import {choosePublisher} from './choosePublisher';

const overlayPublisher = {canDrawOverlay: true, PublisherView: () => null};
const cameraOnlyPublisher = {canDrawOverlay: false, PublisherView: () => null};

test('a stream with the score uses the overlay publisher', () => {
  expect(choosePublisher([cameraOnlyPublisher, overlayPublisher], true)).toBe(
    overlayPublisher,
  );
});

test('a stream without the score uses the camera-only publisher', () => {
  expect(choosePublisher([overlayPublisher, cameraOnlyPublisher], false)).toBe(
    cameraOnlyPublisher,
  );
});

test.each([overlayPublisher, cameraOnlyPublisher])(
  'a build with only %j uses it for the other kind of stream',
  publisher => {
    expect(choosePublisher([publisher], !publisher.canDrawOverlay)).toBe(
      publisher,
    );
  },
);

test('a build without a publisher has none to choose', () => {
  expect(choosePublisher([], true)).toBeNull();
});
