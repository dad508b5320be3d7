import {compareText} from '../common/compareText';
import type {Player} from '../roster/models';
import {searchByName} from '../roster/searchByName';
import {ROLES, type Membership} from './models';

export interface MemberListItem {
  member: Membership;
  playerNames: string;
  /** The item's index among the listed members of its role. */
  groupIndex: number;
  groupSize: number;
}

function groupFirstNamesByUserId(players: Player[]): Map<string, string[]> {
  const firstNamesByUserId = new Map<string, string[]>();
  for (const {firstName, familyUserIds} of players) {
    for (const userId of familyUserIds) {
      firstNamesByUserId.set(userId, [
        ...(firstNamesByUserId.get(userId) ?? []),
        firstName,
      ]);
    }
  }
  return firstNamesByUserId;
}

/** The members whose own name or players' names match `searchText`, by role and then by name. */
export function buildMemberList(
  members: Membership[],
  players: Player[],
  searchText: string,
): MemberListItem[] {
  const firstNamesByUserId = groupFirstNamesByUserId(players);
  const entries = members.map(member => ({
    member,
    playerNames: firstNamesByUserId.get(member.userId)?.join(', ') ?? '',
  }));
  const matches = searchByName(entries, searchText, [
    'member.displayName',
    'playerNames',
  ]).sort((first, second) =>
    compareText(first.member.displayName, second.member.displayName),
  );
  return ROLES.flatMap(role => {
    const group = matches.filter(({member}) => member.role === role);
    return group.map((match, groupIndex) => ({
      ...match,
      groupIndex,
      groupSize: group.length,
    }));
  });
}
