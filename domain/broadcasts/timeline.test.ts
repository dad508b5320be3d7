import {EMPTY_TIMELINE, getVideoDurationMs, mergeTimeline} from './timeline';

const NOW = 900;
const NEW_BROADCAST = {
  createdAt: 100,
  startedAt: null,
  connectionGaps: [],
  highlightMarks: [],
};
const STORED_TIMELINE = {
  startedAt: 200,
  connectionGaps: [{start: 300, end: 400}],
  highlightMarks: [500],
};

test('mergeTimeline adds only the entries that are new', () => {
  const report = {
    ...EMPTY_TIMELINE,
    ...STORED_TIMELINE,
    highlightMarks: [500, 600],
  };

  expect(
    mergeTimeline({...NEW_BROADCAST, ...STORED_TIMELINE}, report, NOW),
  ).toEqual({...STORED_TIMELINE, highlightMarks: [500, 600]});
});

test('mergeTimeline removes nothing for an older report', () => {
  expect(
    mergeTimeline({...NEW_BROADCAST, ...STORED_TIMELINE}, EMPTY_TIMELINE, NOW),
  ).toEqual(STORED_TIMELINE);
});

test("mergeTimeline clamps instants to the broadcast's lifetime", () => {
  const report = {...EMPTY_TIMELINE, startedAt: 1, highlightMarks: [5000]};

  expect(mergeTimeline(NEW_BROADCAST, report, NOW)).toMatchObject({
    startedAt: 100,
    highlightMarks: [NOW],
  });
});

test('getVideoDurationMs excludes the gaps and the last interruption', () => {
  expect(
    getVideoDurationMs({...STORED_TIMELINE, disconnectedAt: 700}, NOW),
  ).toBe(400);
});
