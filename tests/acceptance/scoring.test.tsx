import {fireEvent, screen} from '@testing-library/react-native';
import {writeTeamDocuments} from '../support/adminDatabase';
import {createScoringFixture} from '../support/scoringFixture';
import {openScoreboard} from '../support/scoringScreens';

const CONFLICT_MESSAGE = 'Score was updated by someone else.';

test('acceptance 5: away −1 leaves a live game at 0–0', async () => {
  const {scorekeeper, teamId, eventId, waitForVersion} =
    await createScoringFixture();
  await writeTeamDocuments(teamId, {events: [{id: eventId, status: 'live'}]});
  const app = await openScoreboard(scorekeeper, teamId);

  await app.pressControl('Away −1');
  // Changes are sent in order, so the arrival of this one shows that the tap above changed nothing.
  await app.pressControl('Next period');

  expect(await waitForVersion(1)).toMatchObject({
    homeScore: 0,
    awayScore: 0,
    period: 2,
  });
  expect(app.getByLabelText('Home score 0')).toBeOnTheScreen();
  expect(app.getByLabelText('Away score 0')).toBeOnTheScreen();
});

test('acceptance 6: of two changes from one version, one succeeds and the other shows the conflict with the refreshed score', async () => {
  const {coach, scorekeeper, teamId, waitForVersion} =
    await createScoringFixture();
  const homeScorerApp = await openScoreboard(coach, teamId);
  const awayScorerApp = await openScoreboard(scorekeeper, teamId);

  // No await separates the taps, so neither app can receive the other's change first.
  fireEvent.press(homeScorerApp.getByRole('button', {name: 'Home +1'}));
  fireEvent.press(awayScorerApp.getByRole('button', {name: 'Away +1'}));

  expect(await screen.findAllByText(CONFLICT_MESSAGE)).toHaveLength(1);
  const {homeScore, awayScore} = await waitForVersion(1);
  const refusedApp = homeScore === 1 ? awayScorerApp : homeScorerApp;
  expect(homeScore + awayScore).toBe(1);
  expect(refusedApp.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(
    await refusedApp.findByLabelText(`Home score ${homeScore}`),
  ).toBeOnTheScreen();
  expect(
    await refusedApp.findByLabelText(`Away score ${awayScore}`),
  ).toBeOnTheScreen();
});
