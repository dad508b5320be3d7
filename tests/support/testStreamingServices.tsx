import {useEffect} from 'react';
import {View} from 'react-native';
import type {
  PublisherViewProps,
  StreamingServices,
  StreamPublisher,
} from '../../src/services/streaming/StreamPublisher';

export interface TestPublisher extends StreamPublisher {
  /** The props of the mounted view, or `null` while this publisher is not in use. */
  props: PublisherViewProps | null;
}

/** A publisher that sends no video. Each connection attempt succeeds at once. */
export function createTestPublisher(canDrawOverlay: boolean): TestPublisher {
  const publisher: TestPublisher = {canDrawOverlay, PublisherView, props: null};

  function PublisherView(props: PublisherViewProps) {
    const {target, onEvent, style} = props;
    useEffect(() => {
      publisher.props = props;
      return () => {
        publisher.props = null;
      };
    });
    useEffect(() => {
      if (target) {
        onEvent({type: 'connected'});
      }
    }, [target, onEvent]);
    return <View style={style} />;
  }

  return publisher;
}

/** Each capture gives a new value: `capture1`, `capture2` and so on. */
export function createTestStreamingServices(
  publishers = [createTestPublisher(true)],
): StreamingServices {
  let captureCount = 0;
  return {publishers, captureView: async () => `capture${++captureCount}`};
}
