import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase/firestore';
import {
  getSampleAnswer,
  listSampleEvents,
  SAMPLE_MESSAGES,
  SAMPLE_PLAYERS,
} from '../../dev/seed/sampleSeason';
import {MINUTE_MS} from '../../domain/common/time';
import {getTeamDocumentPath} from '../../domain/paths';
import type {Player} from '../../domain/roster/models';
import type {TeamEvent} from '../../domain/schedule/models';
import type {Team} from '../../domain/teams/models';
import {writeDocuments, writeTeamDocuments} from './adminDatabase';
import {buildAvailability, buildEvent, buildPlayer} from './factories';
import {createEmptyTeamFixture, type EmptyTeamFixture} from './teamFixture';

export interface SeasonFixture extends EmptyTeamFixture {
  players: Player[];
  events: TeamEvent[];
  /** The next game, "vs Oak Park United". */
  game: TeamEvent;
}

function writeSampleMessages(fixture: EmptyTeamFixture) {
  const {teamId} = fixture;
  const entries = SAMPLE_MESSAGES.map(({author, body}, index) => {
    const id = randomUUID();
    const sentAt = Timestamp.fromMillis(
      Date.now() - (SAMPLE_MESSAGES.length - index) * 7 * MINUTE_MS,
    );
    return [
      getTeamDocumentPath(teamId, 'messages', id),
      {
        id,
        clientId: id,
        teamId,
        authorId: fixture[author].id,
        body,
        sentAt,
        deleted: false,
      },
    ];
  });
  return writeDocuments(Object.fromEntries(entries));
}

/** A new copy of the sample season: 12 players, 15 events, availability and chat. */
export async function createSeasonFixture(
  teamOverrides: Partial<Team> = {},
): Promise<SeasonFixture> {
  const fixture = await createEmptyTeamFixture({
    record: {wins: 2, losses: 1, draws: 1},
    ...teamOverrides,
  });
  const {team, teamId} = fixture;
  const players = SAMPLE_PLAYERS.map(({familyLogin, ...details}) =>
    buildPlayer({
      ...details,
      teamId,
      familyUserIds: familyLogin ? [fixture[familyLogin].id] : [],
    }),
  );
  const events = listSampleEvents(team.timeZone).map(({details, result}) =>
    buildEvent({...details, teamId, ...(result && {status: 'final', result})}),
  );
  const upcomingEvents = events.filter(({start}) => start > Date.now());
  const availability = upcomingEvents.slice(0, 6).flatMap((event, eventIndex) =>
    players.flatMap((player, playerIndex) => {
      const status = getSampleAnswer(eventIndex, playerIndex);
      return status
        ? buildAvailability({eventId: event.id, playerId: player.id, status})
        : [];
    }),
  );
  await Promise.all([
    writeTeamDocuments(teamId, {players, events, availability}),
    writeSampleMessages(fixture),
  ]);
  const [game] = upcomingEvents;
  assert(game, 'the sample season has no upcoming event');
  return {...fixture, players, events, game};
}
