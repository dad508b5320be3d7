import {getTeamDocumentPath, getTeamPath} from '../../domain/paths';
import {
  deleteDocument,
  writeDocuments,
  writeTeamDocuments,
} from '../support/adminDatabase';
import {buildAvailability} from '../support/factories';
import {readDeviceStorage} from '../support/readDeviceStorage';
import {renderApp} from '../support/renderApp';
import {openScoreboard} from '../support/scoringScreens';
import {createTeamFixture, type TeamFixture} from '../support/teamFixture';
import type {TestDevice} from '../support/testDevice';
import {createMessage} from '../support/writeMessages';

let fixture: TeamFixture;

beforeEach(async () => {
  fixture = await createTeamFixture();
});

async function queueMessageOffline() {
  const {coach, family, teamId} = fixture;
  await createMessage({teamId, authorId: coach.id, body: 'Bring water.'});
  const app = await renderApp({user: family, teamId});
  await app.openTab('Chat');
  await app.findByText('Bring water.');
  app.device.setAirplaneMode(true);
  await app.enterText('Message', 'Running late');
  await app.pressControl('Send');
  return app;
}

function setChatEnabled(chat: boolean) {
  return writeDocuments({[getTeamPath(fixture.teamId)]: {features: {chat}}});
}

async function replaceStoredText(
  {storage}: TestDevice,
  text: string,
  replacement: string,
) {
  for (const key of await storage.getAllKeys()) {
    const json = (await storage.getItem(key)) ?? '';
    await storage.setItem(key, json.replace(text, replacement));
  }
}

test('a connection that passes no traffic pauses the Scoreboard', async () => {
  const app = await openScoreboard(fixture.scorekeeper, fixture.teamId);

  app.device.proxy.setMode('dropTraffic');

  expect(await app.findByText('Offline – changes paused.')).toBeOnTheScreen();
});

test("offline, an event's totals count an answer that only the Schedule received", async () => {
  const {family, teamId, game, linkedPlayer} = fixture;
  const app = await renderApp({user: family, teamId});
  await app.pressControl(/^vs Oak Park United/);
  await app.findByLabelText('Going: 0');
  await app.pressControl('Back');
  await writeTeamDocuments(teamId, {
    availability: [
      buildAvailability({
        eventId: game.id,
        playerId: linkedPlayer.id,
        status: 'going',
      }),
    ],
  });
  await app.findByRole('radio', {name: 'Maya Chen: Going', checked: true});
  app.device.setAirplaneMode(true);

  await app.pressControl(/^vs Oak Park United/);

  expect(await app.findByLabelText('Going: 1')).toBeOnTheScreen();
});

test('a message that is refused because chat is off gives the reason and can be sent again', async () => {
  const app = await queueMessageOffline();
  await setChatEnabled(false);
  app.device.setAirplaneMode(false);
  await app.findByText("1 change couldn't be sent.");
  await app.waitForTextRemoval('Chat');
  await setChatEnabled(true);
  await app.openTab('Chat');
  await app.findByText(
    'Not sent. A coach or manager has turned this off for the team.',
  );

  await app.pressControl('Retry');

  expect(await app.findByRole('img', {name: 'Sent'})).toBeOnTheScreen();
});

test('a removed member can read and discard their refused message', async () => {
  const {family, teamId} = fixture;
  const app = await queueMessageOffline();
  await deleteDocument(getTeamDocumentPath(teamId, 'memberships', family.id));
  app.device.setAirplaneMode(false);
  await app.findByText('Create or join a team.');
  await app.pressControl('Review');
  await app.findByText('Running late');
  await app.findByText("You're no longer a member of this team.");

  await app.pressControl('Discard');

  await app.waitForTextRemoval("1 change couldn't be sent.");
  expect(await readDeviceStorage(app.device)).not.toContain('Running late');
});

test('a reload rebuilds a cached document that crashes the app, and keeps the queue', async () => {
  const {device, unmount} = await queueMessageOffline();
  unmount();
  await replaceStoredText(device, '"features":', '"corrupt":');
  device.setAirplaneMode(false);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({
    device,
    services: {crashReporter: {recordError: jest.fn()}},
  });

  await app.pressControl('Reload Fieldlight');

  await app.openTab('Chat');
  expect(await app.findByText('Running late')).toBeOnTheScreen();
});
