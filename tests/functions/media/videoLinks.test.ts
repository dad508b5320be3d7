import {MAX_REPLAYS_PER_GAME} from '../../../domain/media/models';
import {
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {buildReplay, FACEBOOK_VIDEO_URL} from '../../support/mediaFactories';
import {
  addUnlinkedFacebookReplay,
  createReplayFixture,
} from '../../support/replayFixture';
import {
  createTeamFixture,
  createTeamUsers,
  type TeamFixture,
  type TeamUsers,
} from '../../support/teamFixture';

const YOUTUBE_LINK = 'https://youtu.be/video000002?si=token';

let users: TeamUsers;
beforeAll(async () => {
  users = await createTeamUsers();
});

describe('addLinkedReplay', () => {
  function addLinkedReplay(
    {coach, teamId, game}: TeamFixture,
    videoLink = YOUTUBE_LINK,
  ) {
    return coach.callFunction('addLinkedReplay', {
      teamId,
      replayId: 'linked',
      eventId: game.id,
      title: 'Second half',
      videoLink,
    });
  }

  test('adds a draft as the next part, also when the request is retried', async () => {
    const fixture = await createReplayFixture({}, users);

    await addLinkedReplay(fixture);
    await addLinkedReplay(fixture);

    expect(await fixture.readMediaItem('linked')).toMatchObject({
      playbackId: 'video000002',
      partNumber: 2,
      published: false,
    });
  });

  test('rejects a link to another site', async () => {
    const fixture = await createTeamFixture({}, users);

    expect(
      await getErrorCode(
        addLinkedReplay(fixture, 'https://example.test/watch?v=video000002'),
      ),
    ).toBe('invalidRequest');
  });

  test('names the limit of replays per game', async () => {
    const fixture = await createTeamFixture({}, users);
    const {teamId, game} = fixture;
    await writeTeamDocuments(teamId, {
      mediaItems: Array.from({length: MAX_REPLAYS_PER_GAME}, () =>
        buildReplay({teamId, eventId: game.id}),
      ),
    });

    await expect(addLinkedReplay(fixture)).rejects.toMatchObject({
      details: {
        code: 'replayLimitReached',
        values: {limit: MAX_REPLAYS_PER_GAME},
      },
    });
  });
});

describe('setReplayVideoLink', () => {
  async function arrangeUnlinkedReplay() {
    const {teamId, replay} = await addUnlinkedFacebookReplay(
      await createTeamFixture({}, users),
    );
    const setLink = (videoLink: string) =>
      users.broadcaster.callFunction('setReplayVideoLink', {
        teamId,
        replayId: replay.id,
        videoLink,
      });
    return {teamId, setLink};
  }

  test('sets the link of the replay and of its highlights', async () => {
    const {teamId, setLink} = await arrangeUnlinkedReplay();

    await setLink(FACEBOOK_VIDEO_URL);

    expect(await readTeamCollection(teamId, 'mediaItems')).toMatchObject([
      {playbackId: FACEBOOK_VIDEO_URL},
      {playbackId: FACEBOOK_VIDEO_URL},
    ]);
  });

  test('rejects a YouTube link', async () => {
    const {setLink} = await arrangeUnlinkedReplay();

    expect(await getErrorCode(setLink(YOUTUBE_LINK))).toBe('invalidRequest');
  });

  test('does not let the broadcaster replace a link', async () => {
    const {setLink} = await arrangeUnlinkedReplay();
    await setLink(FACEBOOK_VIDEO_URL);

    expect(
      await getErrorCode(setLink('https://www.facebook.com/watch/?v=42')),
    ).toBe('notPermitted');
  });
});
