import type {Page} from '@playwright/test';
import {readTeamCollection} from '../support/adminDatabase';
import {expect, test} from '../support/browserTest';
import {pressButton} from '../support/pageActions';
import {
  addFacebookPage,
  createStreamingFixture,
} from '../support/streamingFixture';
import {stopStream} from '../support/streamingPageActions';
import {createTeamFixture} from '../support/teamFixture';
import {
  containsOverlay,
  decodePng,
  decodeRecordedFrame,
} from '../support/videoFrames';

const FIRST_FRAME_OFFSET_SEC = 0.5;
/** A negative offset counts from the end of the recording. */
const LAST_FRAME_OFFSET_SEC = -0.5;

/** Returns the YouTube video ID. */
async function startStream(page: Page, teamId: string) {
  await pressButton(page, 'Start');
  await expect(page.getByText(/^ON AIR/)).toBeVisible();
  const [broadcast] = await readTeamCollection(teamId, 'broadcasts');
  return String(broadcast?.playbackId);
}

/** The base64 PNG that the app has passed to the publisher. */
async function readPublishedOverlay(page: Page) {
  const dataUrl = await page
    .getByTestId('publishedOverlay')
    .locator('img')
    .getAttribute('src');
  return String(dataUrl).replace('data:image/png;base64,', '');
}

function isOverlayInFrame(
  videoId: string,
  offsetSec: number,
  overlayPngBase64: string,
) {
  return containsOverlay(
    decodeRecordedFrame(videoId, offsetSec),
    decodePng(overlayPngBase64),
  );
}

function isOverlayInLastFrame(videoId: string, overlayPngBase64: string) {
  return isOverlayInFrame(videoId, LAST_FRAME_OFFSET_SEC, overlayPngBase64);
}

test('a score change appears in the frames that the RTMP ingest receives', async ({
  openApp,
}) => {
  const {coach, teamId} = await createStreamingFixture();
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  const videoId = await startStream(page, teamId);
  const scorelessOverlay = await readPublishedOverlay(page);
  await expect
    .poll(() => isOverlayInLastFrame(videoId, scorelessOverlay))
    .toBe(true);

  await pressButton(page, 'Home +1');

  await expect
    .poll(() => readPublishedOverlay(page))
    .not.toBe(scorelessOverlay);
  await expect
    .poll(async () =>
      isOverlayInLastFrame(videoId, await readPublishedOverlay(page)),
    )
    .toBe(true);
  expect(isOverlayInLastFrame(videoId, scorelessOverlay)).toBe(false);
});

test('video after a short drop continues the same recording', async ({
  openApp,
}) => {
  const {coach, teamId} = await createStreamingFixture();
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  const scorelessOverlay = await readPublishedOverlay(page);
  const videoId = await startStream(page, teamId);
  await expect
    .poll(() => isOverlayInLastFrame(videoId, scorelessOverlay))
    .toBe(true);

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/^ON AIR/)).toBeVisible();
  await pressButton(page, 'Away +1');
  await expect
    .poll(() => isOverlayInLastFrame(videoId, scorelessOverlay))
    .toBe(false);
  await stopStream(page);

  await expect
    .poll(() => readTeamCollection(teamId, 'mediaItems'))
    .toMatchObject([
      {playbackId: videoId, connectionGaps: [expect.anything()]},
    ]);
  expect(
    isOverlayInFrame(videoId, FIRST_FRAME_OFFSET_SEC, scorelessOverlay),
  ).toBe(true);
  await expect
    .poll(async () =>
      isOverlayInLastFrame(videoId, await readPublishedOverlay(page)),
    )
    .toBe(true);
});

test('the ingest rejects a wrong stream key, and accepts the corrected one', async ({
  openApp,
}) => {
  const {broadcaster, teamId} = await createTeamFixture();
  await addFacebookPage(broadcaster, teamId);
  const page = await openApp({user: broadcaster, teamId});
  await pressButton(page, 'Go live');

  await page.getByLabel('Stream key').fill('wrong-key');
  await pressButton(page, 'Start');
  await expect(
    page.getByText('Facebook refused the stream key.'),
  ).toBeVisible();

  await pressButton(page, 'Change settings');
  await page.getByLabel('Stream key').fill(`FB-${Date.now()}-0-key`);
  await pressButton(page, 'Start');
  await expect(page.getByText(/^ON AIR/)).toBeVisible();
});
