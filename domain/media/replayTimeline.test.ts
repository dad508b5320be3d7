import {
  findTapRange,
  getRangeAround,
  getVideoOffsetSec,
  listChapters,
  type ReplayTimeline,
} from './replayTimeline';

const STARTED_AT = 1_000_000;

const getInstant = (elapsedSec: number) => STARTED_AT + elapsedSec * 1000;
const buildGap = (startSec: number, endSec: number) => ({
  start: getInstant(startSec),
  end: getInstant(endSec),
});

function buildTimeline(
  overrides: Partial<ReplayTimeline> = {},
): ReplayTimeline {
  return {
    recordingStartedAt: STARTED_AT,
    connectionGaps: [],
    durationSec: 600,
    syncOffsetSec: 0,
    ...overrides,
  };
}

test.each([
  ['before a gap', 50, 50],
  ['inside a gap', 110, 100],
  ['after one gap', 150, 125],
  ['after two gaps', 300, 265],
])(
  'getVideoOffsetSec of an instant %s',
  (_description, elapsedSec, expectedSec) => {
    const gaps = [buildGap(100, 125), buildGap(200, 210)];

    expect(getVideoOffsetSec(getInstant(elapsedSec), STARTED_AT, gaps)).toBe(
      expectedSec,
    );
  },
);

test('getVideoOffsetSec ignores the part of a gap before the recording started', () => {
  expect(
    getVideoOffsetSec(getInstant(60), STARTED_AT, [buildGap(-20, 5)]),
  ).toBe(55);
});

test.each([
  ['before the recording', -1, {}],
  ['long after the recording', 620, {}],
  [
    'whose whole pre-roll is in a gap',
    125,
    {connectionGaps: [buildGap(100, 128)]},
  ],
  ['in a video added by link', 100, {recordingStartedAt: null}],
])(
  'findTapRange returns null for a tap %s',
  (_description, elapsedSec, overrides) => {
    expect(
      findTapRange(buildTimeline(overrides), getInstant(elapsedSec)),
    ).toBeNull();
  },
);

test('listChapters adds syncOffsetSec', () => {
  const play = {createdAt: getInstant(100)};

  expect(listChapters(buildTimeline({syncOffsetSec: -7}), [play])).toEqual([
    {play, startSec: 73},
  ]);
});

test('getRangeAround keeps the usual duration at the start of a video', () => {
  expect(getRangeAround(0, 600)).toEqual({startSec: 0, durationSec: 25});
});
