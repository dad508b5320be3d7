import fc from 'fast-check';
import {highlightDetailsSchema} from './contract';
import {getEndSec, shiftRange, trimRange} from './timeRange';

const RANGE = {startSec: 100, durationSec: 25};

test('trimRange moves the start and keeps the end', () => {
  expect(trimRange(RANGE, 'start', 110, 600)).toEqual({
    startSec: 110,
    durationSec: 15,
  });
});

test('trimRange moves the end and keeps the start', () => {
  expect(trimRange(RANGE, 'end', 140, 600)).toEqual({
    startSec: 100,
    durationSec: 40,
  });
});

test('trimRange keeps the duration when the start passes the end', () => {
  expect(trimRange(RANGE, 'start', 300, 600)).toEqual({
    startSec: 300,
    durationSec: 25,
  });
});

test('shiftRange stops at the end of the video', () => {
  expect(shiftRange(RANGE, 50, 130)).toEqual({startSec: 105, durationSec: 25});
});

test('shiftRange has no upper bound in a video of unknown length', () => {
  expect(shiftRange(RANGE, 5000, 0).startSec).toBe(5100);
});

test('any sequence of trims leaves a valid range inside the video', () => {
  const trim = fc.tuple(
    fc.constantFrom('start' as const, 'end' as const),
    fc.integer({min: -50, max: 2050}),
  );
  fc.assert(
    fc.property(fc.array(trim), trims => {
      const range = trims.reduce(
        (previousRange, [edge, edgeSec]) =>
          trimRange(previousRange, edge, edgeSec, 2000),
        RANGE,
      );

      expect(highlightDetailsSchema.shape.range.safeParse(range).success).toBe(
        true,
      );
      expect(getEndSec(range)).toBeLessThanOrEqual(2000);
    }),
    {seed: 1},
  );
});
