import type {AppServices} from '../../src/services/AppServices';
import type {StreamingServices} from '../../src/services/streaming/StreamPublisher';
import {SUPPORT_EMAIL} from '../config';
import {createFakeMediaStore} from './createFakeMediaStore';
import {createFakePushService} from './createFakePushService';
import {createDevStreamPublishers} from './streaming/createDevStreamPublishers';

/** The fakes that the debug build, the browser preview and the tests share. */
export function createDevServices(
  captureView: StreamingServices['captureView'],
) {
  return {
    crashReporter: {
      recordError: error => console.error('CrashReporter:', error),
    },
    streaming: {publishers: createDevStreamPublishers(), captureView},
    supportEmail: SUPPORT_EMAIL,
    createMediaStore: createFakeMediaStore,
    createPushService: createFakePushService,
  } satisfies Partial<AppServices>;
}
