import {buildEvent} from '../../../tests/support/factories';
import {redactPlayerNames} from './redactPlayerNames';

const players = [
  {firstName: 'Maya', lastName: 'Chen'},
  {firstName: 'Zoë', lastName: 'Park'},
  {firstName: 'Lincoln', lastName: 'White'},
  {firstName: '(.*', lastName: ''},
];

test.each([
  ['title', "Maya's birthday", "M.'s birthday"],
  ['title', 'Farewell for MAYA CHEN', 'Farewell for M. C.'],
  ['title', 'Keeper session: Zoe', 'Keeper session: Z.'],
  ['title', 'Dinner at the Chens', 'Dinner at the C.'],
  [
    'title',
    'vs Oak Park United (snacks: Zoë)',
    'vs Oak Park United (snacks: Z.)',
  ],
  ['location', "Maya's house", "M.'s house"],
  ['location', 'Chen residence', 'C. residence'],
  ['uniform', 'Ask Lincoln White', 'Ask L. W.'],
])('the %s "%s" becomes "%s"', (fieldName, text, expectedText) => {
  expect(
    redactPlayerNames([buildEvent({[fieldName]: text})], players),
  ).toMatchObject([{[fieldName]: expectedText}]);
});

test.each([
  ['title', 'Mayan Cup'],
  ['location', 'Lincoln School, Mill Park'],
  ['uniform', 'White shirts'],
])('the %s "%s" names no player and is unchanged', (fieldName, text) => {
  const events = [buildEvent({[fieldName]: text})];

  expect(redactPlayerNames(events, players)).toEqual(events);
});
