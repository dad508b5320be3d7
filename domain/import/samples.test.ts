import Papa from 'papaparse';
import {previewText, readSample} from '../../tests/support/importFixtures';

describe('sample files', () => {
  test('TeamSnap columns give a game, a practice and a game without a time', () => {
    const {events} = previewText(readSample('schedule-teamsnap-columns.csv'));

    expect(events).toMatchObject([
      {
        type: 'game',
        isHome: true,
        start: '2027-03-13T18:00Z',
        end: '2027-03-13T19:15Z',
        arrivalMinutes: 30,
        notes: 'Bring water.\nPark by the north gate.',
      },
      {type: 'practice', start: '2027-03-17T00:30Z'},
      {
        type: 'game',
        isHome: false,
        timing: 'timeToBeDecided',
        start: '2027-03-20T07:00Z',
      },
    ]);
  });

  test('SportsEngine columns give a home game and an away game', () => {
    const {events} = previewText(
      readSample('schedule-sportsengine-columns.csv'),
    );

    expect(events).toMatchObject([
      {opponent: 'Lakeview FC', isHome: true, start: '2027-04-10T21:30Z'},
      {
        opponent: 'Eastside Athletic',
        isHome: false,
        start: '2027-04-17T16:00Z',
      },
    ]);
  });

  test("a whole-league file gives only the team's games", () => {
    const {events} = previewText(readSample('schedule-whole-league.csv'));

    expect(events).toMatchObject([
      {opponent: 'Rovers', isHome: true, start: '2027-04-10T21:30Z'},
      {opponent: 'Comets', isHome: false, start: '2027-04-17T18:30Z'},
    ]);
  });

  test('a whole-league file lists its other rows as skipped', () => {
    const {skipReasons} = previewText(readSample('schedule-whole-league.csv'));

    expect(skipReasons).toEqual(['heading', 'noTeams', 'otherTeams']);
  });

  test('a missing year and a missing AM or PM are reported as inferred', () => {
    const {rows} = previewText(readSample('schedule-whole-league.csv'));

    expect(rows.at(-1)?.inferences).toEqual(['year', 'meridiem', 'end']);
  });

  test('an unknown team name gives a question and no event', () => {
    const preview = previewText(readSample('schedule-whole-league.csv'), {
      teamName: 'Falcons',
    });

    expect(preview.events).toEqual([]);
    expect(preview.questions[0]).toEqual({
      kind: 'teamName',
      options: ['Comets', 'Hawks', 'Otters', 'Rovers'],
      answer: null,
    });
  });

  test('a semicolon file keeps its accents', () => {
    const {events} = previewText(readSample('schedule-semicolons.csv'));

    expect(events).toMatchObject([
      {
        opponent: 'Atlético Norte',
        location: 'Südplatz',
        start: '2027-03-28T01:00Z',
      },
      {type: 'game', start: '2027-04-04T01:00Z'},
    ]);
  });

  test('ambiguous dates give one question and no event', () => {
    const preview = previewText(readSample('schedule-ambiguous-dates.csv'));

    expect(preview).toMatchObject({
      events: [],
      questions: [{kind: 'dateOrder', answer: null}],
    });
  });

  test('a feed gives a zoned, a floating and an all-day event', () => {
    const {events} = previewText(readSample('schedule-feed.ics'));

    expect(events).toMatchObject([
      {
        isHome: true,
        start: '2027-03-14T02:00Z',
        location: 'Mill Park, Field 2',
      },
      {isHome: false, start: '2027-03-21T02:00Z'},
      {timing: 'allDay', start: '2027-04-10T07:00Z', end: '2027-04-12T07:00Z'},
    ]);
  });

  test('a roster flags the second 7 and skips the non-player', () => {
    const {rows} = previewText(readSample('roster.csv'), {
      importType: 'roster',
    });

    expect(rows).toMatchObject([
      {action: 'add', record: {firstName: 'Zoë', number: 0}},
      {action: 'add', record: {lastName: "O'Sample", number: 7}},
      {action: 'add', record: {number: null}},
      {problems: [{code: 'numberTaken', field: 'number'}]},
      {skipReason: 'nonPlayer'},
    ]);
  });
});

describe('re-saved samples', () => {
  const LINE_END_CHANGES: Record<string, (text: string) => string> = {
    'CR line ends': text => text.replace(/\r?\n/g, '\r'),
    'LF line ends': text => text.replace(/\r\n/g, '\n'),
    'mixed line ends': text =>
      text.replace(/\r\n/g, '\n').replace('\n', '\r\n'),
    'a byte order mark': text => `\uFEFF${text}`,
    'decomposed accents': text => text.normalize('NFD'),
    'trailing blank lines': text => `${text}\n \n\n`,
  };
  const TABLE_WRITERS: Record<string, (rows: string[][]) => string> = {
    semicolons: rows => Papa.unparse(rows, {delimiter: ';'}),
    tabs: rows => Papa.unparse(rows, {delimiter: '\t'}),
    'every cell quoted': rows => Papa.unparse(rows, {quotes: true}),
    'a space after each separator': rows =>
      Papa.unparse(rows, {delimiter: ', '}),
    'title rows': rows => `Exported; 1 January, 2027\n\n${Papa.unparse(rows)}`,
    'empty rows': rows => Papa.unparse(rows.flatMap(row => [row, ['', '']])),
    'a totals row': rows => Papa.unparse([...rows, ['Total', '3']]),
  };
  const TABLE_FILE_NAMES = [
    'roster.csv',
    'schedule-semicolons.csv',
    'schedule-sportsengine-columns.csv',
    'schedule-teamsnap-columns.csv',
    'schedule-whole-league.csv',
  ];

  function listResults(fileName: string, text = readSample(fileName)) {
    const importType = fileName === 'roster.csv' ? 'roster' : 'schedule';
    const {events, players, problems} = previewText(text, {importType});
    return {events, players, problems};
  }

  describe.each([...TABLE_FILE_NAMES, 'schedule-feed.ics'])('%s', fileName => {
    test.each(Object.entries(LINE_END_CHANGES))(
      'gives the same result with %s',
      (_, changeText) => {
        const text = changeText(readSample(fileName));

        expect(listResults(fileName, text)).toEqual(listResults(fileName));
      },
    );
  });

  describe.each(TABLE_FILE_NAMES)('%s', fileName => {
    test.each(Object.entries(TABLE_WRITERS))(
      'gives the same result with %s',
      (_, writeTable) => {
        const text = writeTable(
          Papa.parse<string[]>(readSample(fileName), {skipEmptyLines: true})
            .data,
        );

        expect(listResults(fileName, text)).toEqual(listResults(fileName));
      },
    );

    test('gives the same result in capitals', () => {
      const results = listResults(fileName, readSample(fileName).toUpperCase());

      expect(JSON.stringify(results).toLowerCase()).toBe(
        JSON.stringify(listResults(fileName)).toLowerCase(),
      );
    });
  });
});
