import {fireEvent} from '@testing-library/react-native';
import {
  createFakeNotificationCenter,
  type FakeNotificationCenter,
} from '../../dev/fakes/createFakeNotificationCenter';
import {DAY_MS, HOUR_MS} from '../../domain/common/time';
import {
  summarizeEvent,
  type NotificationContent,
} from '../../domain/notifications/models';
import {getTeamDocumentPath} from '../../domain/paths';
import {createPushService} from '../../src/services/notifications/createPushService';
import {deleteDocument, writeTeamDocuments} from '../support/adminDatabase';
import {deliverNotificationJob} from '../support/deliverNotificationJob';
import {buildAvailability} from '../support/factories';
import {renderApp} from '../support/renderApp';
import {buildBroadcast} from '../support/streamingFactories';
import {
  createEmptyTeamFixture,
  createTeamFixture,
  type TeamFixture,
} from '../support/teamFixture';
import {waitUntil} from '../support/waitUntil';
import {createMessage} from '../support/writeMessages';

let fixture: TeamFixture;
let center: FakeNotificationCenter;
let displayedBodies: string[];

beforeEach(async () => {
  fixture = await createTeamFixture();
  displayedBodies = [];
  center = createFakeNotificationCenter({
    onDisplay: ({body}) => displayedBodies.push(body),
  });
});

async function startApp(
  options: Parameters<typeof renderApp>[0] = {
    user: fixture.family,
    teamId: fixture.teamId,
  },
) {
  const app = await renderApp({
    ...options,
    services: {
      createPushService: context => createPushService(context, center),
    },
  });
  await app.findByRole('tab', {name: 'Schedule'});
  return app;
}

function sendNotification(content: NotificationContent) {
  return deliverNotificationJob({
    teamId: fixture.teamId,
    content,
    recipientUserIds: [fixture.family.id],
  });
}

function findAlert(text: string) {
  return waitUntil(async () =>
    (await center.listDisplayedAlerts()).find(({body}) => body.includes(text)),
  );
}

function waitForReminderCount(expectedCount: number) {
  return waitUntil(
    async () => (await center.listReminders()).length === expectedCount,
  );
}

describe('alerts', () => {
  test('a restart shows what arrived meanwhile, and nothing twice', async () => {
    const app = await startApp();
    await sendNotification({kind: 'announcement', body: 'First'});
    await findAlert('First');
    app.unmount();
    await sendNotification({kind: 'announcement', body: 'Second'});

    await startApp({device: app.device});

    await findAlert('Second');
    expect(displayedBodies).toEqual([
      'Announcement: First',
      'Announcement: Second',
    ]);
  });

  test('a pressed alert opens its event', async () => {
    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.game.id, notes: 'Park by the gate.'}],
    });
    const app = await startApp();
    await sendNotification({
      kind: 'replyNeeded',
      event: summarizeEvent(fixture.game),
    });

    center.pressAlert(await findAlert('Reply needed'));

    expect(await app.findByText('Park by the gate.')).toBeOnTheScreen();
  });

  test("a pressed chat alert of another team opens that team's chat", async () => {
    const {teamId, coach} = await createEmptyTeamFixture(
      {name: 'Hill Owls'},
      fixture,
    );
    const app = await startApp();
    await waitForReminderCount(1);
    await createMessage({teamId, authorId: coach.id, body: 'Bring water.'});

    center.pressAlert(await findAlert(`${coach.displayName}: Bring water.`));

    expect(await app.findByText('Bring water.')).toBeOnTheScreen();
    expect(app.getByText('Hill Owls')).toBeOnTheScreen();
  });

  test('opening the chat removes its alert', async () => {
    const app = await startApp();
    await waitForReminderCount(1);
    await createMessage({
      teamId: fixture.teamId,
      authorId: fixture.coach.id,
      body: 'Bring water.',
    });
    await findAlert('Bring water.');

    await app.openTab('Chat');

    await waitUntil(
      async () => (await center.listDisplayedAlerts()).length === 0,
    );
  });

  test('the final score is withheld while its live video is open', async () => {
    const {teamId, game} = fixture;
    const event = summarizeEvent(game);
    const broadcast = buildBroadcast({teamId, eventId: game.id});
    await writeTeamDocuments(teamId, {broadcasts: [broadcast]});
    const app = await startApp();
    await sendNotification({kind: 'liveNow', event, broadcastId: broadcast.id});
    center.pressAlert(await findAlert('Live now'));
    await app.findByRole('button', {name: 'Back'});

    await sendNotification({
      kind: 'finalScore',
      event,
      result: {teamScore: 2, opponentScore: 1},
    });
    await sendNotification({kind: 'announcement', body: 'Well played'});

    await findAlert('Well played');
    expect(displayedBodies).not.toContainEqual(
      expect.stringContaining('Final'),
    );
  });
});

describe("another team's alert, pressed while a form is open,", () => {
  async function openFormAndReceiveAlert() {
    const {teamId} = await createEmptyTeamFixture({name: 'Hill Owls'}, fixture);
    const app = await startApp({user: fixture.coach, teamId: fixture.teamId});
    await app.openTab('Chat');
    await app.pressControl('Announce');
    await deliverNotificationJob({
      teamId,
      content: {kind: 'memberJoined', displayName: 'Erik Lind'},
    });
    return {app, alert: await findAlert('Erik Lind joined')};
  }

  test('opens its screen if the form is unchanged', async () => {
    const {app, alert} = await openFormAndReceiveAlert();

    center.pressAlert(alert);

    expect(await app.findByText('Erik Lind')).toBeOnTheScreen();
  });

  test('asks before typed text is discarded', async () => {
    const {app, alert} = await openFormAndReceiveAlert();
    await app.enterText('What should everyone know?', 'Photos are on');

    center.pressAlert(alert);

    expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
    await app.pressControl('Keep editing');
    expect(await app.findByDisplayValue('Photos are on')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('a moved event is rescheduled, and its text states no time or location', async () => {
    await startApp();
    await waitForReminderCount(1);
    const start = fixture.game.start + 5 * DAY_MS;

    await writeTeamDocuments(fixture.teamId, {
      events: [{id: fixture.game.id, start, end: start + HOUR_MS}],
    });

    await waitForReminderCount(2);
    expect(await center.listReminders()).toMatchObject([
      {
        triggerAt: start - 2 * HOUR_MS,
        body: "vs Oak Park United: open Fieldlight for today's details.",
      },
      {
        triggerAt: start - 2 * DAY_MS,
        body: 'vs Oak Park United: have you replied? Open Fieldlight to answer.',
      },
    ]);
  });

  test('muting them in Team settings cancels them', async () => {
    const app = await startApp();
    await waitForReminderCount(1);
    await app.openTab('Team settings');
    await app.pressControl(/^Notifications/);

    fireEvent(
      await app.findByRole('switch', {name: 'Event reminders'}),
      'valueChange',
      false,
    );

    await waitForReminderCount(0);
  });

  test('removal from the team cancels them', async () => {
    await startApp();
    await waitForReminderCount(1);

    await deleteDocument(
      getTeamDocumentPath(fixture.teamId, 'memberships', fixture.family.id),
    );

    await waitForReminderCount(0);
  });

  test('granting permission schedules them', async () => {
    const {teamId, game, linkedPlayer} = fixture;
    await writeTeamDocuments(teamId, {
      availability: [
        buildAvailability({eventId: game.id, playerId: linkedPlayer.id}),
      ],
    });
    center = createFakeNotificationCenter({isPermitted: false});
    const app = await startApp();

    await app.pressControl('Turn on notifications');

    await waitForReminderCount(1);
  });
});
