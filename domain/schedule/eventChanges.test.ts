import {buildEvent, TEST_TIME_ZONE} from '../../tests/support/factories';
import {
  buildEventDetails,
  pickEventDetails,
} from '../../tests/support/scheduleFactories';
import {HOUR_MS} from '../common/time';
import {
  deriveOccurrenceChanges,
  isEventMoved,
  mergeEventEdit,
} from './eventChanges';
import type {EventDetails} from './eventDetails';

const editedEvent = buildEvent({start: Date.parse('2027-03-09T17:00-08:00')});

describe('deriveOccurrenceChanges', () => {
  const occurrence = buildEvent({
    start: Date.parse('2027-03-16T17:00-07:00'),
    notes: 'Team photo first',
  });

  function deriveChanges(edit: Partial<EventDetails>) {
    const details = {...pickEventDetails(editedEvent), ...edit};
    return deriveOccurrenceChanges(
      occurrence,
      editedEvent,
      details,
      TEST_TIME_ZONE,
    );
  }

  test('carries over only the fields that the edit changed', () => {
    expect(deriveChanges({location: 'Mill Park'})).toEqual({
      location: 'Mill Park',
    });
  });

  test('applies a new weekday and time by wall clock, across a clock change', () => {
    const start = Date.parse('2027-03-10T18:00-08:00');

    expect(deriveChanges({start, end: start + HOUR_MS})).toMatchObject({
      start: Date.parse('2027-03-17T18:00-07:00'),
      end: Date.parse('2027-03-17T19:00-07:00'),
    });
  });
});

test.each([
  [{start: 0}, true],
  [{location: 'Mill Park'}, true],
  [{timing: 'timeToBeDecided' as const}, true],
  [{title: 'Cup final', notes: 'Bring water'}, false],
])('isEventMoved for the change %j is %s', (change, expected) => {
  const event = {...editedEvent, ...change};

  expect(isEventMoved({previousEvent: editedEvent, event})).toBe(expected);
});

test("mergeEventEdit does not combine an edited end with another edit's start", () => {
  const details = buildEventDetails({start: 1000, end: 3000});
  const storedEvent = buildEvent({start: 5000, end: 6000});

  expect(mergeEventEdit(details, ['end'], storedEvent)).toMatchObject({
    start: 1000,
    end: 3000,
  });
});
