import {formatDuration, getInitials, joinDetails} from './textFormat';

test('joinDetails skips absent parts', () => {
  expect(joinDetails('5:30 PM', null, false, '', 'Mill Park')).toBe(
    '5:30 PM · Mill Park',
  );
});

test.each([
  ['Oak Park United', 'OP'],
  ['hawks', 'HA'],
  ['  Zoë   Éclair ', 'ZÉ'],
  ['🦅 Hawks', '🦅H'],
  ['', ''],
])('getInitials of "%s" is "%s"', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [25.9, '0:25'],
  [3138, '52:18'],
  [4092, '1:08:12'],
])('formatDuration of %d seconds is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
