import {
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {createEmptyTeamFixture} from '../../support/teamFixture';

async function createTeamWithTwoCoaches() {
  const {teamId, coach, manager} = await createEmptyTeamFixture();
  await writeTeamDocuments(teamId, {
    memberships: [{id: manager.id, role: 'coach'}],
  });
  return {teamId, firstCoach: coach, secondCoach: manager};
}

async function countCoaches(teamId: string) {
  const members = await readTeamCollection(teamId, 'memberships');
  return members.filter(({role}) => role === 'coach').length;
}

test('one coach remains when the last two leave together', async () => {
  const {teamId, firstCoach, secondCoach} = await createTeamWithTwoCoaches();

  const errorCodes = await Promise.all(
    [firstCoach, secondCoach].map(coach =>
      getErrorCode(coach.callFunction('leaveTeam', {teamId})),
    ),
  );

  expect(new Set(errorCodes)).toEqual(new Set([null, 'lastCoach']));
  expect(await countCoaches(teamId)).toBe(1);
});

test('one coach remains when the last two demote each other', async () => {
  const {teamId, firstCoach, secondCoach} = await createTeamWithTwoCoaches();

  await Promise.allSettled([
    firstCoach.callFunction('updateMembership', {
      teamId,
      userId: secondCoach.id,
      role: 'family',
    }),
    secondCoach.callFunction('updateMembership', {
      teamId,
      userId: firstCoach.id,
      role: 'family',
    }),
  ]);

  expect(await countCoaches(teamId)).toBe(1);
});
