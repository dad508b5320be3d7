import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {HOST} from '../../dev/config';
import {readTeamCollection} from '../support/adminDatabase';
import {buildSeasonFeed, readSample} from '../support/importFixtures';
import {renderApp} from '../support/renderApp';
import {createEmptyTeamFixture} from '../support/teamFixture';

/** Opens Import from the empty tab, as a coach whose file picker returns `text`. */
async function openImport(
  tabName: 'Schedule' | 'Roster',
  text = '',
  fileName = 'season.csv',
) {
  const {coach, teamId} = await createEmptyTeamFixture();
  const file = {
    name: fileName,
    byteCount: text.length,
    readText: async () => text,
  };
  const app = await renderApp({
    user: coach,
    teamId,
    services: {filePicker: {pickFile: async () => file}},
  });
  await app.openTab(tabName);
  await app.pressControl(`Import a ${tabName.toLowerCase()}`);
  return {app, teamId};
}

test('a 40-event season takes three taps in the app from the empty Schedule', async () => {
  const dayOffsets = Array.from({length: 40}, (_, index) => index + 2);
  const {app, teamId} = await openImport(
    'Schedule',
    buildSeasonFeed(dayOffsets),
  );

  await app.pressControl(/^Choose a file/);
  await app.pressControl('Import 40 events');

  await app.findByText('40 events imported.');
  expect(await readTeamCollection(teamId, 'events')).toHaveLength(40);
});

test('ambiguous dates are previewed after one answer', async () => {
  const {app} = await openImport(
    'Schedule',
    readSample('schedule-ambiguous-dates.csv'),
  );
  await app.pressControl(/^Choose a file/);

  await app.pressControl('Day first · Apr 3', 'radio');

  expect(
    await app.findByRole('button', {name: 'Import 2 events'}),
  ).toBeEnabled();
});

test('a workbook gets a message that says how to save it', async () => {
  const {app} = await openImport('Schedule', '', 'season.xlsx');

  await app.pressControl(/^Choose a file/);

  expect(await app.findByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

describe('calendar links', () => {
  const server = createServer((request, response) => {
    response.writeHead(request.url === '/feed.ics' ? 200 : 404, {
      connection: 'close',
    });
    response.end(readSample('schedule-feed.ics'));
  });
  beforeAll(() => once(server.listen(0, HOST), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  test.each([
    ['/feed.ics', 'Import 3 events'],
    ['/missing.ics', /That link couldn't be loaded/],
  ])('%s shows %s', async (path, expectedText) => {
    const {app} = await openImport('Schedule');
    await app.pressControl(/^Use a calendar link/);

    await app.enterText(
      'Calendar link',
      `http://${HOST}:${(server.address() as AddressInfo).port}${path}`,
    );
    await app.pressControl('Preview');

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('a row with a problem blocks the import', async () => {
  const {app} = await openImport('Roster', readSample('roster.csv'));

  await app.pressControl(/^Choose a file/);

  expect(
    await app.findByRole('button', {name: 'Import 3 players'}),
  ).toBeDisabled();
});

test('a repeated jersey number is corrected in the preview', async () => {
  const {app} = await openImport('Roster', readSample('roster.csv'));
  await app.pressControl(/^Choose a file/);

  await app.pressControl(/Tess Example/);
  await app.enterText('Jersey number', '8');
  await app.pressControl('Use this row');
  await app.pressControl('Import 4 players');

  expect(
    await app.findByRole('button', {name: /^Tess Example · Number 8/}),
  ).toBeOnTheScreen();
});

test("discarding a row's changes keeps the file's values", async () => {
  const {app} = await openImport('Roster', readSample('roster.csv'));
  await app.pressControl(/^Choose a file/);
  await app.pressControl(/Tess Example/);
  await app.enterText('First name', 'Tessa');

  await app.pressControl('Close');
  await app.pressControl('Discard');

  expect(
    await app.findByRole('button', {name: /Tess Example/}),
  ).toBeOnTheScreen();
});

test('a column of pasted rows can be reassigned', async () => {
  const {app} = await openImport('Roster');
  await app.pressControl(/^Paste from a spreadsheet/);
  await app.enterText('Pasted rows', 'Name\tBib\nAva Lind\t3');
  await app.pressControl('Preview');

  await app.pressControl(/^1 of 2 columns used/);
  await app.pressControl('Bib, Not used');
  await app.pressControl('Jersey number', 'radio');
  await app.pressControl('Import 1 player');

  expect(
    await app.findByRole('button', {name: /^Ava Lind · Number 3/}),
  ).toBeOnTheScreen();
});
