import {ROLES, type Membership, type Role} from './models';
import {isStaff} from './permissions';

type MembershipChange = Partial<
  Pick<Membership, 'role' | 'isScorekeeper' | 'isBroadcaster'>
>;

/** Only a coach grants the coach role or takes it away. */
function canManageRole(actor: Membership, role: Role): boolean {
  return role === 'coach' ? actor.role === 'coach' : isStaff(actor);
}

export function listAssignableRoles(
  actor: Membership,
  member: Membership,
): Role[] {
  return canManageRole(actor, member.role)
    ? ROLES.filter(role => canManageRole(actor, role))
    : [];
}

/** Members end their own membership by leaving, which keeps the invite code. */
export function canRemoveMember(
  actor: Membership,
  member: Membership,
): boolean {
  return actor.userId !== member.userId && canManageRole(actor, member.role);
}

/** Becoming a coach or manager turns both flags on, unless `change` sets them. */
export function applyMembershipChange(
  member: Membership,
  change: MembershipChange,
): Membership {
  const {role = member.role} = change;
  const hasNewStaffRole = role !== member.role && isStaff({role});
  return {
    ...member,
    ...(hasNewStaffRole && {isScorekeeper: true, isBroadcaster: true}),
    ...change,
  };
}
