import {fireEvent, within} from '@testing-library/react-native';
import {connectDevYouTubeChannel} from '../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../dev/servers/streaming/startDevBroadcast';
import {readTeamDocument} from '../support/adminDatabase';
import {renderApp} from '../support/renderApp';
import {createTeamFixture} from '../support/teamFixture';

test('acceptance 12: a replay that a coach publishes after the broadcast appears under Replays and plays', async () => {
  const {coach, family, teamId, game} = await createTeamFixture();
  const destinationId = await connectDevYouTubeChannel(coach, teamId);
  const broadcastId = await startDevBroadcast(coach, {
    teamId,
    eventId: game.id,
    destinationId,
    title: 'Cup final',
  });
  const broadcast = await readTeamDocument(teamId, 'broadcasts', broadcastId);
  await coach.callFunction('endBroadcast', {teamId, broadcastId});
  const familyApp = await renderApp({user: family, teamId});
  await familyApp.openTab('Watch');
  await familyApp.findByText('Nothing to watch yet.');
  const coachApp = await renderApp({user: coach, teamId});

  await coachApp.openTab('Watch');
  await coachApp.pressControl(/^Review and publish/);
  await coachApp.pressControl(/^1 draft/);
  await coachApp.pressControl('Publish all');
  const replaysSection = within(
    await familyApp.findByTestId('section:Replays'),
  );
  fireEvent.press(replaysSection.getByRole('button', {name: /^Cup final/}));

  expect(
    await familyApp.findByText(`Playing ${broadcast?.playbackId} from 0 s`),
  ).toBeOnTheScreen();
});
