import {DomainError} from '../common/errors';
import type {Player} from '../roster/models';
import type {Membership, Team, TeamFeature} from './models';

/** A user's standing in one team. */
export interface TeamAccess {
  team: Team;
  membership: Membership;
}

interface PermissionRule {
  isGranted(membership: Membership): boolean;
  requiredFeature?: TeamFeature;
}

export function isStaff({role}: Pick<Membership, 'role'>): boolean {
  return role === 'coach' || role === 'manager';
}

const PERMISSION_RULES = {
  viewTeam: {isGranted: () => true},
  manageTeam: {isGranted: isStaff},
  deleteTeam: {isGranted: ({role}) => role === 'coach'},
  useChat: {isGranted: () => true, requiredFeature: 'chat'},
  moderateChat: {isGranted: isStaff, requiredFeature: 'chat'},
  keepScore: {
    isGranted: ({isScorekeeper}) => isScorekeeper,
    requiredFeature: 'scorekeeping',
  },
  manageResults: {isGranted: isStaff, requiredFeature: 'scorekeeping'},
  broadcast: {
    isGranted: ({isBroadcaster}) => isBroadcaster,
    requiredFeature: 'streaming',
  },
  connectDestination: {
    isGranted: membership => membership.isBroadcaster || isStaff(membership),
    requiredFeature: 'streaming',
  },
} satisfies Record<string, PermissionRule>;

export type Permission = keyof typeof PERMISSION_RULES;

function findDenialCode(
  {team, membership}: TeamAccess,
  permission: Permission,
) {
  const {isGranted, requiredFeature}: PermissionRule =
    PERMISSION_RULES[permission];
  if (!isGranted(membership)) {
    return 'notPermitted';
  }
  return requiredFeature && !team.features[requiredFeature]
    ? 'featureDisabled'
    : null;
}

export function hasPermission(
  access: TeamAccess,
  permission: Permission,
): boolean {
  return findDenialCode(access, permission) === null;
}

export function assertPermission(
  access: TeamAccess,
  permission: Permission,
): void {
  const denialCode = findDenialCode(access, permission);
  if (denialCode) {
    throw new DomainError(
      denialCode,
      `userId ${access.membership.userId} lacks permission ${permission} in teamId ${access.team.id}`,
    );
  }
}

/** Whether the member can edit the player's profile and set the player's availability. */
export function canActForPlayer(
  membership: Membership,
  player: Player,
): boolean {
  return (
    isStaff(membership) || player.familyUserIds.includes(membership.userId)
  );
}

export function assertCanActForPlayer(
  membership: Membership,
  player: Player,
): void {
  if (!canActForPlayer(membership, player)) {
    throw new DomainError(
      'notPermitted',
      `userId ${membership.userId} is not linked to playerId ${player.id}`,
    );
  }
}
