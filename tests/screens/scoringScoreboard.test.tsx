import {fireEvent, within} from '@testing-library/react-native';
import {writeTeamDocuments} from '../support/adminDatabase';
import {FINAL, HOME_POINT, NEXT_PERIOD} from '../support/localGame';
import {createScoringFixture} from '../support/scoringFixture';
import {openScoreboard} from '../support/scoringScreens';

test('a tap shows before the server receives it', async () => {
  const {scorekeeper, teamId} = await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);
  app.device.proxy.setMode('dropTraffic');

  await app.pressControl('Home +1');

  expect(app.getByLabelText('Home score 1')).toBeOnTheScreen();
});

test('quick taps all count, also when the scorekeeper leaves the screen at once', async () => {
  const {scorekeeper, teamId, waitForVersion} = await createScoringFixture({
    sport: 'basketball',
  });
  const app = await openScoreboard(scorekeeper, teamId);

  for (const name of ['Home +3', 'Home +2', 'Away +1', 'Home −1', 'Back']) {
    fireEvent.press(app.getByRole('button', {name}));
  }

  expect(await waitForVersion(4)).toMatchObject({homeScore: 4, awayScore: 1});
});

test('a tap whose response is lost scores once', async () => {
  const {scorekeeper, teamId, waitForVersion} = await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);
  app.device.proxy.setMode('dropResponses');
  await app.pressControl('Home +1');
  await app.pressControl('Away +1');
  await waitForVersion(1);

  app.device.setAirplaneMode(true);
  app.device.setAirplaneMode(false);

  expect(await waitForVersion(2)).toMatchObject({homeScore: 1, awayScore: 1});
});

test('an offline Scoreboard pauses its controls', async () => {
  const {scorekeeper, teamId} = await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);

  app.device.setAirplaneMode(true);

  expect(await app.findByText('Offline – changes paused.')).toBeOnTheScreen();
  expect(app.getByRole('button', {name: 'Home +1'})).toBeDisabled();
});

test('a goal with its player takes two taps', async () => {
  const {scorekeeper, teamId, linkedPlayer, waitForVersion} =
    await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl('#9 Maya Chen', 'radio');
  await app.pressControl('Goal');

  expect(await waitForVersion(1)).toMatchObject({
    homeScore: 1,
    playerTotals: {[linkedPlayer.id]: {goal: 1}},
  });
});

test('"Who scored?" credits an earlier goal', async () => {
  const {scorekeeper, teamId, sendChanges} = await createScoringFixture();
  await sendChanges(HOME_POINT, NEXT_PERIOD);
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl(/Who scored\?/);
  fireEvent.press(
    within(await app.findByLabelText('Who scored?')).getByRole('radio', {
      name: '#9 Maya Chen',
    }),
  );

  expect(await app.findByText('Goal · #9 Maya Chen')).toBeOnTheScreen();
  expect(app.getByLabelText('Home score 1')).toBeOnTheScreen();
});

test('Undo names each change that it reverses', async () => {
  const {scorekeeper, teamId, sendChanges, waitForVersion} =
    await createScoringFixture();
  await sendChanges(HOME_POINT, NEXT_PERIOD);
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl('Undo period change');
  await app.pressControl('Undo goal');

  expect(await waitForVersion(4)).toMatchObject({homeScore: 0, period: 1});
});

test('a confirmed Final locks the Scoreboard', async () => {
  const {scorekeeper, teamId, waitForVersion} = await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl('Final');
  await app.pressControl('End game');

  expect(await waitForVersion(1)).toMatchObject({isFinal: true});
  expect(app.queryByRole('button', {name: 'Home +1'})).toBeNull();
});

test('Final is a conflict when the score changes during its confirmation', async () => {
  const {coach, teamId, sendChange} = await createScoringFixture();
  const app = await openScoreboard(coach, teamId);
  await app.pressControl('Final');
  await sendChange(HOME_POINT);
  await app.findByLabelText('Home score 1', {includeHiddenElements: true});

  await app.pressControl('End game');

  expect(
    await app.findByText('Score was updated by someone else.'),
  ).toBeOnTheScreen();
});

test('a coach reopens a final game', async () => {
  const {coach, teamId, sendChange} = await createScoringFixture();
  const app = await openScoreboard(coach, teamId);
  await sendChange(FINAL);

  await app.pressControl('Reopen game');
  await app.pressControl('Reopen');

  expect(await app.findByRole('button', {name: 'Home +1'})).toBeEnabled();
});

test('a score is announced to screen readers', async () => {
  const {scorekeeper, teamId} = await createScoringFixture({
    name: 'Harbour Owls',
  });
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl('Home +1');

  expect(app.services.display.queueAnnouncement).toHaveBeenCalledWith(
    'Harbour Owls 1, Oak Park United 0, 1st half',
  );
});

test('a score plays a haptic effect', async () => {
  const {scorekeeper, teamId} = await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl('Home +1');

  expect(app.services.haptics.playEffect).toHaveBeenCalledWith('impact');
});

test('cancelling the game closes its Scoreboard controls', async () => {
  const {scorekeeper, teamId, eventId} = await createScoringFixture();
  const app = await openScoreboard(scorekeeper, teamId);

  await writeTeamDocuments(teamId, {
    events: [{id: eventId, status: 'cancelled'}],
  });

  expect(await app.findByText('This game is cancelled.')).toBeOnTheScreen();
});
