import {fireEvent} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {addFacebookPage} from '../support/streamingFixture';
import {createTeamFixture, type TeamFixture} from '../support/teamFixture';

async function openDestinations({coach, teamId}: TeamFixture) {
  const app = await renderApp({user: coach, teamId});
  await app.openTab('Team settings');
  await app.pressControl(/^Destinations/);

  async function turnOnSwitch(name: string) {
    fireEvent(await app.findByRole('switch', {name}), 'valueChange', true);
  }

  return {app, turnOnSwitch};
}

test('a coach approves a shared destination', async () => {
  const fixture = await createTeamFixture();
  const {broadcaster, teamId} = fixture;
  const destinationId = await addFacebookPage(broadcaster, teamId);
  await broadcaster.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });
  const {app, turnOnSwitch} = await openDestinations(fixture);

  await turnOnSwitch('Approved for the team');

  expect(await app.findByText('Team approved')).toBeOnTheScreen();
});

test('a destination that a coach shares is approved', async () => {
  const fixture = await createTeamFixture();
  await addFacebookPage(fixture.coach, fixture.teamId);
  const {app, turnOnSwitch} = await openDestinations(fixture);

  await turnOnSwitch('Share with the team');

  expect(await app.findByText('Team approved')).toBeOnTheScreen();
});
