import assert from 'node:assert';
import type {Page} from '@playwright/test';
import {writeSampleRecording} from '../../dev/servers/video/writeSampleRecording';
import {SECOND_MS} from '../../domain/common/time';
import {isReplay} from '../../domain/media/mediaItems';
import {readTeamCollection, writeTeamDocuments} from '../support/adminDatabase';
import {expect, test} from '../support/browserTest';
import {readVideoState} from '../support/embeddedVideo';
import {openTab, pressButton, selectOption} from '../support/pageActions';
import {createReplayFixture} from '../support/replayFixture';
import {createStreamingFixture} from '../support/streamingFixture';
import {
  readElapsedSec,
  stopStream,
  waitForElapsedSec,
} from '../support/streamingPageActions';

/** Covers the rounding of an offset, and the interval between the player's progress reports. */
const TOLERANCE_SEC = 1.5;

/** A generated highlight's extent before and after the scorekeeper's tap. */
const EXPECTED_PRE_ROLL_SEC = 20;
const EXPECTED_POST_ROLL_SEC = 5;

/** Extra video on both sides of the highlight, so that neither of its offsets is clamped. */
const MARGIN_SEC = 5;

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
  await selectOption(scorekeeperPage, '#9 Maya Chen');

  await waitForElapsedSec(coachPage, MARGIN_SEC + EXPECTED_PRE_ROLL_SEC);
  await pressButton(scorekeeperPage, 'Goal');
  const goalElapsedSec = await readElapsedSec(coachPage);
  await waitForElapsedSec(
    coachPage,
    goalElapsedSec + EXPECTED_POST_ROLL_SEC + MARGIN_SEC,
  );
  await stopStream(coachPage);
  await pressButton(coachPage, 'Review and publish');
  await pressButton(coachPage, 'Publish all');

  const familyPage = await openApp({user: family, teamId, windowSize: 'phone'});
  await openTab(familyPage, 'Roster');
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
  await expectPlayedRange(
    familyPage,
    tapSec - EXPECTED_PRE_ROLL_SEC,
    tapSec + EXPECTED_POST_ROLL_SEC,
  );
});

test('the app starts and stops a Facebook highlight', async ({openApp}) => {
  const videoId = '987654321';
  await writeSampleRecording(videoId, 60);
  const {family, teamId, highlight} = await createReplayFixture({
    published: true,
    platform: 'facebook_page',
    playbackId: `https://www.facebook.com/video.php?v=${videoId}`,
  });
  await writeTeamDocuments(teamId, {
    mediaItems: [{id: highlight.id, startSec: 50, durationSec: 3}],
  });
  const page = await openApp({user: family, teamId});

  await openTab(page, 'Watch');
  await pressButton(page, /^Goal · Maya Chen/);

  await expectPlayedRange(page, 50, 53);
});
