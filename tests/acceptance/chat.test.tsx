import {readTeamCollection} from '../support/adminDatabase';
import {renderApp} from '../support/renderApp';
import {createEmptyTeamFixture} from '../support/teamFixture';

test('acceptance 10: a message sent in airplane mode is pending, then sent after reconnecting', async () => {
  const {family, teamId} = await createEmptyTeamFixture();
  const app = await renderApp({user: family, teamId});
  await app.openTab('Chat');
  await app.findByText('No messages yet.');
  app.device.setAirplaneMode(true);

  await app.enterText('Message', 'Parked by the north gate');
  await app.pressControl('Send');

  expect(await app.findByText('Parked by the north gate')).toBeOnTheScreen();
  expect(app.getByText('Pending')).toBeOnTheScreen();
  expect(app.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();

  app.device.setAirplaneMode(false);

  expect(await app.findByRole('img', {name: 'Sent'})).toBeOnTheScreen();
  expect(app.queryByText('Pending')).toBeNull();
  expect(await readTeamCollection(teamId, 'messages')).toMatchObject([
    {authorId: family.id, body: 'Parked by the north gate'},
  ]);
});
