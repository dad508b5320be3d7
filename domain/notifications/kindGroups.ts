import {isStaff, type TeamAccess} from '../teams/permissions';
import type {NotificationKind} from './models';

interface KindGroup {
  groupName: 'schedule' | 'team' | 'gameDay';
  kinds: NotificationKind[];
}

const KIND_GROUPS: KindGroup[] = [
  {
    groupName: 'schedule',
    kinds: [
      'eventAdded',
      'eventMoved',
      'eventCancelled',
      'eventRestored',
      'eventReminder',
      'replyNeeded',
    ],
  },
  {groupName: 'team', kinds: ['chat', 'announcement', 'memberJoined']},
  {groupName: 'gameDay', kinds: ['liveNow', 'finalScore', 'replayPublished']},
];

function canReceiveKind(
  {team, membership}: TeamAccess,
  kind: NotificationKind,
): boolean {
  switch (kind) {
    case 'chat':
    case 'announcement':
      return team.features.chat;
    case 'liveNow':
      return team.features.streaming;
    case 'finalScore':
      return team.features.scorekeeping;
    case 'memberJoined':
      return isStaff(membership);
    default:
      return true;
  }
}

/** The kinds that the member can receive with their role and the team's features, by topic. */
export function listKindGroups(access: TeamAccess): KindGroup[] {
  return KIND_GROUPS.map(({groupName, kinds}) => ({
    groupName,
    kinds: kinds.filter(kind => canReceiveKind(access, kind)),
  })).filter(({kinds}) => kinds.length > 0);
}
