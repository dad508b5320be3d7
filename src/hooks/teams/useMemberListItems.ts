import {useMemo} from 'react';
import {compareText} from '../../../domain/common/compareText';
import type {Player} from '../../../domain/roster/models';
import {ROLES, type Membership} from '../../../domain/teams/models';
import {usePlayers} from '../roster/usePlayers';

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

/** The members whose own name or players' names contain `searchText`, by role and then by name. */
export function useMemberListItems(
  members: Membership[],
  searchText: string,
): MemberListItem[] {
  const {players} = usePlayers();
  return useMemo(() => {
    const firstNamesByUserId = groupFirstNamesByUserId(players);
    const searchTerm = searchText.trim().toLowerCase();
    const matches = members
      .map(member => ({
        member,
        playerNames: firstNamesByUserId.get(member.userId)?.join(', ') ?? '',
      }))
      .filter(({member, playerNames}) =>
        `${member.displayName} ${playerNames}`
          .toLowerCase()
          .includes(searchTerm),
      )
      .sort((first, second) =>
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
  }, [members, players, searchText]);
}
