import {waitFor} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS} from '../../domain/common/time';
import {getTeamPath} from '../../domain/paths';
import {writeDocuments, writeTeamDocuments} from '../support/adminDatabase';
import {AWAY_POINT, FINAL, HOME_POINT, NEXT_PERIOD} from '../support/localGame';
import {renderApp} from '../support/renderApp';
import {createScoringFixture} from '../support/scoringFixture';
import {openGameDetail} from '../support/scoringScreens';
import {buildBroadcast} from '../support/streamingFactories';

async function openResultForm() {
  const {coach, teamId, eventId} = await createScoringFixture();
  await writeTeamDocuments(teamId, {
    events: [{id: eventId, start: Date.now(), isHome: false}],
  });
  const app = await openGameDetail(coach, teamId);
  await app.pressControl(/^Enter result/);
  return app;
}

test('a family member follows the score, the periods and the plays live', async () => {
  const {family, teamId, linkedPlayer, sendChanges} =
    await createScoringFixture();
  const app = await openGameDetail(family, teamId);

  await sendChanges(
    {type: 'playerScore', playerId: linkedPlayer.id, points: 1},
    NEXT_PERIOD,
    AWAY_POINT,
  );

  expect(
    await app.findByRole('summary', {
      name: 'Riverside Hawks 1, Oak Park United 1, 2nd half',
    }),
  ).toBeOnTheScreen();
  expect(
    await app.findByLabelText('Hawks, 1: 1, 2: 0, Total: 1'),
  ).toBeOnTheScreen();
  expect(await app.findByText('Goal · #9 Maya Chen')).toBeOnTheScreen();
});

test("a game's first score is announced to a family member's screen reader", async () => {
  const {family, teamId, sendChange} = await createScoringFixture();
  const app = await openGameDetail(family, teamId);

  await sendChange(HOME_POINT);

  await waitFor(() =>
    expect(app.services.display.queueAnnouncement).toHaveBeenCalledWith(
      'Riverside Hawks 1, Oak Park United 0, 1st half',
    ),
  );
});

test("an away game's row and its play both have the home score first", async () => {
  const {family, teamId, eventId, sendChange} = await createScoringFixture();
  await writeTeamDocuments(teamId, {events: [{id: eventId, isHome: false}]});
  await sendChange(AWAY_POINT);

  const app = await openGameDetail(family, teamId);

  await waitFor(() => expect(app.queryAllByText('0–1').length).toBe(2));
});

test('a member without the flags has neither Keep score nor Go live', async () => {
  const {family, teamId} = await createScoringFixture();

  const app = await openGameDetail(family, teamId);

  expect(
    app.queryAllByRole('button', {name: /Keep score|Go live/}),
  ).toHaveLength(0);
});

test('turning scorekeeping off hides the score, the plays and Keep score', async () => {
  const {coach, teamId, sendChange} = await createScoringFixture();
  await sendChange(HOME_POINT);
  const app = await openGameDetail(coach, teamId);
  await app.findByText('Play by play');

  await writeDocuments({
    [getTeamPath(teamId)]: {features: {scorekeeping: false}},
  });

  await app.waitForTextRemoval('Play by play');
  expect(app.queryAllByText(/Keep score|1–0/)).toHaveLength(0);
});

test("live video hides its game's score and plays on the other screens", async () => {
  const {family, teamId, eventId, sendChange} = await createScoringFixture();
  await sendChange(HOME_POINT);
  await writeTeamDocuments(teamId, {
    broadcasts: [buildBroadcast({teamId, eventId})],
  });
  const app = await openGameDetail(family, teamId);
  await app.findByText('Play by play');

  await app.pressControl('Watch');
  await app.findByText('Score hidden');

  expect(
    app.queryAllByText(/Play by play|1–0/, {includeHiddenElements: true}),
  ).toHaveLength(0);
});

test("a final game shows each player's totals", async () => {
  const {family, teamId, otherPlayer, sendChanges} =
    await createScoringFixture();
  await sendChanges(
    {type: 'playerAction', playerId: otherPlayer.id, actionType: 'save'},
    FINAL,
  );

  const app = await openGameDetail(family, teamId);

  expect(
    await app.findByLabelText('#1 Noor Haddad, Saves: 1'),
  ).toBeOnTheScreen();
});

test("a final game keeps a removed player's totals", async () => {
  const {coach, family, teamId, otherPlayer, sendChanges} =
    await createScoringFixture();
  await sendChanges(
    {type: 'playerAction', playerId: otherPlayer.id, actionType: 'save'},
    FINAL,
  );
  await coach.callFunction('removePlayer', {teamId, playerId: otherPlayer.id});

  const app = await openGameDetail(family, teamId);

  expect(
    await app.findByLabelText('Former player, Saves: 1'),
  ).toBeOnTheScreen();
});

test("reopening a game on the game's page opens its Scoreboard", async () => {
  const {coach, teamId, sendChanges} = await createScoringFixture();
  await sendChanges(HOME_POINT, FINAL);
  const app = await openGameDetail(coach, teamId);

  await app.pressControl('Reopen game');
  await app.pressControl('Reopen');

  expect(await app.findByLabelText('Home score 1')).toBeOnTheScreen();
});

test('a game from an earlier day has no Go live', async () => {
  const {coach, teamId, eventId} = await createScoringFixture();
  const end = Date.now() - 2 * DAY_MS;
  await writeTeamDocuments(teamId, {
    events: [{id: eventId, start: end - HOUR_MS, end}],
  });
  const app = await renderApp({user: coach, teamId, windowSize: 'tablet'});

  await app.pressControl('Past', 'radio');
  await app.findByText('Keep score');

  expect(app.queryByText('Go live')).toBeNull();
});

test('a Player profile adds up the totals of the final games', async () => {
  const {family, teamId, linkedPlayer} = await createScoringFixture();
  const totalsByEventId = {first: {goal: 2}, second: {goal: 1}};
  await writeTeamDocuments(teamId, {
    playerStatistics: [
      {id: linkedPlayer.id, playerId: linkedPlayer.id, totalsByEventId},
    ],
  });
  const app = await renderApp({user: family, teamId});

  await app.openTab('Roster');
  await app.pressControl(/Maya Chen/);

  expect(await app.findByLabelText('Goals: 3')).toBeOnTheScreen();
});

test('a coach enters the result of an away game that nobody scored', async () => {
  const app = await openResultForm();

  await app.enterText('Riverside Hawks', '3');
  await app.enterText('Oak Park United', '1');
  await app.pressControl('Save result');

  expect(await app.findByText('W 3–1')).toBeOnTheScreen();
});

test('a game that starts in an hour offers no result entry', async () => {
  const {coach, teamId, eventId} = await createScoringFixture();
  const app = await openGameDetail(coach, teamId);
  const setStart = (start: number) =>
    writeTeamDocuments(teamId, {events: [{id: eventId, start}]});
  await setStart(Date.now() - HOUR_MS);
  await app.findByText('Enter result');

  await setStart(Date.now() + HOUR_MS);

  await app.waitForTextRemoval('Enter result');
});

test('an invalid result shows its errors on the fields', async () => {
  const app = await openResultForm();

  await app.enterText('Riverside Hawks', 'three');
  await app.pressControl('Save result');

  expect(
    await app.getField('Riverside Hawks').findByText('Enter a whole number.'),
  ).toBeOnTheScreen();
  expect(
    app.getField('Oak Park United').getByText('Fill this in.'),
  ).toBeOnTheScreen();
});
