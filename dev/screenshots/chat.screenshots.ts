import type {Page} from '@playwright/test';
import {DAY_MS, HOUR_MS} from '../../domain/common/time';
import {getTeamPath} from '../../domain/paths';
import {
  writeDocuments,
  writeTeamDocuments,
} from '../../tests/support/adminDatabase';
import {expect, test} from '../../tests/support/browserTest';
import {
  buildAnnouncement,
  buildMessage,
  buildMessageReport,
} from '../../tests/support/chatFactories';
import {buildMembership} from '../../tests/support/factories';
import {enterText, openTab, pressButton} from '../../tests/support/pageActions';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {
  createEmptyTeamFixture,
  createTeamFixture,
} from '../../tests/support/teamFixture';
import {createMessage, writeMessages} from '../../tests/support/writeMessages';
import {captureScreen, failQueries, suspendRequests} from './captureScreen';

async function closeSheet(page: Page, buttonName = 'Close') {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(0);
}

test('chat thread', async ({openApp}) => {
  const {family, coach, manager, teamId} = await createSeasonFixture();
  await writeTeamDocuments(teamId, {
    announcements: [buildAnnouncement({teamId, authorId: coach.id})],
  });
  await createMessage({
    teamId,
    authorId: manager.id,
    body: 'The snack rota is at example.com/hawks-snacks',
  });
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Chat');
  await expect(page.getByText('6 members')).toBeVisible();
  await captureScreen(page, 'chat', 'thread');

  await page.context().setOffline(true);
  await enterText(page, 'Message', 'Parked by the north gate');
  await pressButton(page, 'Send');
  await captureScreen(page, 'chat', 'offline');

  await writeDocuments({[getTeamPath(teamId)]: {features: {chat: false}}});
  await page.context().setOffline(false);
  await expect(page.getByRole('tab', {name: /^Chat/})).toBeHidden();
  await expect(page.getByRole('button', {name: 'Review'})).toBeVisible();
  await writeDocuments({[getTeamPath(teamId)]: {features: {chat: true}}});
  await openTab(page, 'Chat');
  await expect(page.getByText(/^Not sent\./)).toBeVisible();
  await captureScreen(page, 'chat', 'refused');
});

test('refused writes', async ({openApp}) => {
  const {family, teamId, game} = await createTeamFixture();
  const page = await openApp({user: family, teamId});
  const answer = page.getByRole('radio', {name: 'Maya Chen: Going'});
  await expect(answer).toBeVisible();
  await page.context().setOffline(true);
  await answer.click();
  await openTab(page, 'Chat');
  await enterText(page, 'Message', 'We can take two more players on Saturday.');
  await pressButton(page, 'Send');
  await writeTeamDocuments(teamId, {
    events: [{id: game.id, status: 'cancelled'}],
  });
  await writeDocuments({[getTeamPath(teamId)]: {features: {chat: false}}});
  await page.context().setOffline(false);
  await expect(page.getByRole('tab', {name: /^Chat/})).toBeHidden();
  await expect(page.getByText("2 changes couldn't be sent.")).toBeVisible();
  await pressButton(page, 'Review');
  await captureScreen(page, 'not-sent', 'list');
});

test('chat sheets', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  await writeTeamDocuments(teamId, {
    announcements: [buildAnnouncement({teamId, authorId: coach.id})],
  });
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await openTab(page, 'Chat');
  await pressButton(page, /Pinned by/);
  await captureScreen(page, 'chat', 'announcement', [
    'phone',
    'tabletPortrait',
  ]);
  await closeSheet(page);

  await pressButton(page, /ride home/);
  await captureScreen(page, 'chat', 'message-options');
  await pressButton(page, 'Report message');
  await captureScreen(page, 'chat', 'report');
  await closeSheet(page);

  await pressButton(page, /ride home/);
  await pressButton(page, /^Block /);
  await closeSheet(page, 'Block');
  await pressButton(page, 'More options');
  await pressButton(page, 'Blocked members');
  await captureScreen(page, 'chat', 'blocked-members');
});

test('empty chat and announcement form', async ({openApp}) => {
  const {coach, teamId} = await createEmptyTeamFixture({color: 'green'});
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Chat');
  await expect(page.getByText('No messages yet.')).toBeVisible();
  await captureScreen(page, 'chat', 'empty');

  await pressButton(page, 'Announce');
  await pressButton(page, 'Pin and notify the team');
  await captureScreen(page, 'announcement-form', 'invalid');

  await page
    .getByRole('textbox')
    .fill('Saturday is on Field 4, behind the school.');
  await page.context().setOffline(true);
  await pressButton(page, 'Pin and notify the team');
  await expect(page.getByText('Internet connection required.')).toBeVisible();
  await captureScreen(page, 'announcement-form', 'offline');

  await page.context().setOffline(false);
  await expect(page.getByText(/^You're offline/)).toHaveCount(0);
  await suspendRequests(page, 'functions');
  await pressButton(page, 'Pin and notify the team');
  await captureScreen(page, 'announcement-form', 'saving');
});

test('loading chat and reports', async ({openApp}) => {
  const {coach, teamId} = await createEmptyTeamFixture({
    features: {chat: false, streaming: true, scorekeeping: true},
  });
  const page = await openApp({user: coach, teamId});
  await expect(page.getByRole('tab', {name: 'Schedule'})).toBeVisible();
  // Only the request that starts the messages listener stays unanswered, so the feature toggle arrives.
  await page.route(/Firestore\/Listen/, async route => {
    if (!route.request().postData()?.includes('messages')) {
      await route.continue();
    }
  });
  await writeDocuments({[getTeamPath(teamId)]: {features: {chat: true}}});
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat', 'loading');

  await pressButton(page, 'More options');
  await pressButton(page, 'Reported messages');
  await captureScreen(page, 'message-reports', 'loading');

  await page.context().setOffline(true);
  await captureScreen(page, 'message-reports', 'offline');
});

test('chat of a large team with the longest text', async ({openApp}) => {
  const {family, coach, teamId} = await createEmptyTeamFixture({
    color: 'maroon',
  });
  const author = buildMembership({
    teamId,
    role: 'manager',
    displayName: 'Alexandria Montgomery-Featherstonehaugh de la Cruz-Whitfield',
  });
  const longText = 'Please label every bottle, coat and pair of boots. '
    .repeat(39)
    .trim();
  await writeTeamDocuments(teamId, {
    memberships: [
      author,
      ...Array.from({length: 393}, () => buildMembership({teamId})),
    ],
    announcements: [
      buildAnnouncement({teamId, authorId: author.userId, body: longText}),
    ],
  });
  await writeMessages([
    ...Array.from({length: 200}, (_, index) =>
      buildMessage({
        teamId,
        authorId: coach.id,
        body: `Update ${200 - index}`,
        sentAt: Date.now() - DAY_MS - index * HOUR_MS,
      }),
    ),
    buildMessage({
      teamId,
      authorId: author.userId,
      body: longText,
      sentAt: Date.now() - 2 * HOUR_MS,
    }),
    buildMessage({
      teamId,
      authorId: coach.id,
      body: '',
      deleted: true,
      sentAt: Date.now() - HOUR_MS,
    }),
    buildMessage({
      teamId,
      authorId: author.userId,
      body: `https://example.com/${'registration'.repeat(9)}`,
    }),
  ]);
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Chat');
  await expect(page.getByText('400 members')).toBeVisible();
  await enterText(page, 'Message', `${longText} Thank you all very much!`);
  await captureScreen(page, 'chat', 'longest-text');

  await enterText(page, 'Message', '');
  await page.mouse.move(400, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    expect(await page.getByText('Update 160').count()).toBe(1);
  }).toPass({intervals: [200], timeout: 30_000});
  await captureScreen(page, 'chat', 'history');
  await pressButton(page, 'Go to the latest message');
  await expect(page.getByRole('link')).toBeInViewport();
});

test('message reports', async ({openApp}) => {
  const {coach, family, manager, unlinkedFamily, teamId} =
    await createSeasonFixture();
  const page = await openApp({user: manager, teamId});
  await openTab(page, 'Chat');
  await pressButton(page, 'More options');
  await pressButton(page, 'Reported messages');
  await expect(page.getByText('Nothing to review.')).toBeVisible();
  await captureScreen(page, 'message-reports', 'empty');

  const message = await createMessage({
    teamId,
    authorId: unlinkedFamily.id,
    body: 'Half-price boots this week only at my shop. Message me for a code!',
  });
  await writeTeamDocuments(teamId, {
    messageReports: [
      buildMessageReport(message, {submittedBy: family.id, createdAt: 1}),
      buildMessageReport(message, {
        submittedBy: coach.id,
        reason: 'inappropriate',
      }),
      buildMessageReport(message, {
        messageId: 'deleted',
        submittedBy: family.id,
        reason: 'bullying',
      }),
    ],
  });
  await expect(page.getByRole('button', {name: 'Dismiss'})).toBeVisible();
  await captureScreen(page, 'message-reports', 'list');

  await pressButton(page, 'Back');
  await captureScreen(page, 'chat', 'with-reports');

  await pressButton(page, 'Review');
  await writeTeamDocuments(teamId, {
    memberships: [{id: manager.id, role: 'family'}],
  });
  await expect(page.getByRole('button', {name: 'Dismiss'})).toBeHidden();
  await captureScreen(page, 'message-reports', 'not-permitted');
});

test('chat and reports that fail to load', async ({openApp}) => {
  const {coach, teamId} = await createEmptyTeamFixture();
  const page = await openApp({user: coach, teamId});
  await failQueries(page, '(messages|messageReports)');
  await openTab(page, 'Chat');
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureScreen(page, 'chat', 'error');

  await pressButton(page, 'More options');
  await pressButton(page, 'Reported messages');
  await captureScreen(page, 'message-reports', 'error');
});
