import type {Page} from '@playwright/test';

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
