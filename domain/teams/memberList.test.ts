import {buildMembership, buildPlayer} from '../../tests/support/factories';
import {buildMemberList} from './memberList';

const parent = buildMembership({displayName: 'José Ortiz', role: 'family'});
const members = [
  parent,
  buildMembership({displayName: 'Sam Rivera', role: 'coach'}),
  buildMembership({displayName: 'Erik Lind', role: 'family'}),
];
const players = [
  buildPlayer({firstName: 'Maya', familyUserIds: [parent.userId]}),
];

function listNames(searchText: string) {
  return buildMemberList(members, players, searchText).map(
    ({member}) => member.displayName,
  );
}

test('orders members by role and then by name', () => {
  expect(listNames('')).toEqual(['Sam Rivera', 'Erik Lind', 'José Ortiz']);
});

test('finds a name that is typed without its accent', () => {
  expect(listNames('jose')).toEqual(['José Ortiz']);
});

test("finds a member by their player's name", () => {
  expect(listNames('maya')).toEqual(['José Ortiz']);
});
