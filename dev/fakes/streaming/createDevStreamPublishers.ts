import type {StreamPublisher} from '../../../src/services/streaming/StreamPublisher';

// TODO: implement with the streaming feature.
export function createDevStreamPublishers(): StreamPublisher[] {
  return [];
}
