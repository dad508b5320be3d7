import type {Page} from '@playwright/test';
import {readTeamCollection} from '../support/adminDatabase';
import {expect, test} from '../support/browserTest';
import {buildSeasonFeed} from '../support/importFixtures';
import {readInbox} from '../support/inbox';
import {pressButton, waitForText} from '../support/pageActions';
import {createEmptyTeamFixture} from '../support/teamFixture';
import {waitForNotificationDelivery} from '../support/waitForNotificationDelivery';

const EVENT_COUNT = 40;
const EVENT_INTERVAL_DAYS = 3;

/** The dev PushService writes each displayed notification to the console. */
function recordNotifications(page: Page): string[] {
  const notifications: string[] = [];
  page.on('console', message => {
    if (message.text().startsWith('Notification:')) {
      notifications.push(message.text());
    }
  });
  return notifications;
}

/** Four taps from the empty Schedule: three buttons and the file in the system's picker. */
async function importSeason(page: Page) {
  const feed = buildSeasonFeed(
    Array.from(
      {length: EVENT_COUNT},
      (_, index) => EVENT_INTERVAL_DAYS * (index + 1),
    ),
  );
  await pressButton(page, 'Import a schedule');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /Choose a file/),
  ]);
  await fileChooser.setFiles({
    name: 'season.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(feed),
  });
  await pressButton(page, `Import ${EVENT_COUNT} events`);
  await waitForText(page, `${EVENT_COUNT} events imported.`);
}

async function moveFirstGame(page: Page, startTime: string) {
  await pressButton(page, 'Edit event');
  await pressButton(page, /^Start time/);
  await page.getByLabel('Picker value').fill(startTime);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await waitForText(page, 'Event saved');
}

test('a coach imports a season and moves a game, and the family is notified once of each', async ({
  openApp,
}) => {
  const {coach, family, teamId} = await createEmptyTeamFixture();
  const familyPage = await openApp({user: family, teamId, windowSize: 'phone'});
  const notifications = recordNotifications(familyPage);
  await waitForText(familyPage, 'No events yet.');
  const coachPage = await openApp({user: coach, teamId});

  await importSeason(coachPage);
  await waitForNotificationDelivery(teamId);
  await moveFirstGame(coachPage, '14:00');
  await waitForNotificationDelivery(teamId);

  expect(await readTeamCollection(teamId, 'events')).toHaveLength(EVENT_COUNT);
  await expect(familyPage.getByText(/2:00 – .+PM/).first()).toBeVisible();
  await expect
    .poll(() => notifications)
    .toEqual([
      expect.stringContaining(`Riverside Hawks — ${EVENT_COUNT} events added`),
      expect.stringMatching(/Rovers 1 moved from .+ 10:00\sAM to .+ 2:00\sPM$/),
    ]);
  expect(await readInbox(family.email)).toMatchObject([
    {
      subject: expect.stringContaining('Riverside Hawks: Moved: vs Rovers 1, '),
      text: expect.stringMatching(/Now: .+ 2:00\sPM.+\nWas: .+ 10:00\sAM/),
    },
  ]);
});
