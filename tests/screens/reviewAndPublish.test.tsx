import {act} from '@testing-library/react-native';
import {DAY_MS} from '../../domain/common/time';
import {writeTeamDocuments} from '../support/adminDatabase';
import {FACEBOOK_VIDEO_URL} from '../support/mediaFactories';
import {renderApp, setWindowSize} from '../support/renderApp';
import {
  addReplay,
  addUnlinkedFacebookReplay,
  createReplayFixture,
} from '../support/replayFixture';
import {createTeamFixture, type TeamFixture} from '../support/teamFixture';
import {TestVideoWebView} from '../support/TestVideoWebView';

const LINK_LABEL = 'YouTube or Facebook link';

async function openReview({coach, teamId}: TeamFixture) {
  const app = await renderApp({user: coach, teamId, windowSize: 'tablet'});
  await app.openTab('Watch');
  await app.pressControl(/^Review and publish/);
  return app;
}

async function submitVideoLink(videoLink: string) {
  const fixture = await createTeamFixture();
  await writeTeamDocuments(fixture.teamId, {
    events: [{id: fixture.game.id, start: Date.now() - DAY_MS}],
  });
  const app = await openReview(fixture);
  await app.pressControl('Add a video');
  await app.enterText(LINK_LABEL, videoLink);
  await app.pressControl('Add as a draft');
  return app;
}

test('publishing a highlight asks before it publishes the replay', async () => {
  const app = await openReview(await createReplayFixture());
  await app.pressControl('Options for Goal · Maya Chen');
  await app.pressControl('Publish highlight');
  await app.findByText(/gives access to its whole replay/);

  await app.pressControl('Publish both');

  await app.waitForTextRemoval('Draft');
  expect(app.queryByText('Publish all')).toBeNull();
});

test('unpublishing a replay says what happens to its highlights and its video', async () => {
  const app = await openReview(await createReplayFixture({published: true}));

  await app.pressControl('Options for Hawks vs Oak Park United');
  await app.pressControl('Unpublish replay');

  expect(
    await app.findByText(
      /highlights are unpublished too. The video stays on YouTube/,
    ),
  ).toBeOnTheScreen();
});

test('turning a tablet to portrait keeps the open part of the selected game', async () => {
  const fixture = await createReplayFixture();
  await addReplay(fixture, {partNumber: 2, title: 'Second half'});
  const app = await openReview(fixture);
  await app.pressControl('Part 2', 'radio');

  act(() => setWindowSize('tabletPortrait'));

  expect(app.getByText('Second half')).toBeOnTheScreen();
});

test('a coach shifts and trims a highlight', async () => {
  const app = await openReview(await createReplayFixture());
  await app.pressControl('1:40 – 2:05');

  await app.pressControl('Shift both 5 seconds later');
  await app.pressControl('End 1 second earlier');
  await app.pressControl('Save');

  expect(await app.findByText('1:45 – 2:09')).toBeOnTheScreen();
});

test("the highlight editor's embed can play past the highlight's end", async () => {
  const app = await openReview(await createReplayFixture());

  await app.pressControl('1:40 – 2:05');

  await app.findByLabelText('Video');
  expect(app.UNSAFE_getByType(TestVideoWebView).props.embedUrl).toMatch(
    /\?start=100$/,
  );
});

test("a coach moves a replay's highlights together", async () => {
  const app = await openReview(await createReplayFixture());
  await app.pressControl('Edit replay');

  await app.pressControl('Move plays 5 seconds earlier');
  await app.pressControl('Save');

  expect(await app.findByText('1:35 – 2:00')).toBeOnTheScreen();
});

test('a video that is added by link becomes a draft', async () => {
  const app = await submitVideoLink('https://youtu.be/video000002');

  expect(await app.findByText('1 draft is ready')).toBeOnTheScreen();
});

test("a game without a time keeps its date on a device west of the team's zone", async () => {
  const {coach, teamId, game} = await createTeamFixture();
  const start = Date.parse('2020-03-07T00:00-08:00');
  await writeTeamDocuments(teamId, {
    events: [
      {id: game.id, timing: 'timeToBeDecided', start, end: start + DAY_MS},
    ],
  });
  const app = await renderApp({
    user: coach,
    teamId,
    deviceTimeZone: 'Pacific/Honolulu',
  });
  await app.openTab('Watch');
  await app.pressControl(/^Review and publish/);

  await app.pressControl('Add a video');

  expect(await app.findByText('Sat, Mar 7')).toBeOnTheScreen();
});

test('a link to another site shows its error on the field and stays typed', async () => {
  const app = await submitVideoLink('https://example.test/game');

  expect(await app.getField(LINK_LABEL).findByRole('alert')).toHaveTextContent(
    /^Paste the full link/,
  );
  expect(app.getByLabelText(LINK_LABEL)).toHaveDisplayValue(
    'https://example.test/game',
  );
});

test('the Facebook link form opens with the saved link', async () => {
  const app = await openReview(
    await createReplayFixture({
      platform: 'facebook_page',
      playbackId: FACEBOOK_VIDEO_URL,
    }),
  );
  await app.pressControl('Options for Hawks vs Oak Park United');

  await app.pressControl('Facebook video link');

  expect(await app.findByLabelText('Video link')).toHaveDisplayValue(
    FACEBOOK_VIDEO_URL,
  );
});

test('the prompt for a Facebook link disappears once the broadcaster adds it', async () => {
  const {broadcaster, teamId, replay, readMediaItem} =
    await addUnlinkedFacebookReplay(await createTeamFixture());
  const app = await renderApp({user: broadcaster, teamId});
  await app.openTab('Watch');

  await app.pressControl('Add link');
  await app.enterText('Video link', FACEBOOK_VIDEO_URL);
  await app.pressControl('Save');

  await app.findByText('Nothing to watch yet.');
  await app.waitForTextRemoval('Add link');
  expect(await readMediaItem(replay.id)).toMatchObject({
    playbackId: FACEBOOK_VIDEO_URL,
  });
});
