import assert from 'node:assert';
import type {Page} from '@playwright/test';
import {pressButton} from '../support/pageActions';
import {writeSampleRecording} from '../../dev/servers/video/writeSampleRecording';
import {SECOND_MS} from '../../domain/common/time';
import {isReplay} from '../../domain/media/mediaItems';
import {readTeamCollection, writeTeamDocuments} from '../support/adminDatabase';
import {expect, test} from '../support/browserTest';
import {readVideoState} from '../support/embeddedVideo';
import {createReplayFixture} from '../support/replayFixture';
import {createStreamingFixture} from '../support/streamingFixture';

/** Covers the rounding of an offset, and the interval between the player's progress reports. */
const TOLERANCE_SEC = 1.5;

async function readElapsedSec(goLivePage: Page) {
  const text = await goLivePage.getByText(/^ON AIR/).innerText();
  const [, minutes, seconds] = /(\d+):(\d+)$/.exec(text) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

function waitForElapsedSec(goLivePage: Page, elapsedSec: number) {
  return expect
    .poll(() => readElapsedSec(goLivePage), {timeout: 60 * SECOND_MS})
    .toBeGreaterThanOrEqual(elapsedSec);
}

async function expectPlayedRange(
  page: Page,
  expectedStartSec: number,
  expectedEndSec: number,
) {
  await expect
    .poll(() => readVideoState(page), {timeout: 90 * SECOND_MS})
    .toMatchObject({isPaused: true});
  const {playedFromSec, positionSec} = await readVideoState(page);
  expect(Math.abs(Number(playedFromSec) - expectedStartSec)).toBeLessThan(
    TOLERANCE_SEC,
  );
  expect(Math.abs(positionSec - expectedEndSec)).toBeLessThan(TOLERANCE_SEC);
}

test("a family plays a streamed goal's highlight from the player's profile", async ({
  openApp,
}) => {
  const {coach, scorekeeper, family, teamId} = await createStreamingFixture();
  const coachPage = await openApp({user: coach, teamId});
  await pressButton(coachPage, 'Go live');
  await pressButton(coachPage, 'Start');
  const scorekeeperPage = await openApp({user: scorekeeper, teamId});
  await pressButton(scorekeeperPage, 'Keep score');
  await scorekeeperPage.getByRole('radio', {name: '#9 Maya Chen'}).click();

  // The stream is longer than the highlight on both sides, so that neither offset is clamped.
  await waitForElapsedSec(coachPage, 24);
  await pressButton(scorekeeperPage, 'Goal');
  await waitForElapsedSec(coachPage, (await readElapsedSec(coachPage)) + 10);
  await pressButton(coachPage, 'Stop');
  await pressButton(coachPage, 'Stop stream');
  await pressButton(coachPage, 'Review and publish');
  await pressButton(coachPage, 'Publish all');

  const familyPage = await openApp({user: family, teamId, windowSize: 'phone'});
  await familyPage.getByRole('tab', {name: 'Roster'}).click();
  await pressButton(familyPage, /Maya Chen/);
  await pressButton(familyPage, /^Goal · Maya Chen/);

  const [goal] = await readTeamCollection(teamId, 'scoreEvents');
  const replay = (await readTeamCollection(teamId, 'mediaItems')).find(
    isReplay,
  );
  assert(
    goal && replay?.recordingStartedAt,
    'the goal or the replay was not stored',
  );
  const tapSec = (goal.createdAt - replay.recordingStartedAt) / SECOND_MS;
  await expectPlayedRange(familyPage, tapSec - 20, tapSec + 5);
});

test('the app starts and stops a Facebook highlight', async ({openApp}) => {
  await writeSampleRecording('987654321', 60);
  const {family, teamId, highlight} = await createReplayFixture({
    published: true,
    platform: 'facebook_page',
    playbackId: 'https://www.facebook.com/video.php?v=987654321',
  });
  await writeTeamDocuments(teamId, {
    mediaItems: [{id: highlight.id, startSec: 50, durationSec: 3}],
  });
  const page = await openApp({user: family, teamId});

  await page.getByRole('tab', {name: 'Watch'}).click();
  await pressButton(page, /^Goal · Maya Chen/);

  await expectPlayedRange(page, 50, 53);
});
