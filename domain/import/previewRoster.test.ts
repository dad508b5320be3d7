import {buildPlayer} from '../../tests/support/factories';
import {previewText} from '../../tests/support/importFixtures';
import type {Player} from '../roster/models';

const previewRosterText = (text: string, players: Player[] = []) =>
  previewText(text, {importType: 'roster', players});

test.each([
  'Name,#\nMaya Chen,9',
  'No.;Player\n09;Chen, Maya',
  'Parent First Name,Player Last Name,Player First Name,Jersey #\nDana,Chen,Maya,9.0',
  '9\tMaya\tChen',
  'Maya Chen\t9',
  '#9 Maya Chen',
])('reads %j as number 9, Maya Chen', text => {
  expect(previewRosterText(text).players).toEqual([
    {firstName: 'Maya', lastName: 'Chen', number: 9, position: null},
  ]);
});

test('the split of a three-word name is reported as inferred', () => {
  expect(previewRosterText('Name\nAna de Silva').rows).toMatchObject([
    {record: {lastName: 'de Silva'}, inferences: ['nameSplit']},
  ]);
});

test.each(['100', '-1', '7.5', 'seven'])(
  'reports the number %s as invalid',
  number => {
    expect(
      previewRosterText(`Name,Number\nMaya Chen,${number}`).problems,
    ).toEqual([{code: 'invalidNumber', field: 'number'}]);
  },
);

test('a row without a name is reported', () => {
  expect(previewRosterText('Name,Number\n,9').problems).toEqual([
    {code: 'missing', field: 'fullName'},
  ]);
});

test('a coach is skipped', () => {
  expect(
    previewRosterText('Name,Role\nSam Rivera,Head Coach').skipReasons,
  ).toEqual(['nonPlayer']);
});

test('a repeated row is skipped', () => {
  expect(previewRosterText('Name\nMaya Chen\nMAYA CHEN').skipReasons).toEqual([
    'duplicate',
  ]);
});

describe('against the stored roster', () => {
  const players = [
    buildPlayer({number: 9}),
    buildPlayer({firstName: 'Ruby', number: 5}),
  ];

  test('a blank number keeps the stored one', () => {
    expect(
      previewRosterText('Name,Number\nmaya chen,', players).rows,
    ).toMatchObject([{action: 'none', record: {number: 9}}]);
  });

  test("a stored player's number is reported as taken", () => {
    expect(
      previewRosterText('Name,Number\nAva Lind,9', players).problems,
    ).toEqual([{code: 'numberTaken', field: 'number'}]);
  });

  test('two players can swap their numbers', () => {
    const {rows} = previewRosterText(
      'Name,Number\nMaya Chen,5\nRuby Chen,9',
      players,
    );

    expect(rows).toMatchObject([{action: 'update'}, {action: 'update'}]);
  });
});
