import {buildEvent} from '../../tests/support/factories';
import type {ReplyStatus} from '../availability/models';
import {DAY_MS, HOUR_MS} from '../common/time';
import {planReminders} from './reminders';

const START = 10 * DAY_MS;

function planTriggerTimes(
  overrides: Partial<Parameters<typeof planReminders>[0]>,
) {
  const reminders = planReminders({
    events: [buildEvent({start: START})],
    membership: {role: 'family'},
    mutedKinds: [],
    now: 0,
    listOwnReplies: () => ['no_reply'],
    ...overrides,
  });
  return Object.fromEntries(
    reminders.map(({kind, triggerAt}) => [kind, triggerAt]),
  );
}

test('counts back from the arrival time', () => {
  const events = [buildEvent({start: START, arrivalMinutes: 60})];

  expect(planTriggerTimes({events})).toEqual({
    eventReminder: START - 3 * HOUR_MS,
    replyNeeded: START - 49 * HOUR_MS,
  });
});

test('reminds of an all-day event at 8 AM', () => {
  const events = [buildEvent({start: START, timing: 'allDay'})];

  expect(planTriggerTimes({events}).eventReminder).toBe(START + 8 * HOUR_MS);
});

test.each<[ReplyStatus[], string[]]>([
  [[], ['eventReminder']],
  [['going'], ['eventReminder']],
  [
    ['going', 'no_reply'],
    ['replyNeeded', 'eventReminder'],
  ],
  [['maybe', 'cant_go'], ['eventReminder']],
  [['cant_go'], []],
])('a family with replies %j gets %j', (replies, expectedKinds) => {
  const triggerTimes = planTriggerTimes({listOwnReplies: () => replies});

  expect(Object.keys(triggerTimes)).toEqual(expectedKinds);
});

test("reminds a coach whose own player can't go", () => {
  const triggerTimes = planTriggerTimes({
    membership: {role: 'coach'},
    listOwnReplies: () => ['cant_go'],
  });

  expect(Object.keys(triggerTimes)).toEqual(['eventReminder']);
});

test('plans nothing for a cancelled event', () => {
  const events = [buildEvent({start: START, status: 'cancelled'})];

  expect(planTriggerTimes({events})).toEqual({});
});

test('omits a reminder whose time has passed', () => {
  expect(Object.keys(planTriggerTimes({now: START - DAY_MS}))).toEqual([
    'eventReminder',
  ]);
});

test('omits a muted kind', () => {
  expect(
    Object.keys(planTriggerTimes({mutedKinds: ['eventReminder']})),
  ).toEqual(['replyNeeded']);
});
