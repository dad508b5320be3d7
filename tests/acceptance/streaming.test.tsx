import {renderApp} from '../support/renderApp';
import {
  addFacebookPage,
  createStreamingFixture,
} from '../support/streamingFixture';
import {createTeamFixture} from '../support/teamFixture';

test('acceptance 7: a broadcaster without a usable destination has Start disabled and is prompted to connect one', async () => {
  const {teamId, coach, broadcaster} = await createTeamFixture();
  const destinationId = await addFacebookPage(coach, teamId);
  await coach.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });
  const app = await renderApp({
    user: broadcaster,
    teamId,
    windowSize: 'tablet',
  });

  await app.pressControl('Go live');

  expect(
    await app.findByText('Connect a destination to go live.'),
  ).toBeOnTheScreen();
  expect(app.getByRole('button', {name: 'Start'})).toBeDisabled();
});

test('acceptance 8: a Facebook Page shows the Live Producer instruction, and Start needs a stream key', async () => {
  const {teamId, broadcaster} = await createStreamingFixture();
  await addFacebookPage(broadcaster, teamId);
  const app = await renderApp({
    user: broadcaster,
    teamId,
    windowSize: 'tablet',
  });
  await app.pressControl('Go live');

  await app.pressControl(/^Hawks Families/, 'radio');

  expect(
    await app.findByText(
      'Set up and publish this broadcast in Facebook Live Producer on another device, then paste the stream key here.',
    ),
  ).toBeOnTheScreen();
  expect(app.getByRole('button', {name: 'Start'})).toBeDisabled();
  await app.enterText('Stream key', 'FB-1-0-key');
  expect(app.getByRole('button', {name: 'Start'})).toBeEnabled();
});

test('acceptance 9: a second broadcaster sees "Already live." while a broadcast is live', async () => {
  const {teamId, coach, broadcaster} = await createStreamingFixture();
  const firstApp = await renderApp({user: coach, teamId, windowSize: 'tablet'});
  await firstApp.pressControl('Go live');
  await firstApp.pressControl('Start');
  await firstApp.findByText(/^ON AIR/);
  const secondApp = await renderApp({
    user: broadcaster,
    teamId,
    windowSize: 'tablet',
  });

  await secondApp.pressControl('Go live');

  expect(await secondApp.findByText('Already live.')).toBeOnTheScreen();
});
