import {buildEvent, TEST_TIME_ZONE} from '../../tests/support/factories';
import {pickEventDetails} from '../../tests/support/scheduleFactories';
import {
  convertToFormValues,
  createBlankFormValues,
  createEventFormSchema,
  shiftEnd,
  type EventFormValues,
} from './eventForm';

const schema = createEventFormSchema(TEST_TIME_ZONE);

function parseForm(overrides: Partial<EventFormValues>) {
  return schema.safeParse({
    ...createBlankFormValues('2027-03-13'),
    title: 'Spring Cup',
    ...overrides,
  });
}

test.each([
  ['a blank title', {title: ' '}, ['title']],
  ['a title of 81 characters', {title: 'x'.repeat(81)}, ['title']],
  [
    'an end equal to the start',
    {end: {date: '2027-03-13', time: '17:00'}},
    ['end'],
  ],
  [
    'two invalid fields',
    {title: '', end: {date: '2027-03-12', time: '18:00'}},
    ['title', 'end'],
  ],
])(
  'the schema names the field for %s',
  (_description, overrides, expectedFields) => {
    expect(
      parseForm(overrides).error?.issues.flatMap(({path}) => path),
    ).toEqual(expectedFields);
  },
);

test('an all-day event runs from the first midnight to the one after its last day', () => {
  const {data} = parseForm({
    timing: 'allDay',
    end: {date: '2027-03-14', time: '09:00'},
  });

  expect(data).toMatchObject({
    start: Date.parse('2027-03-13T00:00-08:00'),
    end: Date.parse('2027-03-15T00:00-07:00'),
  });
});

test('a practice is saved without the hidden opponent and venue', () => {
  const {data} = parseForm({type: 'practice', opponent: 'Lakeview FC'});

  expect(data).toMatchObject({opponent: null, isHome: null});
});

test.each(['timed', 'timeToBeDecided', 'allDay'] as const)(
  'an unedited form gives back the details of a %s event',
  timing => {
    const event = buildEvent({
      timing,
      start: Date.parse('2027-03-13T00:00-08:00'),
      end: Date.parse('2027-03-15T00:00-07:00'),
    });

    expect(
      schema.parse(convertToFormValues(event, TEST_TIME_ZONE)),
    ).toMatchObject(pickEventDetails(event));
  },
);

test('shiftEnd keeps the duration past midnight', () => {
  const values = createBlankFormValues('2027-03-13');

  expect(shiftEnd(values, {date: '2027-03-20', time: '23:30'})).toEqual({
    date: '2027-03-21',
    time: '00:30',
  });
});

describe('with an end that was set before the start', () => {
  const values = {
    start: {date: '2027-03-13', time: '17:00'},
    end: {date: '2027-03-13', time: '11:00'},
  };

  test('shiftEnd keeps the end when the start time is corrected', () => {
    expect(shiftEnd(values, {date: '2027-03-13', time: '10:00'})).toEqual(
      values.end,
    );
  });

  test("shiftEnd moves the end to the start's new date", () => {
    expect(shiftEnd(values, {date: '2027-03-20', time: '17:00'})).toEqual({
      date: '2027-03-20',
      time: '11:00',
    });
  });
});
