import type {StreamingServices} from '../../src/services/streaming/StreamPublisher';

// TODO: add a publisher that needs no ffmpeg.
export function createTestStreamingServices(): StreamingServices {
  return {publishers: [], captureView: async () => ''};
}
