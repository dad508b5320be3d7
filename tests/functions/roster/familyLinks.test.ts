import {MAX_LINK_REQUESTS_PER_MEMBER} from '../../../domain/roster/models';
import {
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {createTeamFixture} from '../../support/teamFixture';

async function readFamilyUserIds(teamId: string, playerId: string) {
  return (await readTeamDocument(teamId, 'players', playerId))?.familyUserIds;
}

test('a request alone links nobody', async () => {
  const {unlinkedFamily, teamId, otherPlayer} = await createTeamFixture();

  await unlinkedFamily.callFunction('requestPlayerLink', {
    teamId,
    playerId: otherPlayer.id,
  });

  expect(await readFamilyUserIds(teamId, otherPlayer.id)).toEqual([]);
});

test('linking a member resolves their request', async () => {
  const {coach, unlinkedFamily, teamId, otherPlayer} =
    await createTeamFixture();
  const request = {teamId, playerId: otherPlayer.id};
  await unlinkedFamily.callFunction('requestPlayerLink', request);

  await coach.callFunction('linkFamily', {
    ...request,
    userId: unlinkedFamily.id,
  });

  expect(await readTeamCollection(teamId, 'playerLinkRequests')).toEqual([]);
});

test('a coach cannot link their own account while a manager can confirm it', async () => {
  const {coach, teamId, otherPlayer} = await createTeamFixture();
  const request = {teamId, playerId: otherPlayer.id, userId: coach.id};

  expect(await getErrorCode(coach.callFunction('linkFamily', request))).toBe(
    'selfLinkRefused',
  );
});

test('the only coach or manager links their own account beside the existing family', async () => {
  const {coach, manager, family, teamId, linkedPlayer} =
    await createTeamFixture();
  await writeTeamDocuments(teamId, {
    memberships: [{id: manager.id, role: 'family'}],
  });

  await coach.callFunction('linkFamily', {
    teamId,
    playerId: linkedPlayer.id,
    userId: coach.id,
  });

  expect(await readFamilyUserIds(teamId, linkedPlayer.id)).toEqual([
    family.id,
    coach.id,
  ]);
});

test('a user outside the team cannot be linked', async () => {
  const {coach, teamId, otherPlayer} = await createTeamFixture();
  const request = {teamId, playerId: otherPlayer.id, userId: 'outsider'};

  expect(await getErrorCode(coach.callFunction('linkFamily', request))).toBe(
    'notFound',
  );
});

test('a request beyond the limit is rejected', async () => {
  const {family, teamId, otherPlayer} = await createTeamFixture();
  await writeTeamDocuments(teamId, {
    playerLinkRequests: Array.from(
      {length: MAX_LINK_REQUESTS_PER_MEMBER},
      (_, index) => ({id: `request${index}`, submittedBy: family.id}),
    ),
  });

  const call = family.callFunction('requestPlayerLink', {
    teamId,
    playerId: otherPlayer.id,
  });

  expect(await getErrorCode(call)).toBe('linkRequestLimitReached');
});
