import {fireEvent, render, screen} from '@testing-library/react-native';
import {createPublisherViewProps} from '../../../../tests/support/createPublisherViewProps';
import {OverlayPublisherView} from './OverlayPublisherView';

test('passes the target without the trailing slash of its ingest URL', () => {
  render(<OverlayPublisherView {...createPublisherViewProps()} />);

  expect(screen.root.props).toMatchObject({
    ingestUrl: 'rtmps://ingest.example/rtmp',
    streamKey: 'key',
  });
});

test('passes empty strings for a null target and a null overlay', () => {
  render(
    <OverlayPublisherView
      {...createPublisherViewProps({target: null, overlayPngBase64: null})}
    />,
  );

  expect(screen.root.props).toMatchObject({
    ingestUrl: '',
    streamKey: '',
    overlayPngBase64: '',
  });
});

test('passes the overlay and the camera controls', () => {
  const controls = {overlayPngBase64: 'cG5n', zoomFactor: 2, isMuted: true};

  render(
    <OverlayPublisherView
      {...createPublisherViewProps({...controls, cameraFacing: 'front'})}
    />,
  );

  expect(screen.root.props).toMatchObject({...controls, isFrontCamera: true});
});

test.each([
  [{kind: 'rejected', bitrateKbps: 0}, {type: 'rejected'}],
  [
    {kind: 'bitrateMeasured', bitrateKbps: 1800},
    {type: 'bitrateMeasured', bitrateKbps: 1800},
  ],
])('converts the native event %j', (nativeEvent, expectedEvent) => {
  const props = createPublisherViewProps();
  render(<OverlayPublisherView {...props} />);

  fireEvent(screen.root, 'publisherEvent', {nativeEvent});

  expect(props.onEvent).toHaveBeenCalledWith(expectedEvent);
});
