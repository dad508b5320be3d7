import {fireEvent} from '@testing-library/react-native';
import {connectDevYouTubeChannel} from '../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../dev/servers/streaming/startDevBroadcast';
import {TEST_PASSWORD} from '../../dev/testLogins';
import {writeTeamDocuments} from '../support/adminDatabase';
import {buildEvent} from '../support/factories';
import {createEmailAddress} from '../support/oneTimeCodes';
import {renderApp} from '../support/renderApp';
import {createTeamFixture} from '../support/teamFixture';

test('acceptance 1: a new user creates a team, and the Team picker lists it with the role coach', async () => {
  const app = await renderApp();
  await app.pressControl('Skip');
  await app.pressControl('Sign up', 'radio');
  await app.enterText('E-mail address', createEmailAddress());
  await app.enterText('Password', TEST_PASSWORD);
  await app.pressControl('Create account');
  await app.enterText('Your name', 'Kim Novak');
  await app.pressControl('Continue');
  await app.findByText('Create or join a team.');

  await app.pressControl('Create a team');
  await app.enterText('Team name', 'Lakeside Otters');
  await app.enterText('Season', 'Winter 2027');
  await app.pressControl('Hockey', 'radio');
  await app.pressControl('Create team');
  await app.pressControl('Lakeside Otters, switch team');

  expect(
    await app.findByRole('button', {
      name: 'Lakeside Otters, Hockey · Winter 2027, Coach',
    }),
  ).toBeOnTheScreen();
});

test('acceptance 11: turning streaming off removes Go live and Live now for the other members', async () => {
  const {coach, broadcaster, family, teamId} = await createTeamFixture();
  const liveGame = buildEvent({
    teamId,
    title: 'vs Hillcrest',
    opponent: 'Hillcrest',
  });
  await writeTeamDocuments(teamId, {events: [liveGame]});
  const destinationId = await connectDevYouTubeChannel(coach, teamId);
  await startDevBroadcast(coach, {teamId, eventId: liveGame.id, destinationId});
  const broadcasterApp = await renderApp({user: broadcaster, teamId});
  await broadcasterApp.pressControl(/^vs Oak Park United/);
  await broadcasterApp.findByText('Go live');
  const familyApp = await renderApp({user: family, teamId});
  await familyApp.openTab('Watch');
  await familyApp.findByText('Live now');
  const coachApp = await renderApp({user: coach, teamId});
  await coachApp.openTab('Team settings');
  await coachApp.pressControl('Features');

  fireEvent(
    await coachApp.findByRole('switch', {name: 'Streaming'}),
    'valueChange',
    false,
  );
  await coachApp.pressControl('Turn off');

  await broadcasterApp.waitForTextRemoval('Go live');
  await familyApp.waitForTextRemoval('Live now');
});
