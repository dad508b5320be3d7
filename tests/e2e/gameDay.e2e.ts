import type {Page} from '@playwright/test';
import {TEST_PASSWORD} from '../../dev/testLogins';
import {expect, test} from '../support/browserTest';
import {readVideoState, waitForPlayback} from '../support/embeddedVideo';
import {createEmailAddress} from '../support/oneTimeCodes';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
  waitForText,
} from '../support/pageActions';
import {
  connectYouTubeChannel,
  stopStream,
  waitForElapsedSec,
} from '../support/streamingPageActions';

/** Long enough for the replay to be seen advancing before it ends. */
const MIN_STREAM_DURATION_SEC = 10;

async function signUp(page: Page, displayName: string) {
  await pressButton(page, 'Skip');
  await enterText(page, 'E-mail address', createEmailAddress());
  await enterText(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await enterText(page, 'Your name', displayName);
  await pressButton(page, 'Continue');
}

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await enterText(page, label, text);
  }
}

async function sendMessage(page: Page, text: string) {
  await enterText(page, 'Message', text);
  await pressButton(page, 'Send');
}

async function expectPlaybackToAdvance(page: Page) {
  const readPositionSec = async () => (await readVideoState(page)).positionSec;
  await waitForPlayback(page);
  const initialPositionSec = await readPositionSec();
  await expect.poll(readPositionSec).toBeGreaterThan(initialPositionSec + 1);
}

test('a coach and a family play a whole game day, from sign-up to the replay', async ({
  openApp,
}) => {
  const coachPage = await openApp();
  const familyPage = await openApp({windowSize: 'phone'});

  await test.step('the coach signs up and creates a team', async () => {
    await signUp(coachPage, 'Sam Rivera');
    await pressButton(coachPage, 'Create a team');
    await fillFields(coachPage, {
      'Team name': 'Riverside Hawks',
      Season: 'Spring',
    });
    await pressButton(coachPage, 'Create team');
    await waitForText(coachPage, 'Get your team ready');
  });

  await test.step('the coach adds a game', async () => {
    await pressButton(coachPage, 'New event');
    await enterText(coachPage, 'Opponent', 'Oak Park United');
    await pressButton(coachPage, 'Save');
    await waitForText(coachPage, 'Keep score');
  });

  await test.step('the coach adds two players', async () => {
    await openTab(coachPage, 'Roster');
    await pressButton(coachPage, 'Add a player');
    await fillFields(coachPage, {
      'First name': 'Maya',
      'Last name': 'Chen',
      'Jersey number': '9',
    });
    await pressButton(coachPage, 'Save and add another');
    await waitForText(coachPage, 'is on the roster.');
    await fillFields(coachPage, {
      'First name': 'Noor',
      'Last name': 'Haddad',
      'Jersey number': '1',
    });
    await pressButton(coachPage, 'Save');
    await waitForText(coachPage, '2 players');
  });

  await test.step('the coach connects YouTube', async () => {
    await openTab(coachPage, 'Team settings');
    await pressButton(coachPage, 'Destinations');
    await connectYouTubeChannel(coachPage, 'Hawks Game Day');
    await waitForText(coachPage, 'Hawks Game Day');
  });

  const inviteCode =
    await test.step('the coach copies the invite code', async () => {
      await pressButton(coachPage, 'Invite families');
      await pressButton(coachPage, 'Copy code');
      return coachPage.evaluate<string>('navigator.clipboard.readText()');
    });

  await test.step('the family signs up, joins and picks a player', async () => {
    await signUp(familyPage, 'Dana Chen');
    await pressButton(familyPage, 'Join a team');
    await enterText(familyPage, 'Invite code', inviteCode);
    await pressButton(familyPage, 'Join team');
    await pressButton(familyPage, 'Pick your player');
    await pressButton(familyPage, 'Choose Maya Chen');
    await waitForText(familyPage, 'Waiting for a coach or manager to confirm');
  });

  await test.step('the coach confirms the family', async () => {
    await openTab(coachPage, 'Roster');
    await pressButton(coachPage, 'Confirm Dana Chen as family of Maya Chen');
  });

  await test.step('the family answers, and the coach sees the total', async () => {
    await selectOption(familyPage, 'Maya Chen: Going');
    await openTab(coachPage, 'Schedule');
    await expect(coachPage.getByLabel('Going: 1', {exact: true})).toBeVisible();
  });

  await test.step('the family and the coach chat', async () => {
    await openTab(familyPage, 'Chat');
    await sendMessage(familyPage, 'Which kit today?');
    await openTab(coachPage, 'Chat');
    await waitForText(coachPage, 'Which kit today?');
    await sendMessage(coachPage, 'Blue, please.');
    await waitForText(familyPage, 'Blue, please.');
  });

  await test.step('the coach keeps score, and the family sees it', async () => {
    await openTab(coachPage, 'Schedule');
    await pressButton(coachPage, 'Keep score');
    await selectOption(coachPage, '#9 Maya Chen');
    await pressButton(coachPage, 'Goal');
    await pressButton(coachPage, 'Back');
    await openTab(familyPage, 'Schedule');
    await expect(
      familyPage.getByLabel('Riverside Hawks 1, Oak Park United 0, 1st half'),
    ).toBeVisible();
  });

  await test.step('the coach goes live, and the family watches', async () => {
    await pressButton(coachPage, 'Go live');
    await pressButton(coachPage, 'Start');
    await openTab(familyPage, 'Watch');
    await waitForText(familyPage, 'Live now');
    await pressButton(familyPage, 'Watch');
    await expectPlaybackToAdvance(familyPage);
    await pressButton(familyPage, 'Back');
  });

  await test.step('the coach ends the game and stops the stream', async () => {
    await pressButton(coachPage, 'Home +1');
    await pressButton(coachPage, /more scoring controls$/);
    await pressButton(coachPage, 'Final');
    await pressButton(coachPage, 'End game');
    await waitForText(coachPage, 'Reopen game');
    await pressButton(coachPage, 'Close');
    await waitForElapsedSec(coachPage, MIN_STREAM_DURATION_SEC);
    await stopStream(coachPage);
    await waitForText(familyPage, 'Nothing to watch yet.');
  });

  await test.step('the coach publishes the replay', async () => {
    await pressButton(coachPage, 'Review and publish');
    await pressButton(coachPage, 'Publish all');
  });

  await test.step('the family plays the replay', async () => {
    await pressButton(familyPage, /vs Oak Park United, Win/);
    await expectPlaybackToAdvance(familyPage);
  });
});
