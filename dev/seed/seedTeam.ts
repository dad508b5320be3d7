import {randomUUID} from 'node:crypto';
import {createDatabase} from '../../src/services/firebase/database';
import {writeMessage} from '../../src/services/queuedWrites';
import {createApiUser, type ApiUser} from '../apiClient';
import {connectDevYouTubeChannel} from '../servers/streaming/connectDevYouTubeChannel';
import {TEST_LOGINS} from '../testLogins';
import {
  getSampleAnswer,
  listSampleEvents,
  SAMPLE_MESSAGES,
  SAMPLE_PLAYERS,
  SAMPLE_TEAM,
  type LoginName,
  type SampleEvent,
} from './sampleSeason';
import {
  seedScore,
  seedVideos,
  type PastGame,
  type SeededPlayer,
} from './seedGame';

const ANSWERED_EVENT_COUNT = 5;

type SeededUsers = Record<LoginName, ApiUser>;
type SeededEvent = SampleEvent & {eventId: string};

async function createUsers(): Promise<SeededUsers> {
  const entries = Object.entries(TEST_LOGINS).map(
    async ([loginName, login]) => [loginName, await createApiUser(login)],
  );
  return Object.fromEntries(await Promise.all(entries));
}

async function seedMembers(
  {coach, ...members}: SeededUsers,
  teamId: string,
  inviteCode: string,
) {
  for (const member of Object.values(members)) {
    await member.callFunction('joinTeam', {inviteCode});
  }
  await coach.callFunction('updateMembership', {
    teamId,
    userId: members.manager.id,
    role: 'manager',
  });
  await coach.callFunction('updateMembership', {
    teamId,
    userId: members.scorekeeper.id,
    isScorekeeper: true,
  });
  await coach.callFunction('updateMembership', {
    teamId,
    userId: members.broadcaster.id,
    isBroadcaster: true,
  });
}

async function seedRoster(users: SeededUsers, teamId: string) {
  const players: SeededPlayer[] = [];
  for (const {familyLogin, ...details} of SAMPLE_PLAYERS) {
    const playerId = randomUUID();
    await users.coach.callFunction('savePlayer', {
      teamId,
      playerId,
      isNew: true,
      details,
    });
    if (familyLogin) {
      await users.coach.callFunction('linkFamily', {
        teamId,
        playerId,
        userId: users[familyLogin].id,
      });
    }
    players.push({...details, id: playerId});
  }
  return players;
}

async function seedSchedule(coach: ApiUser, teamId: string, timeZone: string) {
  const events: SeededEvent[] = listSampleEvents(timeZone).map(sampleEvent => ({
    ...sampleEvent,
    eventId: randomUUID(),
  }));
  for (const {eventId, details} of events) {
    await coach.callFunction('saveEvent', {teamId, eventId, details});
  }
  return events;
}

async function seedAvailability(
  coach: ApiUser,
  teamId: string,
  events: SeededEvent[],
  players: SeededPlayer[],
) {
  const answeredEvents = events
    .filter(({details}) => details.start > Date.now())
    .slice(0, ANSWERED_EVENT_COUNT);
  for (const [eventIndex, {eventId}] of answeredEvents.entries()) {
    for (const [playerIndex, {id: playerId}] of players.entries()) {
      const status = getSampleAnswer(eventIndex, playerIndex);
      if (status) {
        await coach.callFunction('setAvailability', {
          teamId,
          eventId,
          playerId,
          status,
          note: null,
          changedAt: Date.now(),
        });
      }
    }
  }
}

async function seedChat(users: SeededUsers, teamId: string) {
  for (const {author, body} of SAMPLE_MESSAGES) {
    const database = createDatabase(users[author].openFirestore());
    await writeMessage(database, {
      teamId,
      authorId: users[author].id,
      clientId: randomUUID(),
      body,
    });
    await database.close();
  }
  await users.coach.callFunction('pinAnnouncement', {
    teamId,
    announcementId: randomUUID(),
    body: 'Team photos are the day after the Oak Park game. Please bring the blue kit.',
  });
}

async function seedDestination(coach: ApiUser, teamId: string) {
  const destinationId = await connectDevYouTubeChannel(coach, teamId);
  await coach.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });
  await coach.callFunction('setDestinationApproval', {
    teamId,
    destinationId,
    isApproved: true,
  });
}

/** Creates the test logins and their mid-season team through the real callables and rules. */
export async function seedTeam({
  hasFfmpeg,
}: {
  hasFfmpeg: boolean;
}): Promise<void> {
  const users = await createUsers();
  const {coach, scorekeeper} = users;
  const teamId = randomUUID();
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();

  const {inviteCode} = await coach.callFunction('createTeam', {
    ...SAMPLE_TEAM,
    teamId,
    color: 'blue',
    timeZone,
  });
  await seedMembers(users, teamId, inviteCode);
  const players = await seedRoster(users, teamId);
  const events = await seedSchedule(coach, teamId, timeZone);
  await seedAvailability(coach, teamId, events, players);
  const pastGames = events.flatMap(({eventId, details, result}): PastGame[] =>
    result ? [{teamId, eventId, details, result, players}] : [],
  );
  for (const game of pastGames) {
    await seedScore(scorekeeper, game);
    if (hasFfmpeg) {
      await seedVideos(coach, game);
    }
  }
  await seedChat(users, teamId);
  await seedDestination(coach, teamId);
}
