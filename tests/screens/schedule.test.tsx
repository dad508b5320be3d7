import {DAY_MS} from '../../domain/common/time';
import {getTeamDocumentPath} from '../../domain/paths';
import {
  deleteDocument,
  readTeamCollection,
  writeTeamDocuments,
} from '../support/adminDatabase';
import {buildAvailability, buildEvent} from '../support/factories';
import {renderApp, setWindowSize} from '../support/renderApp';
import {writePracticeSeries} from '../support/scheduleFixture';
import {
  createEmptyTeamFixture,
  createTeamFixture,
} from '../support/teamFixture';
import {waitUntil} from '../support/waitUntil';

const GAME_ROW_NAME = /^vs Oak Park United/;

function waitForAnswer(teamId: string) {
  return waitUntil(
    async () => (await readTeamCollection(teamId, 'availability'))[0],
  );
}

function writePastEvent(teamId: string, title: string) {
  return writeTeamDocuments(teamId, {
    events: [buildEvent({teamId, title, start: Date.now() - 3 * DAY_MS})],
  });
}

describe('the list', () => {
  test('offers a family no way to add events to an empty schedule', async () => {
    const {family, teamId} = await createEmptyTeamFixture();

    const app = await renderApp({user: family, teamId});

    expect(await app.findByText('No events yet.')).toBeOnTheScreen();
    expect(app.queryByRole('button', {name: /^(New|Add an) event/})).toBeNull();
  });

  test('shows an earlier event only under Past', async () => {
    const {family, teamId} = await createTeamFixture();
    await writePastEvent(teamId, 'Tryouts');
    const app = await renderApp({user: family, teamId});
    await app.findByRole('button', {name: GAME_ROW_NAME});
    expect(app.queryByText('Tryouts')).toBeNull();

    await app.pressControl('Past', 'radio');

    expect(await app.findByText('Tryouts')).toBeOnTheScreen();
  });

  test('leads to the past events once the season is over', async () => {
    const {family, teamId} = await createEmptyTeamFixture();
    await writePastEvent(teamId, 'Tryouts');
    const app = await renderApp({user: family, teamId});

    await app.pressControl('See past events');

    expect(await app.findByText('Tryouts')).toBeOnTheScreen();
  });

  test('asks for no answer to a past event', async () => {
    const {family, teamId} = await createTeamFixture();
    await writePastEvent(teamId, 'Tryouts');
    const app = await renderApp({user: family, teamId});
    await app.findByText('Maya Chen');

    await app.pressControl('Past', 'radio');
    await app.findByText('Tryouts');

    expect(app.queryByText('No reply')).toBeNull();
  });

  test('strikes a cancelled event through', async () => {
    const {family, teamId, game} = await createTeamFixture();
    await writeTeamDocuments(teamId, {
      events: [{id: game.id, status: 'cancelled'}],
    });

    const app = await renderApp({user: family, teamId});

    expect(await app.findByText(game.title)).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  test('keeps the selection through a rotation', async () => {
    const {family, teamId} = await createTeamFixture();
    await writePracticeSeries(teamId);
    const app = await renderApp({user: family, teamId, windowSize: 'tablet'});
    await app.pressControl(/^Week 2/);

    setWindowSize('tabletPortrait');
    await app.findByRole('button', {name: 'Back'});
    await app.findByRole('heading', {name: 'Week 2'});
    setWindowSize('tablet');

    expect(
      await app.findByRole('button', {name: /^Week 2/, selected: true}),
    ).toBeOnTheScreen();
  });
});

describe('answering', () => {
  test("takes one tap on the next event's card", async () => {
    const {family, teamId, game} = await createTeamFixture();
    const app = await renderApp({user: family, teamId});

    await app.pressControl('Maya Chen: Going', 'radio');

    expect(await waitForAnswer(teamId)).toMatchObject({
      eventId: game.id,
      status: 'going',
    });
  });

  test("is per player from a row's chips, for a parent of two", async () => {
    const {family, teamId, game, otherPlayer} = await createTeamFixture();
    await writeTeamDocuments(teamId, {
      players: [{id: otherPlayer.id, familyUserIds: [family.id]}],
      events: [
        {id: game.id, status: 'live'},
        buildEvent({teamId, title: 'Cup final'}),
      ],
    });
    const app = await renderApp({user: family, teamId});

    await app.pressControl(/^Noor: No reply, Maya: No reply/);
    await app.pressControl("Noor Haddad: Can't go", 'radio');
    await app.pressControl('Maya Chen: Going', 'radio');
    await app.pressControl('Done');

    expect(
      await app.findByRole('button', {name: /^Noor: Can't go, Maya: Going/}),
    ).toBeOnTheScreen();
  });

  test('shows at once offline, and is sent after reconnecting', async () => {
    const {family, teamId} = await createTeamFixture();
    const app = await renderApp({user: family, teamId});
    const name = 'Maya Chen: Maybe';
    await app.findByRole('radio', {name});
    app.device.setAirplaneMode(true);

    await app.pressControl(name, 'radio');
    await app.findByRole('radio', {name, checked: true});
    app.device.setAirplaneMode(false);

    expect(await waitForAnswer(teamId)).toMatchObject({status: 'maybe'});
  });

  test('keeps the note when a coach answers offline in an event that was never opened', async () => {
    const {coach, teamId, otherPlayer} = await createTeamFixture();
    const [practice] = await writePracticeSeries(teamId);
    await writeTeamDocuments(teamId, {
      availability: [
        buildAvailability({
          eventId: practice.id,
          playerId: otherPlayer.id,
          status: 'maybe',
          note: 'Dentist',
        }),
      ],
    });
    const app = await renderApp({user: coach, teamId});
    await app.findByLabelText('No reply: 2');
    app.device.setAirplaneMode(true);

    await app.pressControl(/^Week 1/);
    await app.pressControl('Noor Haddad: Going', 'radio');
    app.device.setAirplaneMode(false);

    const answer = await waitUntil(async () =>
      (await readTeamCollection(teamId, 'availability')).find(
        ({status}) => status === 'going',
      ),
    );
    expect(answer.note).toBe('Dentist');
  });

  test('keeps a queued note when the answer changes again offline', async () => {
    const {family, teamId} = await createTeamFixture();
    const app = await renderApp({user: family, teamId});
    await app.findByRole('radio', {name: 'Maya Chen: Maybe'});
    app.device.setAirplaneMode(true);
    await app.pressControl('Maya Chen: Maybe', 'radio');
    await app.pressControl('Note for Maya Chen');
    await app.enterText('Note', 'Dentist');
    await app.pressControl('Save note');
    await app.findByText('“Dentist”');

    await app.pressControl('Maya Chen: Going', 'radio');
    app.device.setAirplaneMode(false);

    expect(await waitForAnswer(teamId)).toMatchObject({
      status: 'going',
      note: 'Dentist',
    });
  });

  test('discards a typed note after a confirmation', async () => {
    const {family, teamId} = await createTeamFixture();
    const app = await renderApp({user: family, teamId});
    await app.pressControl('Maya Chen: Maybe', 'radio');
    await app.pressControl('Note for Maya Chen');
    await app.enterText('Note', 'Dentist');

    await app.pressControl('Close');
    await app.pressControl('Discard');

    await app.waitForTextRemoval('Save note');
    expect(app.queryByText('“Dentist”')).toBeNull();
  });

  test('takes a note that the coach sees', async () => {
    const {coach, family, teamId, game, linkedPlayer} =
      await createTeamFixture();
    await writeTeamDocuments(teamId, {
      availability: [
        buildAvailability({eventId: game.id, playerId: linkedPlayer.id}),
      ],
    });
    const coachApp = await renderApp({user: coach, teamId});
    const familyApp = await renderApp({user: family, teamId});
    await coachApp.pressControl(GAME_ROW_NAME);

    await familyApp.pressControl('Note for Maya Chen');
    await familyApp.enterText('Note', 'Ten minutes late');
    await familyApp.pressControl('Save note');

    expect(await coachApp.findByText('“Ten minutes late”')).toBeOnTheScreen();
  });
});

describe('event detail', () => {
  async function openGame(memberName: 'coach' | 'family') {
    const fixture = await createTeamFixture();
    const app = await renderApp({
      user: fixture[memberName],
      teamId: fixture.teamId,
    });
    await app.pressControl(GAME_ROW_NAME);
    await app.findByText('Noor Haddad');
    return {...fixture, app};
  }

  test('lets a coach answer for any player', async () => {
    const {app, teamId, otherPlayer} = await openGame('coach');

    await app.pressControl('Noor Haddad: Going', 'radio');

    expect(await waitForAnswer(teamId)).toMatchObject({
      playerId: otherPlayer.id,
    });
  });

  test('tells a coach how many people were reminded', async () => {
    const {app} = await openGame('coach');

    await app.pressControl('Remind');

    expect(
      await app.findByText('Reminder sent to 1 family member.'),
    ).toBeOnTheScreen();
  });

  test('removes the controls when the event is cancelled', async () => {
    const {app, teamId, game} = await openGame('family');

    await writeTeamDocuments(teamId, {
      events: [{id: game.id, status: 'cancelled'}],
    });

    expect(await app.findByText('Answers are closed.')).toBeOnTheScreen();
    expect(app.queryAllByRole('radio')).toHaveLength(0);
  });

  test('opens directions in the maps app', async () => {
    const {app} = await openGame('family');

    await app.pressControl('Directions to Riverside Field 2', 'link');

    expect(app.services.externalApps.openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=Riverside%20Field%202',
    );
  });

  test('says so when the open event is deleted', async () => {
    const {app, teamId, game} = await openGame('family');

    await deleteDocument(getTeamDocumentPath(teamId, 'events', game.id));

    expect(await app.findByText('This event was deleted.')).toBeOnTheScreen();
  });
});

test('a family subscribes in Apple Calendar through a webcal link', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  const openUrl = jest.mocked(app.services.externalApps.openUrl);

  await app.pressControl('Add to my calendar');
  await app.pressControl('Apple Calendar');

  expect(await waitUntil(() => openUrl.mock.lastCall?.[0])).toMatch(
    /^webcal:.+\/calendarFeed\?token=\w+$/,
  );
});
