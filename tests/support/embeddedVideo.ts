import type {Page} from '@playwright/test';

/** The state of the media element inside the app's video frame and the platform's frame within it. */
export function readVideoState(page: Page) {
  return page
    .locator('iframe[title="Video"]:visible')
    .contentFrame()
    .frameLocator('iframe')
    .locator('video')
    .evaluate(({currentTime, paused, played}: HTMLVideoElement) => ({
      positionSec: currentTime,
      isPaused: paused,
      /** The offset at which playback began, or `null` until it has. */
      firstPlayedSec: played.length > 0 ? played.start(0) : null,
    }));
}
