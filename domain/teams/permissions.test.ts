import {
  buildMembership,
  buildPlayer,
  buildTeam,
} from '../../tests/support/factories';
import {canActForPlayer, hasPermission} from './permissions';

const team = buildTeam();

describe('hasPermission', () => {
  test.each([
    ['coach', true],
    ['manager', true],
    ['family', false],
  ] as const)('manageTeam for role %s is %s', (role, expected) => {
    const membership = buildMembership({role});

    expect(hasPermission({team, membership}, 'manageTeam')).toBe(expected);
  });

  test('denies deleteTeam to a manager', () => {
    const membership = buildMembership({role: 'manager'});

    expect(hasPermission({team, membership}, 'deleteTeam')).toBe(false);
  });

  test('denies keepScore to a coach without the scorekeeper flag', () => {
    const membership = buildMembership({role: 'coach', isScorekeeper: false});

    expect(hasPermission({team, membership}, 'keepScore')).toBe(false);
  });

  test('denies broadcast while the streaming feature is off', () => {
    const access = {
      team: buildTeam({features: {...team.features, streaming: false}}),
      membership: buildMembership({isBroadcaster: true}),
    };

    expect(hasPermission(access, 'broadcast')).toBe(false);
  });
});

describe('canActForPlayer', () => {
  const membership = buildMembership({role: 'family'});

  test('allows a linked family member', () => {
    const player = buildPlayer({familyUserIds: [membership.userId]});

    expect(canActForPlayer(membership, player)).toBe(true);
  });

  test('denies a family member who is not linked', () => {
    expect(canActForPlayer(membership, buildPlayer())).toBe(false);
  });
});
