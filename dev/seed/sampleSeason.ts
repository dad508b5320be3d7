import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {toZonedTime} from 'date-fns-tz/toZonedTime';
import type {AvailabilityStatus} from '../../domain/availability/models';
import {MINUTE_MS} from '../../domain/common/time';
import type {PlayerDetails} from '../../domain/roster/playerDetails';
import {
  deriveGameTitle,
  type EventDetails,
} from '../../domain/schedule/eventDetails';
import type {GameResult} from '../../domain/schedule/models';
import type {TEST_LOGINS} from '../testLogins';

// An invented mid-season team, which the seed and the screenshots share.

export type LoginName = keyof typeof TEST_LOGINS;

export const SAMPLE_TEAM = {
  name: 'Riverside Hawks',
  sport: 'soccer',
  seasonLabel: `U12 ${new Date().getFullYear()}`,
} as const;

export const SAMPLE_PLAYERS: (PlayerDetails & {familyLogin?: LoginName})[] = [
  {number: 1, firstName: 'Noor', lastName: 'Haddad', position: 'Goalkeeper'},
  {number: 3, firstName: 'Ava', lastName: 'Lind', position: 'Defender'},
  {number: 4, firstName: 'Zoe', lastName: 'Okafor', position: 'Defender'},
  {
    number: 5,
    firstName: 'Ruby',
    lastName: 'Chen',
    position: 'Midfielder',
    familyLogin: 'family',
  },
  {
    number: 7,
    firstName: 'Lena',
    lastName: 'Ortiz',
    position: 'Forward',
    familyLogin: 'scorekeeper',
  },
  {number: 8, firstName: 'Tess', lastName: 'Walker', position: 'Midfielder'},
  {
    number: 9,
    firstName: 'Maya',
    lastName: 'Chen',
    position: 'Forward',
    familyLogin: 'family',
  },
  {number: 10, firstName: 'Isla', lastName: 'Novak', position: 'Midfielder'},
  {number: 11, firstName: 'June', lastName: 'Park', position: 'Winger'},
  {
    number: 14,
    firstName: 'Ivy',
    lastName: 'Brooks',
    position: 'Defender',
    familyLogin: 'broadcaster',
  },
  {number: 17, firstName: 'Cleo', lastName: 'Martin', position: 'Winger'},
  {
    number: 21,
    firstName: 'Mina',
    lastName: 'Rao',
    position: 'Defender',
    familyLogin: 'manager',
  },
];

export const SAMPLE_MESSAGES: {author: LoginName; body: string}[] = [
  {
    author: 'coach',
    body: 'Great work at practice, everyone. The passing is really coming together.',
  },
  {
    author: 'broadcaster',
    body: "I'll bring the tripod and stream the next game for the grandparents.",
  },
  {
    author: 'coach',
    body: "We're on Field 2 against Oak Park. Blue kit, and please be there by 9:30.",
  },
  {author: 'manager', body: 'Can anyone give Mina a ride home?'},
  {author: 'family', body: 'We can. Two free seats.'},
  {author: 'manager', body: 'Thank you!'},
];

export interface SampleEvent {
  details: EventDetails;
  result?: GameResult;
}

/** The season's events in date order, with dates relative to today in `timeZone`. */
export function listSampleEvents(timeZone: string): SampleEvent[] {
  function buildDetails(
    dayOffset: number,
    time: string,
    durationMinutes: number,
    fields: Partial<EventDetails> & {title: string},
  ): EventDetails {
    const date = format(
      addDays(toZonedTime(Date.now(), timeZone), dayOffset),
      'yyyy-MM-dd',
    );
    const start = fromZonedTime(`${date}T${time}`, timeZone).getTime();
    return {
      type: 'other',
      opponent: null,
      start,
      end: start + durationMinutes * MINUTE_MS,
      timing: 'timed',
      location: 'Clubhouse',
      isHome: null,
      notes: null,
      arrivalMinutes: null,
      uniform: null,
      ...fields,
    };
  }

  function buildGame(
    dayOffset: number,
    opponent: string,
    awayLocation: string | null,
    result?: GameResult,
  ): SampleEvent {
    const isHome = awayLocation === null;
    return {
      details: buildDetails(dayOffset, isHome ? '10:00' : '09:00', 75, {
        type: 'game',
        title: deriveGameTitle(opponent, isHome),
        opponent,
        isHome,
        location: awayLocation ?? 'Riverside Field 2',
        arrivalMinutes: 30,
        uniform: isHome ? 'Blue' : 'White',
        notes: isHome
          ? 'Bring water and shin guards. Park by the north gate.'
          : null,
      }),
      result,
    };
  }

  function buildPractice(dayOffset: number, title: string): SampleEvent {
    return {
      details: buildDetails(dayOffset, '17:30', 60, {
        type: 'practice',
        title,
        location: 'Lincoln School',
      }),
    };
  }

  return [
    buildGame(-27, 'Hillcrest SC', 'Hillcrest Park', {
      teamScore: 0,
      opponentScore: 2,
    }),
    buildGame(-20, 'Northgate Rovers', null, {teamScore: 4, opponentScore: 2}),
    buildGame(-13, 'Eastside Athletic', 'Eastside Oval', {
      teamScore: 1,
      opponentScore: 1,
    }),
    buildGame(-6, 'Lakeview FC', null, {teamScore: 3, opponentScore: 0}),
    buildPractice(-3, 'Defending as a unit'),
    buildGame(1, 'Oak Park United', null),
    {
      details: buildDetails(2, '13:00', 45, {
        title: 'Team photos',
        uniform: 'Blue',
      }),
    },
    buildPractice(4, 'Passing and shape'),
    buildPractice(6, 'Set pieces'),
    buildGame(8, 'Northgate Rovers', 'Northgate Park'),
    buildPractice(11, 'Finishing'),
    buildGame(15, 'Lakeview FC', null),
    buildPractice(18, 'Small-sided games'),
    buildGame(22, 'Oak Park United', 'Oak Park Commons'),
    {
      details: buildDetails(30, '12:00', 120, {
        title: 'End-of-season picnic',
        location: 'Mill Park',
      }),
    },
  ];
}

const ANSWER_PATTERN: (AvailabilityStatus | null)[] = [
  'going',
  'maybe',
  'going',
  null,
  'going',
  'going',
  'going',
  'cant_go',
  'going',
  'going',
  null,
  'going',
];

/** Coprime with the pattern's length, so that successive events start at different indexes. */
const ANSWER_PATTERN_STRIDE = 5;

/** A varied, repeatable answer. `null` is no reply. */
export function getSampleAnswer(
  eventIndex: number,
  playerIndex: number,
): AvailabilityStatus | null {
  const index = playerIndex + eventIndex * ANSWER_PATTERN_STRIDE;
  return ANSWER_PATTERN[index % ANSWER_PATTERN.length] ?? null;
}
