import {teamDetailsSchema} from './teamDetails';
import {getTimeZoneCity, searchTimeZones} from './timeZones';

test('every offered zone is accepted by teamDetailsSchema', () => {
  const invalidTimeZones = searchTimeZones('', []).filter(
    timeZone => !teamDetailsSchema.shape.timeZone.safeParse(timeZone).success,
  );

  expect(invalidTimeZones).toEqual([]);
});

test('searchTimeZones ignores letter case and matches spaces', () => {
  expect(searchTimeZones(' los ANG', [])).toEqual(['America/Los_Angeles']);
});

test('searchTimeZones lists a preferred zone first and once', () => {
  expect(
    searchTimeZones('o', ['Europe/Oslo', 'Europe/Oslo']).lastIndexOf(
      'Europe/Oslo',
    ),
  ).toBe(0);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('getTimeZoneCity of %s is %s', (timeZone, expected) => {
  expect(getTimeZoneCity(timeZone)).toBe(expected);
});
