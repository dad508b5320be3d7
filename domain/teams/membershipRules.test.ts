import {buildMembership} from '../../tests/support/factories';
import {
  applyMembershipChange,
  canRemoveMember,
  listAssignableRoles,
} from './membershipRules';

describe('listAssignableRoles', () => {
  test.each([
    ['coach', 'coach', ['coach', 'manager', 'family']],
    ['coach', 'family', ['coach', 'manager', 'family']],
    ['manager', 'family', ['manager', 'family']],
    ['manager', 'manager', ['manager', 'family']],
    ['manager', 'coach', []],
    ['family', 'family', []],
  ] as const)(
    'a %s can give a %s the roles %j',
    (actorRole, role, expected) => {
      const actor = buildMembership({role: actorRole});

      expect(listAssignableRoles(actor, buildMembership({role}))).toEqual(
        expected,
      );
    },
  );
});

describe('canRemoveMember', () => {
  test.each([
    ['coach', 'coach', true],
    ['manager', 'manager', true],
    ['manager', 'coach', false],
    ['family', 'family', false],
  ] as const)('for a %s and another %s is %s', (actorRole, role, expected) => {
    const actor = buildMembership({role: actorRole});

    expect(canRemoveMember(actor, buildMembership({role}))).toBe(expected);
  });

  test("is false for the actor's own membership", () => {
    const coach = buildMembership({role: 'coach'});

    expect(canRemoveMember(coach, coach)).toBe(false);
  });
});

describe('applyMembershipChange', () => {
  test.each(['coach', 'manager'] as const)(
    'turns both flags on for a new %s',
    role => {
      expect(applyMembershipChange(buildMembership(), {role})).toMatchObject({
        role,
        isScorekeeper: true,
        isBroadcaster: true,
      });
    },
  );

  test('keeps the flags when the role is unchanged', () => {
    const manager = buildMembership({role: 'manager'});

    expect(applyMembershipChange(manager, {role: 'manager'})).toEqual(manager);
  });

  test('prefers a flag in the change to the default of the new role', () => {
    const member = applyMembershipChange(buildMembership(), {
      role: 'manager',
      isBroadcaster: false,
    });

    expect(member.isBroadcaster).toBe(false);
  });
});
