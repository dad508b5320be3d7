import {
  buildHighlight,
  buildReplay,
  UNLINKED_FACEBOOK_FIELDS,
} from '../../tests/support/mediaFactories';
import {buildBroadcast} from '../../tests/support/streamingFactories';
import {HOUR_MS} from '../common/time';
import {
  findPlaybackProblem,
  getLiveVideo,
  getPlatformUrl,
  getPlayableVideo,
} from './playback';

const NOW = Date.now();

test.each([
  [null, {}, null],
  ['expired', {availableUntil: NOW}, null],
  ['linkMissing', UNLINKED_FACEBOOK_FIELDS, null],
  ['removed', {}, 'removed'],
  ['processing', {createdAt: NOW}, 'removed'],
  ['notEmbeddable', {createdAt: NOW}, 'notEmbeddable'],
] as const)(
  'findPlaybackProblem returns %s',
  (expectedProblem, overrides, embedError) => {
    expect(
      findPlaybackProblem(
        getPlayableVideo(buildReplay(overrides)),
        embedError,
        NOW,
      ),
    ).toBe(expectedProblem);
  },
);

test('a broadcast that refuses the embed is notEmbeddable before any load', () => {
  expect(
    findPlaybackProblem(
      getLiveVideo(buildBroadcast({isEmbeddable: false})),
      null,
      NOW,
    ),
  ).toBe('notEmbeddable');
});

test.each([
  [0, 'starting'],
  [HOUR_MS, 'removed'],
])(
  'a live video that is missing after %i ms is %s',
  (elapsedMs, expectedProblem) => {
    const video = getLiveVideo(buildBroadcast({startedAt: NOW - elapsedMs}));

    expect(findPlaybackProblem(video, 'removed', NOW)).toBe(expectedProblem);
  },
);

test('the platform URL of a highlight starts at the highlight', () => {
  expect(getPlatformUrl(getPlayableVideo(buildHighlight(buildReplay())))).toBe(
    'https://www.youtube.com/watch?v=video000001&t=100',
  );
});
