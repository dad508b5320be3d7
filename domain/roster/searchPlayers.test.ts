import {buildPlayer} from '../../tests/support/factories';
import {searchPlayers} from './searchPlayers';

const players = [
  buildPlayer({firstName: 'Zoë', lastName: 'Okafor', number: 0}),
  buildPlayer({
    firstName: 'Noor',
    lastName: 'Haddad',
    number: 1,
    position: 'Goalkeeper',
  }),
  buildPlayer({firstName: 'Maya', lastName: 'Chen', number: 21}),
];

test.each([
  [' ', ['Zoë', 'Noor', 'Maya']],
  ['zoe', ['Zoë']],
  ['hadad', ['Noor']],
  ['maya chen', ['Maya']],
  ['keeper', ['Noor']],
  ['0', ['Zoë']],
  ['#1', ['Noor']],
  ['xyz', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchPlayers(players, query).map(({firstName}) => firstName)).toEqual(
    expected,
  );
});
