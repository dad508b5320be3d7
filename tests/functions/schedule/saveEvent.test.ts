import {LIMITS} from '../../../domain/common/limits';
import {DAY_MS, HOUR_MS} from '../../../domain/common/time';
import type {CallableRequest} from '../../../domain/contract';
import type {EventDetails} from '../../../domain/schedule/eventDetails';
import {getStartDate} from '../../../domain/schedule/eventPeriod';
import type {SeriesScope, TeamEvent} from '../../../domain/schedule/models';
import {MAX_SERIES_LENGTH} from '../../../domain/schedule/recurrence';
import {
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildEvent} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {
  buildEventDetails,
  pickEventDetails,
} from '../../support/scheduleFactories';
import {
  readNotificationContents,
  writePracticeSeries,
} from '../../support/scheduleFixture';
import {buildGameState} from '../../support/scoringFactories';
import {
  createTeamFixture,
  createTeamUsers,
  type TeamFixture,
  type TeamUsers,
} from '../../support/teamFixture';

/** Mondays and Thursdays for two weeks. */
const SERIES_FIELDS = {
  details: buildEventDetails({
    type: 'practice',
    start: Date.parse('2090-01-02T18:00-08:00'),
  }),
  recurrence: {weekdays: [1, 4], untilDate: '2090-01-15'},
};

let users: TeamUsers;
let fixture: TeamFixture;

beforeAll(async () => {
  users = await createTeamUsers();
});

beforeEach(async () => {
  fixture = await createTeamFixture({}, users);
});

function saveEvent(fields: Partial<CallableRequest<'saveEvent'>> = {}) {
  return fixture.coach.callFunction('saveEvent', {
    teamId: fixture.teamId,
    eventId: 'new-event',
    details: buildEventDetails(),
    ...fields,
  });
}

function editEvent(
  event: TeamEvent,
  changes: Partial<EventDetails>,
  editScope: SeriesScope = 'single',
) {
  return saveEvent({
    eventId: event.id,
    details: {...pickEventDetails(event), ...changes},
    editScope,
  });
}

const readEvent = (eventId: string) =>
  readTeamDocument(fixture.teamId, 'events', eventId);

const readFamilyNotifications = () =>
  readNotificationContents(fixture.teamId, fixture.family.id);

describe('creating', () => {
  test('stores a scheduled event', async () => {
    const details = buildEventDetails({title: 'Cup final'});

    await saveEvent({details});

    expect(await readEvent('new-event')).toMatchObject({
      ...details,
      status: 'scheduled',
      seriesId: null,
      sequence: 0,
    });
  });

  test.each([
    ['an end before the start', {end: 0}],
    ['an empty title', {title: ''}],
    ['a title of 81 characters', {title: 'x'.repeat(81)}],
  ])('refuses %s', async (_description, overrides) => {
    const details = {...buildEventDetails(), ...overrides};

    expect(await getErrorCode(saveEvent({details}))).toBe('invalidRequest');
  });

  test('sends one notification for a whole series', async () => {
    await saveEvent(SERIES_FIELDS);

    expect(await readFamilyNotifications()).toMatchObject([
      {kind: 'eventAdded', eventCount: 4},
    ]);
  });

  test('does not duplicate a series when the request is retried', async () => {
    await saveEvent(SERIES_FIELDS);
    const expectedEvents = await readTeamCollection(fixture.teamId, 'events');

    await saveEvent(SERIES_FIELDS);

    expect(await readTeamCollection(fixture.teamId, 'events')).toEqual(
      expectedEvents,
    );
  });

  test.each([
    [
      'other weekdays',
      {weekdays: [1, 2], untilDate: '2090-01-15'},
      ['01-02', '01-03', '01-09', '01-10'],
    ],
    ['no repeat', null, ['01-02']],
  ])(
    'applies a retry with %s',
    async (_description, recurrence, expectedDays) => {
      await saveEvent(SERIES_FIELDS);

      await saveEvent({...SERIES_FIELDS, recurrence});

      const events = await readTeamCollection(fixture.teamId, 'events');
      const days = events
        .filter(({type}) => type === 'practice')
        .map(event => getStartDate(event, fixture.team.timeZone).slice(5));
      expect(days.sort()).toEqual(expectedDays);
    },
  );

  test('sends no notification for a past event', async () => {
    await saveEvent({details: buildEventDetails({start: Date.now() - DAY_MS})});

    expect(await readFamilyNotifications()).toEqual([]);
  });

  test('names the limit of a series that is too long', async () => {
    const recurrence = {weekdays: [1], untilDate: '9999-12-31'};

    await expect(saveEvent({recurrence})).rejects.toMatchObject({
      details: {code: 'seriesTooLong', values: {limit: MAX_SERIES_LENGTH}},
    });
  });

  test('names the event limit that a series would pass', async () => {
    const limit = LIMITS.eventsPerTeam;
    await writeTeamDocuments(fixture.teamId, {
      events: Array.from({length: limit - 4}, (_, index) => ({
        id: `event-${index}`,
      })),
    });

    await expect(saveEvent(SERIES_FIELDS)).rejects.toMatchObject({
      details: {code: 'eventLimitReached', values: {limit}},
    });
  });
});

describe('editing', () => {
  test('raises the sequence', async () => {
    await editEvent(fixture.game, {notes: 'Bring water'});

    expect(await readEvent(fixture.game.id)).toMatchObject({
      notes: 'Bring water',
      sequence: 1,
    });
  });

  test('notifies of a move with the old and the new time', async () => {
    const {game} = fixture;
    const start = game.start - HOUR_MS;

    await editEvent(game, {start});

    expect(await readFamilyNotifications()).toMatchObject([
      {kind: 'eventMoved', event: {start}, previousEvent: {start: game.start}},
    ]);
  });

  test('does not notify of a change to the notes', async () => {
    await editEvent(fixture.game, {notes: 'Bring water'});

    expect(await readFamilyNotifications()).toEqual([]);
  });

  test('does not recreate a deleted event', async () => {
    expect(await getErrorCode(editEvent(buildEvent(), {}))).toBe('notFound');
  });

  test.each([
    ['single', [null, 'Blue', null]],
    ['following', [null, 'Blue', 'Blue']],
  ] as const)('applies scope %s to a series', async (scope, expected) => {
    const practices = await writePracticeSeries(fixture.teamId);

    await editEvent(practices[1], {uniform: 'Blue'}, scope);

    const events = await Promise.all(practices.map(({id}) => readEvent(id)));
    expect(events.map(event => event?.uniform)).toEqual(expected);
  });

  test('sends one notification for a moved series', async () => {
    const [firstPractice] = await writePracticeSeries(fixture.teamId);

    await editEvent(firstPractice, {location: 'Mill Park'}, 'following');

    expect(await readFamilyNotifications()).toMatchObject([
      {kind: 'eventMoved', eventCount: 3},
    ]);
  });

  test.each([
    ['type', {type: 'practice'}],
    ['isHome', {isHome: false}],
  ] as const)(
    'refuses to change %s of a scored game',
    async (field, changes) => {
      const {teamId, game} = fixture;
      await writeTeamDocuments(teamId, {
        gameStates: [
          buildGameState({eventId: game.id, lastScoreEventId: 'goal'}),
        ],
      });

      await expect(editEvent(game, changes)).rejects.toMatchObject({
        details: {code: 'scoredGameFieldLocked', field},
      });
    },
  );
});
