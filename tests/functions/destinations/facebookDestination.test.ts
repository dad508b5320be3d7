import {MAX_DESTINATIONS_PER_TEAM} from '../../../domain/destinations/models';
import {
  readDocument,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {buildDestination} from '../../support/streamingFactories';
import {addFacebookPage, getSecretPath} from '../../support/streamingFixture';
import {createTeamFixture} from '../../support/teamFixture';

async function createApprovedPage() {
  const fixture = await createTeamFixture();
  const {teamId, broadcaster, coach} = fixture;
  const destinationId = await addFacebookPage(broadcaster, teamId, {
    streamKey: 'FB-1-0-first',
  });
  await broadcaster.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });
  await coach.callFunction('setDestinationApproval', {
    teamId,
    destinationId,
    isApproved: true,
  });
  return {...fixture, destinationId};
}

test('saveFacebookDestination rejects an ingest URL of another host', async () => {
  const {teamId, broadcaster} = await createTeamFixture();

  const request = addFacebookPage(broadcaster, teamId, {
    ingestUrl: 'rtmps://ingest.example:443/rtmp/',
  });

  expect(await getErrorCode(request)).toBe('invalidRequest');
});

test("a coach cannot edit another member's Page", async () => {
  const {teamId, coach, destinationId} = await createApprovedPage();

  expect(
    await getErrorCode(addFacebookPage(coach, teamId, {destinationId})),
  ).toBe('notPermitted');
});

test('an edit without a stream key keeps the saved key', async () => {
  const {teamId, broadcaster, destinationId} = await createApprovedPage();

  await addFacebookPage(broadcaster, teamId, {destinationId, streamKey: ''});

  expect(
    await readDocument(getSecretPath(teamId, destinationId)),
  ).toMatchObject({streamKeyEncrypted: expect.any(String)});
});

test('renaming a Page keeps its approval', async () => {
  const {teamId, broadcaster, coach, destinationId} =
    await createApprovedPage();

  await addFacebookPage(broadcaster, teamId, {
    destinationId,
    label: 'Hawks Live',
  });

  expect(
    await readTeamDocument(teamId, 'destinations', destinationId),
  ).toMatchObject({label: 'Hawks Live', approvedBy: coach.id});
});

test('pointing a destination at another Page clears its approval', async () => {
  const {teamId, broadcaster, destinationId} = await createApprovedPage();

  await addFacebookPage(broadcaster, teamId, {
    destinationId,
    pageUrl: 'facebook.com/anotherpage',
  });

  expect(
    await readTeamDocument(teamId, 'destinations', destinationId),
  ).toMatchObject({approvedBy: null});
});

test('sharing a destination again needs a new approval', async () => {
  const {teamId, broadcaster, destinationId} = await createApprovedPage();

  await broadcaster.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: false,
  });
  await broadcaster.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });

  expect(
    await readTeamDocument(teamId, 'destinations', destinationId),
  ).toMatchObject({teamShared: true, approvedBy: null});
});

test('an unshared destination cannot be approved', async () => {
  const {teamId, broadcaster, coach} = await createTeamFixture();
  const destinationId = await addFacebookPage(broadcaster, teamId);

  const request = coach.callFunction('setDestinationApproval', {
    teamId,
    destinationId,
    isApproved: true,
  });

  expect(await getErrorCode(request)).toBe('destinationNotShared');
});

test('a destination beyond the limit is refused with the limit', async () => {
  const {teamId, broadcaster} = await createTeamFixture();
  await writeTeamDocuments(teamId, {
    destinations: Array.from({length: MAX_DESTINATIONS_PER_TEAM}, () =>
      buildDestination({teamId}),
    ),
  });

  await expect(addFacebookPage(broadcaster, teamId)).rejects.toMatchObject({
    details: {
      code: 'destinationLimitReached',
      values: {limit: MAX_DESTINATIONS_PER_TEAM},
    },
  });
});
