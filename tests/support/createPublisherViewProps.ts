import type {PublisherViewProps} from '../../src/services/streaming/StreamPublisher';

export function createPublisherViewProps(
  overrides: Partial<Omit<PublisherViewProps, 'onEvent'>> = {},
) {
  return {
    videoSettings: {
      width: 1280,
      height: 720,
      frameRate: 30,
      maxBitrateKbps: 2500,
    },
    target: {ingestUrl: 'rtmps://ingest.example/rtmp/', streamKey: 'key'},
    overlayPngBase64: null,
    cameraFacing: 'back',
    zoomFactor: 1,
    isMuted: false,
    onEvent: jest.fn(),
    ...overrides,
  } satisfies PublisherViewProps;
}
