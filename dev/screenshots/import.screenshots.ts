import type {Page} from '@playwright/test';
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {test, type OpenApp} from '../../tests/support/browserTest';
import {
  buildSeasonFeed,
  previewText,
  readSample,
} from '../../tests/support/importFixtures';
import {createEmptyTeamFixture} from '../../tests/support/teamFixture';
import {captureScreen, failQueries, suspendRequests} from './captureScreen';
import {pressButton} from '../../tests/support/pageActions';

async function openImport(openApp: OpenApp, tabName: 'Schedule' | 'Roster') {
  const fixture = await createEmptyTeamFixture();
  const page = await openApp({user: fixture.coach, teamId: fixture.teamId});
  await page.getByRole('tab', {name: tabName}).click();
  await pressButton(page, `Import a ${tabName.toLowerCase()}`);
  return {...fixture, page};
}

async function chooseFile(page: Page, name: string, text = readSample(name)) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a file/);
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});
}

test('import sources', async ({openApp}) => {
  const {page} = await openImport(openApp, 'Schedule');
  await captureScreen(page, 'import', 'sources');

  await chooseFile(page, 'season.xlsx', '');
  await captureScreen(page, 'import', 'workbook');

  await pressButton(page, /Paste from a spreadsheet/);
  await captureScreen(page, 'import', 'paste');
  await pressButton(page, 'Close');

  await suspendRequests(page, 'firestore');
  await chooseFile(page, 'schedule-feed.ics');
  await captureScreen(page, 'import', 'loading');
});

test('import that cannot load the schedule', async ({openApp}) => {
  const {page} = await openImport(openApp, 'Schedule');
  await failQueries(page, 'events');
  await pressButton(page, 'More options');
  await pressButton(page, 'Import a schedule');
  await chooseFile(page, 'schedule-feed.ics');
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'import', 'error');
});

test('import of a whole league', async ({openApp}) => {
  const {page} = await openImport(openApp, 'Schedule');
  await chooseFile(page, 'schedule-whole-league.csv');
  await page.getByText('Import 2 events').waitFor();
  await captureScreen(page, 'import', 'schedule');

  await pressButton(page, 'Field, Field or court');
  await captureScreen(page, 'import', 'column', ['tablet']);
  await pressButton(page, 'Close');

  await pressButton(page, /vs Rovers/);
  await captureScreen(page, 'import', 'edit-event');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await captureScreen(page, 'import', 'offline');
});

test('import with a question', async ({openApp}) => {
  const {page} = await openImport(openApp, 'Schedule');
  await chooseFile(page, 'schedule-ambiguous-dates.csv');
  await page.getByText('which comes first?').waitFor();
  await captureScreen(page, 'import', 'question');
});

test('import of a large feed with a moved game', async ({openApp}) => {
  const {page, coach, teamId} = await openImport(openApp, 'Schedule');
  await coach.callFunction('importSchedule', {
    teamId,
    events: previewText(buildSeasonFeed([1, 4])).importedEvents,
  });
  await chooseFile(
    page,
    'season.ics',
    buildSeasonFeed(Array.from({length: 400}, (_, index) => index + 3)),
  );
  await page.getByText('Import 399 events').waitFor();
  await captureScreen(page, 'import', 'changes');

  await suspendRequests(page, 'functions');
  await pressButton(page, 'Import 399 events');
  await captureScreen(page, 'import', 'saving');
});

test('import of a revised spreadsheet', async ({openApp}) => {
  const {page, coach, teamId} = await openImport(openApp, 'Schedule');
  const buildTable = (cellsByDayOffset: Record<number, string>) =>
    [
      'Date,Time,Opponent,Status',
      ...Object.entries(cellsByDayOffset).map(
        ([dayOffset, cells]) =>
          `${format(addDays(Date.now(), Number(dayOffset)), 'yyyy-MM-dd')},10:00-11:15 AM,${cells}`,
      ),
    ].join('\n');
  await coach.callFunction('importSchedule', {
    teamId,
    events: previewText(
      buildTable({
        1: 'Rovers',
        8: 'Comets',
        15: 'Otters',
        22: 'Eagles',
        29: 'Lions',
      }),
    ).importedEvents,
  });
  await chooseFile(
    page,
    'revised.csv',
    buildTable({
      1: 'Rovers,Cancelled',
      9: 'Comets',
      15: 'Otters',
      22: 'Eagles',
      36: 'Foxes',
    }),
  );
  await page.getByText('Import 3 events').waitFor();
  await captureScreen(page, 'import', 'revision');
});

test('import of a roster with a problem', async ({openApp}) => {
  const {page} = await openImport(openApp, 'Roster');
  await chooseFile(page, 'roster.csv');
  await page.getByText('Import 3 players').waitFor();
  await captureScreen(page, 'import', 'roster');

  await pressButton(page, /Tess Example/);
  await captureScreen(page, 'import', 'edit-player');
});
