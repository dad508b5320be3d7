import ICAL from 'ical.js';
import {FUNCTIONS_BASE_URL} from '../../../dev/config';
import {getTeamDocumentPath} from '../../../domain/paths';
import {deleteDocument, writeTeamDocuments} from '../../support/adminDatabase';
import {buildEvent} from '../../support/factories';
import {buildEventDetails} from '../../support/scheduleFactories';
import {createTeamFixture, type TeamFixture} from '../../support/teamFixture';

let fixture: TeamFixture;
let feedUrl: string;

async function getFeedUrl(user = fixture.family) {
  return (await user.callFunction('getCalendarLink', {teamId: fixture.teamId}))
    .url;
}

const fetchStatus = async (url: string) => (await fetch(url)).status;
const fetchFeed = async () => (await fetch(feedUrl)).text();

async function fetchEntries() {
  return ICAL.Component.fromString(await fetchFeed())
    .getAllSubcomponents('vevent')
    .map(entry => ({
      uid: entry.getFirstPropertyValue('uid'),
      sequence: entry.getFirstPropertyValue('sequence'),
      status: entry.getFirstPropertyValue('status'),
    }));
}

beforeEach(async () => {
  fixture = await createTeamFixture();
  feedUrl = await getFeedUrl();
});

test('a member gets the same link each time', async () => {
  expect(await getFeedUrl()).toBe(feedUrl);
});

test('each member has a link of their own', async () => {
  expect(await getFeedUrl(fixture.coach)).not.toBe(feedUrl);
});

test('a cancellation keeps the UID and raises the sequence', async () => {
  const {coach, teamId, game} = fixture;
  const [entry] = await fetchEntries();

  await coach.callFunction('cancelEvent', {teamId, eventId: game.id});

  expect(await fetchEntries()).toEqual([
    {uid: entry?.uid, sequence: 1, status: 'CANCELLED'},
  ]);
});

test('the feed holds no player name, even from a title or notes', async () => {
  await writeTeamDocuments(fixture.teamId, {
    events: [
      {
        id: fixture.game.id,
        title: 'vs Oak Park United, Noor in goal',
        notes: 'Maya Chen brings oranges',
      },
    ],
  });

  const feed = await fetchFeed();

  expect(feed).toContain('Oak Park United');
  expect(feed).not.toMatch(/Maya|Chen|Noor|Haddad/);
});

test('a refresh that races with an edit leaves no stale cache', async () => {
  const {coach, teamId, game} = fixture;

  await Promise.all([
    fetchFeed(),
    coach.callFunction('cancelEvent', {teamId, eventId: game.id}),
  ]);

  expect(await fetchEntries()).toMatchObject([{status: 'CANCELLED'}]);
});

describe('after a refresh', () => {
  const NEW_PLAYER = {
    firstName: 'Ines',
    lastName: 'Duarte',
    number: null,
    position: null,
  };

  beforeEach(async () => {
    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.game.id, title: 'Welcome Ines'}],
    });
    await fetchFeed();
  });

  test('the next refresh uses the cached events', async () => {
    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.game.id, title: 'Written without a callable'}],
    });

    expect(await fetchFeed()).toContain('Welcome Ines');
  });

  test('the feed has an event that is added', async () => {
    await fixture.coach.callFunction('saveEvent', {
      teamId: fixture.teamId,
      eventId: 'cupFinal',
      details: buildEventDetails({title: 'Cup final'}),
    });

    expect(await fetchFeed()).toContain('Cup final');
  });

  test('the feed loses an event that is deleted', async () => {
    const {coach, teamId, game} = fixture;

    await coach.callFunction('deleteEvent', {teamId, eventId: game.id});

    expect(await fetchEntries()).toEqual([]);
  });

  test("the feed has the team's new name", async () => {
    const {coach, teamId} = fixture;

    await coach.callFunction('updateTeam', {teamId, name: 'Falcons'});

    expect(await fetchFeed()).toContain('SUMMARY:Falcons');
  });

  test('the feed shortens the name of a player who is saved', async () => {
    await fixture.coach.callFunction('savePlayer', {
      teamId: fixture.teamId,
      playerId: 'ines',
      isNew: true,
      details: NEW_PLAYER,
    });

    expect(await fetchFeed()).toContain('Welcome I.');
  });

  test('the feed shortens the name of a player who is imported', async () => {
    await fixture.coach.callFunction('importRoster', {
      teamId: fixture.teamId,
      players: [NEW_PLAYER],
    });

    expect(await fetchFeed()).toContain('Welcome I.');
  });
});

test('a schedule that is too large for the cache is served whole', async () => {
  const {teamId} = fixture;
  const opponent = 'x'.repeat(600_000);
  await writeTeamDocuments(teamId, {
    events: [buildEvent({teamId, opponent}), buildEvent({teamId, opponent})],
  });

  expect(await fetchEntries()).toHaveLength(3);
});

test('the link stops working when the member leaves', async () => {
  await fetchFeed();

  await deleteDocument(
    getTeamDocumentPath(fixture.teamId, 'memberships', fixture.family.id),
  );

  expect(await fetchStatus(feedUrl)).toBe(404);
});

test('joining again does not revive an earlier link', async () => {
  await writeTeamDocuments(fixture.teamId, {
    memberships: [{id: fixture.family.id, joinedAt: Date.now()}],
  });

  expect(await fetchStatus(feedUrl)).toBe(404);
});

test('resetting replaces the link', async () => {
  const {url} = await fixture.family.callFunction('resetCalendarLink', {
    teamId: fixture.teamId,
  });

  expect([await fetchStatus(feedUrl), await fetchStatus(url)]).toEqual([
    404, 200,
  ]);
});

test.each(['', '?token=', '?token=unknown', '?token=a&token=b'])(
  'the query "%s" gives status 404',
  async query => {
    expect(
      await fetchStatus(`${FUNCTIONS_BASE_URL}/calendarFeed${query}`),
    ).toBe(404);
  },
);
