import {getMatchup, getShortTeamName} from './matchup';

const TEAM = {name: 'Riverside Hawks', color: 'blue'} as const;

test.each([
  ['Riverside Hawks', 'Hawks'],
  ['Oak Park United', 'Oak Park'],
  ['Lakeview FC', 'Lakeview FC'],
  ['Riverside Hawks U12 Girls', 'Hawks'],
  ['Eastside Red Sox', 'Red Sox'],
  ['United Athletic Club', 'United Athletic Club'],
])('the short name of "%s" is "%s"', (name, expectedShortName) => {
  expect(getShortTeamName(name)).toBe(expectedShortName);
});

test('the team takes the away side of an away game', () => {
  const matchup = getMatchup(
    TEAM,
    {opponent: 'Lakeview FC', isHome: false},
    'Opponent',
  );

  expect(matchup).toMatchObject({
    home: {name: 'Lakeview FC', color: null},
    away: TEAM,
  });
});

test('two teams with the same short name keep their full names', () => {
  const {home, away} = getMatchup(
    TEAM,
    {opponent: 'Northgate Hawks', isHome: true},
    'Opponent',
  );

  expect([home.shortName, away.shortName]).toEqual([
    'Riverside Hawks',
    'Northgate Hawks',
  ]);
});

test('a game without an opponent uses the default name', () => {
  expect(
    getMatchup(TEAM, {opponent: null, isHome: null}, 'Opponent').away.name,
  ).toBe('Opponent');
});
