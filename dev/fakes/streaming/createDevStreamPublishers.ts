import type {StreamPublisher} from '../../../src/services/streaming/StreamPublisher';
import {DevPublisherView} from './DevPublisherView';

export function createDevStreamPublishers(): StreamPublisher[] {
  return [{canDrawOverlay: true, PublisherView: DevPublisherView}];
}
