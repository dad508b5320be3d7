import {getTeamPath} from '../../domain/paths';
import {writeDocuments} from '../support/adminDatabase';
import {renderApp} from '../support/renderApp';
import {createTeamFixture} from '../support/teamFixture';

test('the Chat tab disappears when the chat feature is turned off', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await app.findByRole('tab', {name: 'Chat'});

  await writeDocuments({[getTeamPath(teamId)]: {features: {chat: false}}});

  await app.waitForTextRemoval('Chat');
  expect(app.getAllByRole('tab')).toHaveLength(4);
});

test('a restart in airplane mode opens the last team', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await app.findByRole('tab', {name: 'Schedule'});
  app.unmount();
  app.device.setAirplaneMode(true);

  const restartedApp = await renderApp({device: app.device});

  expect(
    await restartedApp.findByRole('button', {
      name: 'Riverside Hawks, switch team',
    }),
  ).toBeOnTheScreen();
});
