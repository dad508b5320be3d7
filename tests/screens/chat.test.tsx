import {fireEvent, waitFor} from '@testing-library/react-native';
import {waitForPendingWrites} from 'firebase/firestore';
import {DeviceEventEmitter} from 'react-native';
import type {ApiUser} from '../../dev/apiClient';
import * as links from '../../domain/chat/links';
import {DAY_MS} from '../../domain/common/time';
import {readTeamCollection, writeTeamDocuments} from '../support/adminDatabase';
import {buildAnnouncement, buildMessage} from '../support/chatFactories';
import {readDeviceStorage} from '../support/readDeviceStorage';
import {renderApp, type TestApp} from '../support/renderApp';
import {
  createEmptyTeamFixture,
  type EmptyTeamFixture,
} from '../support/teamFixture';
import {waitUntil} from '../support/waitUntil';
import {createMessage, writeMessages} from '../support/writeMessages';

let fixture: EmptyTeamFixture;

beforeEach(async () => {
  fixture = await createEmptyTeamFixture();
});

async function openChat(user: ApiUser) {
  const app = await renderApp({user, teamId: fixture.teamId});
  await app.openTab('Chat');
  return app;
}

function postMessage(author: ApiUser, body: string, sentAt = Date.now()) {
  return createMessage({
    teamId: fixture.teamId,
    authorId: author.id,
    body,
    sentAt,
  });
}

function writeMoreThanOnePage() {
  const {coach, teamId} = fixture;
  return writeMessages(
    Array.from({length: 55}, (_, index) =>
      buildMessage({
        teamId,
        authorId: coach.id,
        body: `Update ${index}`,
        sentAt: Date.now() - DAY_MS + index,
      }),
    ),
  );
}

function waitForStoredText(app: TestApp, text: string) {
  return waitUntil(async () =>
    (await readDeviceStorage(app.device)).includes(text),
  );
}

/** FlashList's Jest set-up measures the list as 900 high and each row as 100, so one page is 5000 high. */
function scrollThread(app: TestApp, offsetY: number) {
  fireEvent.scroll(app.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: {y: offsetY},
      contentSize: {height: 5000},
      layoutMeasurement: {height: 900},
    },
  });
}

async function openChatAtEndOfPage() {
  const app = await openChat(fixture.family);
  await waitForStoredText(app, 'Update 10');
  await app.findByText('Show earlier messages');
  // The list scrolls to its end when the page arrives, but Jest's ScrollView reports no scroll event.
  scrollThread(app, 4100);
  return app;
}

describe('thread', () => {
  test('the tab counts unread messages until it is opened', async () => {
    await postMessage(fixture.coach, 'Bring water.');
    await postMessage(fixture.manager, 'And a coat.');
    const app = await renderApp({user: fixture.family, teamId: fixture.teamId});

    await app.pressControl('Chat, 2 unread', 'tab');

    expect(await app.findByLabelText('Chat')).toBeSelected();
  });

  test('each day starts with a separator', async () => {
    await postMessage(
      fixture.coach,
      'Welcome.',
      Date.parse('2020-03-07T20:00:00Z'),
    );
    await postMessage(fixture.coach, 'Bring water.');

    const app = await openChat(fixture.family);

    expect(
      await app.findByRole('heading', {name: 'Sat, Mar 7, 2020'}),
    ).toBeOnTheScreen();
    expect(app.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  });

  test('a link opens in the browser', async () => {
    await postMessage(fixture.coach, 'Sign up at https://example.com/snacks.');
    const app = await openChat(fixture.family);

    fireEvent.press(await app.findByRole('link'));

    expect(app.services.externalApps.openUrl).toHaveBeenCalledWith(
      'https://example.com/snacks',
    );
  });

  test('earlier messages load on request', async () => {
    await writeMoreThanOnePage();
    const app = await openChat(fixture.family);
    await waitForStoredText(app, 'Update 10');

    await app.pressControl('Show earlier messages');

    await app.waitForTextRemoval('Show earlier messages');
  });

  test('a new message does not remove the oldest loaded one', async () => {
    await writeMoreThanOnePage();
    const app = await openChatAtEndOfPage();
    await postMessage(fixture.coach, 'Bring water.');
    await app.findByText('Bring water.');
    app.device.setAirplaneMode(true);

    // FlashList ignores scroll events for 100 ms after rows are prepended.
    await waitFor(() => {
      scrollThread(app, 0);
      expect(app.getByText('Update 5')).toBeOnTheScreen();
    });
  });

  test('a new message does not render the earlier rows again', async () => {
    await writeMoreThanOnePage();
    await postMessage(fixture.manager, 'Bring water.');
    const app = await openChatAtEndOfPage();
    await app.findByText(fixture.manager.displayName);
    // Each render of a row splits its text.
    const splitLinks = jest.spyOn(links, 'splitLinks');

    await postMessage(fixture.coach, 'And a coat.');

    await app.findByText('And a coat.');
    expect(splitLinks).toHaveBeenCalledWith('And a coat.');
    expect(splitLinks).not.toHaveBeenCalledWith(
      expect.stringMatching(/^(Bring water|Update [45]\d)/),
    );
  });
});

describe('stored copy', () => {
  test('an app start keeps the history that Chat has loaded', async () => {
    await writeMoreThanOnePage();
    const app = await openChat(fixture.family);
    await waitForStoredText(app, 'Update 10');
    app.unmount();
    await postMessage(fixture.coach, 'Bring water.');

    const restartedApp = await renderApp({device: app.device});

    await waitForStoredText(restartedApp, 'Bring water.');
    expect(await readDeviceStorage(app.device)).toContain('Update 10');
  });

  test('authors are named offline on a device that has never opened Chat', async () => {
    const {coach, family, teamId} = fixture;
    await postMessage(coach, 'Bring water.');
    const app = await renderApp({user: family, teamId});
    await waitForStoredText(app, coach.displayName);
    app.device.setAirplaneMode(true);

    await app.openTab('Chat');

    expect(await app.findByText(coach.displayName)).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('a message that is too long stays in the field with its error', async () => {
    const app = await openChat(fixture.family);
    const body = 'a'.repeat(2001);

    await app.enterText('Message', body);

    expect(app.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Send'})).toBeDisabled();
    expect(app.getByLabelText('Message')).toHaveDisplayValue(body);
  });

  test("a phone's keyboard hides the banners above the thread", async () => {
    const {coach, family, teamId} = fixture;
    await writeTeamDocuments(teamId, {
      announcements: [buildAnnouncement({teamId, authorId: coach.id})],
    });
    const app = await openChat(family);
    await app.findByText(/^Pinned by/);

    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 336}});

    await app.waitForTextRemoval(/^Pinned by/);
  });

  test('a draft survives a restart', async () => {
    const app = await openChat(fixture.family);
    await app.enterText('Message', 'Can anyone');
    app.unmount();

    const restartedApp = await renderApp({device: app.device});
    await restartedApp.openTab('Chat');

    expect(
      await restartedApp.findByDisplayValue('Can anyone'),
    ).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  test('an author erases their own message', async () => {
    await postMessage(fixture.family, 'Wrong team');
    const app = await openChat(fixture.family);

    await app.pressControl(/Wrong team/);
    await app.pressControl('Delete message');
    await app.pressControl('Delete');

    expect(await app.findByText('Message deleted')).toBeOnTheScreen();
    await waitForPendingWrites(app.services.firebase.openFirestore());
    expect(await readTeamCollection(fixture.teamId, 'messages')).toMatchObject([
      {body: ''},
    ]);
  });

  test("a family member cannot erase or pin another member's message", async () => {
    await postMessage(fixture.coach, 'Bring water.');
    const app = await openChat(fixture.family);

    await app.pressControl(/Bring water/);

    await app.findByRole('button', {name: 'Report message'});
    expect(
      app.queryByRole('button', {name: /^(Delete|Remove|Pin) /}),
    ).toBeNull();
  });

  test('a coach removes a reported message from the review list', async () => {
    await postMessage(fixture.unlinkedFamily, 'Cheap watches');
    const familyApp = await openChat(fixture.family);
    const coachApp = await openChat(fixture.coach);
    await familyApp.pressControl(/Cheap watches/);
    await familyApp.pressControl('Report message');
    await familyApp.pressControl('Spam or advertising');

    await coachApp.pressControl('Review');
    await coachApp.pressControl('Remove message');
    await coachApp.pressControl('Remove');

    expect(await coachApp.findByText('Nothing to review.')).toBeOnTheScreen();
    expect(await familyApp.findByText('Message deleted')).toBeOnTheScreen();
  });

  test("a blocked member's messages are hidden until they are unblocked", async () => {
    await postMessage(fixture.unlinkedFamily, 'Cheap watches');
    const app = await openChat(fixture.family);
    await app.pressControl(/Cheap watches/);
    await app.pressControl('Block Erik Lind');
    await app.pressControl('Block');
    await app.waitForTextRemoval('Cheap watches');

    await app.pressControl('More options');
    await app.pressControl('Blocked members');
    await app.pressControl('Unblock Erik Lind');
    await app.pressControl('Close');

    expect(await app.findByText('Cheap watches')).toBeOnTheScreen();
  });
});

test("a coach's announcement is pinned for a family", async () => {
  const familyApp = await openChat(fixture.family);
  const coachApp = await openChat(fixture.coach);

  await coachApp.pressControl('Announce');
  await coachApp.enterText(
    'What should everyone know?',
    'Photos are on Sunday.',
  );
  await coachApp.pressControl('Pin and notify the team');

  expect(await familyApp.findByText('Photos are on Sunday.')).toBeOnTheScreen();
  expect(
    familyApp.getByText(`Pinned by ${fixture.coach.displayName}`),
  ).toBeOnTheScreen();
});
