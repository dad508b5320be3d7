import {previewText} from '../../tests/support/importFixtures';

const previewRow = (row: string) =>
  previewText(`Date,Time,Opponent,Location\n${row}`);
const previewRoster = (rows: string) =>
  previewText(`#,Player\n${rows}`, {importType: 'roster'});

test.each([
  ['Apr 17,9am,Rovers (A),', {opponent: 'Rovers', isHome: false}],
  ['Apr 17,9am,Rovers,TBD', {location: null}],
  [
    'Apr 17,9am,Spring Tournament,',
    {type: 'other', title: 'Spring Tournament'},
  ],
  ['46494,0.604166667,Rovers,', {start: '2027-04-17T21:30Z'}],
  ['Apr 17,12/30/1899 14:30,Rovers,', {start: '2027-04-17T21:30Z'}],
  ['"Sa, 17.04.2027",14:30 Uhr,Rovers,', {start: '2027-04-17T21:30Z'}],
  [
    'May 8-9,All day,Rovers,',
    {start: '2027-05-08T07:00Z', end: '2027-05-10T07:00Z'},
  ],
  [
    '8-9 May 2027,All day,Rovers,',
    {start: '2027-05-08T07:00Z', end: '2027-05-10T07:00Z'},
  ],
])('the row %s gives %j', (row, expectedDetails) => {
  expect(previewRow(row).events).toMatchObject([expectedDetails]);
});

test.each([
  ['Week 3,,,', 'heading'],
  ['May 15,,NO GAME - Spring break,', 'bye'],
])('the row %s is skipped as %s', (row, expectedReason) => {
  expect(previewRow(`${row}\nMay 22,9am,Rovers,`).skipReasons).toEqual([
    expectedReason,
  ]);
});

test('a "Meet up" column gives the arrival', () => {
  const {events} = previewText(
    'Start date*,Start time,Meet up\n17.04.2027,10:00,00:30',
  );

  expect(events).toMatchObject([{arrivalMinutes: 30}]);
});

test('an undecided jersey number is empty', () => {
  expect(previewRoster('TBD,Maya Chen').players).toMatchObject([
    {number: null},
  ]);
});

test('the rows under "Coaches" are not players', () => {
  expect(
    previewRoster('9,Maya Chen\n,Coaches\n,Sam Rivera').skipReasons,
  ).toEqual(['heading', 'nonPlayer']);
});
