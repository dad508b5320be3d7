import {expect, type Page} from '@playwright/test';
import {MINUTE_MS} from '../../domain/common/time';

/** The state of the media element inside the app's video frame and the platform's frame within it. */
export function readVideoState(page: Page) {
  return page
    .locator('iframe[title="Video"]:visible')
    .contentFrame()
    .frameLocator('iframe')
    .locator('video')
    .evaluate(({currentTime, paused, ended, played}: HTMLVideoElement) => ({
      positionSec: currentTime,
      /** Whether playback has stopped before the end of the video. */
      isPaused: paused && !ended && played.length > 0,
      /** The start of the furthest played range, or `null` before playback. */
      playedFromSec: played.length > 0 ? played.start(played.length - 1) : null,
    }));
}

/** Retries a read that throws, because the frame reloads until a live video is available. */
export function waitForPlayback(page: Page) {
  return expect(async () =>
    expect((await readVideoState(page)).playedFromSec).not.toBeNull(),
  ).toPass({timeout: MINUTE_MS});
}
