import type {Membership} from '../teams/models';
import {isStaff} from '../teams/permissions';

/** A team's only coach or manager has nobody to confirm a link, and so may link their own account. */
export function canLinkOwnAccount(
  userId: string,
  members: readonly Membership[],
): boolean {
  const staff = members.filter(isStaff);
  return staff.length === 1 && staff[0]?.userId === userId;
}
