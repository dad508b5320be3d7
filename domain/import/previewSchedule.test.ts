import {previewText} from '../../tests/support/importFixtures';

const LEAGUE_TEXT =
  'Date,Home,Away\n2027-04-17,Hawks Blue,Rovers\n2027-04-24,Comets,Hawks White';

describe('titles', () => {
  test.each([
    ['Hawks vs Rovers', true],
    ['Rovers v. Hawks', false],
    ['Rovers @ Hawks', true],
    ['at Rovers', false],
    ['Game vs Rovers', true],
    ['Away game vs Rovers', false],
    ['Game: Hawks at Rovers', false],
    ['vs Rovers (A)', false],
  ])('"%s" is a game against Rovers with isHome %s', (title, isHome) => {
    const {events} = previewText(`Date,Title\n2027-04-17,${title}`);

    expect(events).toMatchObject([{type: 'game', opponent: 'Rovers', isHome}]);
  });

  test.each([
    ['Practice at Mill Park', 'practice'],
    ['Pizza party @ Clubhouse', 'other'],
    ['Car wash at Lincoln School', 'other'],
  ])('"%s" keeps its title and has type %s', (title, type) => {
    const {events} = previewText(
      `Date,Title\n2027-04-17,${title}\n2027-04-24,Hawks vs Rovers`,
    );

    expect(events[0]).toMatchObject({type, title, opponent: null});
  });

  test("a sponsor's name is read as a team", () => {
    const {events} = previewText("Date,Title\n2027-04-17,Joe's Pizza vs Hawks");

    expect(events).toMatchObject([{title: "at Joe's Pizza"}]);
  });

  test('a home or away column overrides the order of the teams', () => {
    const {events} = previewText(
      'Date,Title,H/A\n2027-04-17,Rovers vs Hawks,Home',
    );

    expect(events).toMatchObject([{opponent: 'Rovers', isHome: true}]);
  });

  test('"Practice" in the opponent column is a practice', () => {
    const {events} = previewText('Date,Opponent\n2027-04-17,Practice');

    expect(events).toMatchObject([{type: 'practice', opponent: null}]);
  });
});

describe('teams', () => {
  test('a shorter form of the team name is recognised', () => {
    const {events} = previewText('Date,Home,Away\n2027-04-17,Rovers,Hawks', {
      teamName: 'Riverside Hawks',
    });

    expect(events).toMatchObject([{title: 'at Rovers'}]);
  });

  test('two similar team names give a question', () => {
    expect(previewText(LEAGUE_TEXT).questions).toMatchObject([
      {kind: 'teamName', answer: null},
    ]);
  });

  test('the answered team name filters the rows', () => {
    const {events} = previewText(LEAGUE_TEXT, {
      answers: {teamName: 'Hawks White'},
    });

    expect(events).toMatchObject([{title: 'at Comets'}]);
  });

  test('a game that is listed from both sides is imported once', () => {
    const text =
      'Date,Team,Opponent,H/A\n2027-04-17,Hawks,Rovers,H\n2027-04-17,Rovers,Hawks,A';

    expect(previewText(text).skipReasons).toEqual(['duplicate']);
  });

  test("titles with @ are filtered to the team's games", () => {
    const text =
      'Date,Title\n2027-04-17,Hawks @ Rovers\n2027-04-24,Comets @ Rovers';

    expect(previewText(text).skipReasons).toEqual(['otherTeams']);
  });
});

describe('columns', () => {
  test('a Home column of yes and no gives home or away', () => {
    const {events} = previewText('Date,Opponent,Home?\n2027-04-17,Rovers,No');

    expect(events).toMatchObject([{opponent: 'Rovers', isHome: false}]);
  });

  test('a Date column takes precedence over a Day column', () => {
    expect(previewText('Day,Date\nSat,2027-04-17').events).toHaveLength(1);
  });

  test('rows without a header are recognised by their content', () => {
    const {events} = previewText('4/17/2027\t2:30 PM\tvs Rovers\tGame');

    expect(events).toMatchObject([
      {opponent: 'Rovers', start: '2027-04-17T21:30Z'},
    ]);
  });

  test('a reassigned column is read as its new field', () => {
    const {events} = previewText('Date,Other side\n2027-04-17,Rovers', {
      columns: ['date', 'opponent'],
    });

    expect(events).toMatchObject([{opponent: 'Rovers'}]);
  });
});

describe('rows', () => {
  test.each([
    ['BYE,', 'bye'],
    ['Rovers,Cancelled', 'cancelled'],
  ])('the row "%s" is skipped as %s', (cells, skipReason) => {
    expect(
      previewText(`Date,Opponent,Status\n2027-04-17,${cells}`).skipReasons,
    ).toEqual([skipReason]);
  });

  test('a skipped row is imported once the user includes it', () => {
    const {events} = previewText(
      'Date,Opponent,Status\n2027-04-17,Rovers,Postponed',
      {isIncludedByRowNumber: {2: true}},
    );

    expect(events).toHaveLength(1);
  });

  test('a value beyond the last column is reported', () => {
    const {problems} = previewText(
      'Date,Location,Opponent\n2027-04-17,Mill Park, Field 2,Rovers',
    );

    expect(problems).toEqual([{code: 'extraCells', field: null}]);
  });

  test('a title over the limit is reported and not cut', () => {
    const {problems} = previewText(`Date,Title\n2027-04-17,${'x'.repeat(81)}`);

    expect(problems).toEqual([{code: 'tooLong', field: 'title', limit: 80}]);
  });

  test('a correction replaces the value of its row', () => {
    const {events} = previewText('Date,Time\n2027-04-17,late', {
      correctionsByRowNumber: {2: {time: '2:30 PM'}},
    });

    expect(events).toMatchObject([{start: '2027-04-17T21:30Z'}]);
  });
});
