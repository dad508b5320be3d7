import ICAL from 'ical.js';
import type {TeamEvent} from '../../../domain/schedule/models';
import {buildEvent, buildTeam} from '../../../tests/support/factories';
import {serializeCalendar} from './serializeCalendar';

const team = buildTeam({timeZone: 'Pacific/Auckland'});

function serializeAndParse(event: TeamEvent) {
  const calendar = ICAL.Component.fromString(serializeCalendar(team, [event]));
  return new ICAL.Event(calendar.getAllSubcomponents('vevent')[0]);
}

test('a timed event keeps its instants', () => {
  const game = buildEvent();

  const {startDate, endDate} = serializeAndParse(game);

  expect([startDate.toJSDate(), endDate.toJSDate()]).toEqual([
    new Date(game.start),
    new Date(game.end),
  ]);
});

test.each(['allDay', 'timeToBeDecided'] as const)(
  "an event with timing %s has the team's dates",
  timing => {
    const tournament = buildEvent({
      timing,
      start: Date.parse('2027-01-09T00:00+13:00'),
      end: Date.parse('2027-01-11T00:00+13:00'),
    });

    const {startDate, endDate} = serializeAndParse(tournament);

    expect([startDate.toString(), endDate.toString()]).toEqual([
      '2027-01-09',
      '2027-01-11',
    ]);
  },
);

test('iCalendar syntax in a title stays text', () => {
  const title = 'Cup; A, B\nEND:VEVENT\nBEGIN:VEVENT';

  const {summary} = serializeAndParse(buildEvent({title}));

  expect(summary).toBe(`Riverside Hawks · ${title}`);
});

test('the description has the arrival and the uniform', () => {
  const {description} = serializeAndParse(
    buildEvent({arrivalMinutes: 30, uniform: 'Blue'}),
  );

  expect(description).toBe('Arrive 30 min early.\nUniform: Blue');
});
