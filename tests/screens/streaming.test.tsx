import {act, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeDevicePermissions} from '../../dev/fakes/deviceFakes';
import {getTeamPath} from '../../domain/paths';
import {
  readTeamCollection,
  writeDocuments,
  writeTeamDocuments,
} from '../support/adminDatabase';
import {
  openGoLive,
  startBroadcast,
  waitForBroadcast,
} from '../support/goLiveScreen';
import {renderApp} from '../support/renderApp';
import {createScoringClient} from '../support/scoringClient';
import {
  addFacebookPage,
  createLiveFixture,
  createStreamingFixture,
  expireHeartbeat,
} from '../support/streamingFixture';

describe('before Start', () => {
  test('Start is disabled without a connection', async () => {
    const {app} = await openGoLive(await createStreamingFixture());

    act(() => app.device.setAirplaneMode(true));

    expect(
      await app.findByText('Internet connection required.'),
    ).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Start'})).toBeDisabled();
  });

  test('denied camera access links to the settings, and granting it opens the preview', async () => {
    const {broadcaster, teamId} = await createStreamingFixture();
    const app = await renderApp({
      user: broadcaster,
      teamId,
      windowSize: 'tablet',
      services: {devicePermissions: createFakeDevicePermissions(['camera'])},
    });
    await app.pressControl('Go live');
    await app.findByText('Allow camera access to go live.');

    await app.pressControl('Open settings');

    expect(await app.findByLabelText('Camera preview')).toBeOnTheScreen();
  });

  test('a player marked "Don\'t film" is named', async () => {
    const fixture = await createStreamingFixture();
    await writeTeamDocuments(fixture.teamId, {
      players: [{id: fixture.linkedPlayer.id, isFilmingDeclined: true}],
    });

    const {app} = await openGoLive(fixture);

    expect(await app.findByText(/^Don't film #9 Maya Chen/)).toBeOnTheScreen();
  });

  test('a channel that cannot stream gives its message and a next step', async () => {
    const {app} = await openGoLive(
      await createStreamingFixture({isLiveEnabled: false}),
    );

    await app.pressControl('Start');

    expect(
      await app.findByText("This channel isn't enabled for live streaming."),
    ).toBeOnTheScreen();
    expect(app.getByText(/can take 24 hours/)).toBeOnTheScreen();
  });

  test('an encoder failure offers the camera-only publisher', async () => {
    const {app, emitEvent, cameraOnlyPublisher} = await openGoLive(
      await createStreamingFixture(),
    );
    emitEvent({type: 'encoderFailed'});

    await app.pressControl('Stream without the score');

    expect(cameraOnlyPublisher.props).toMatchObject({overlayPngBase64: null});
  });

  test('a broadcast whose device has died can be taken over', async () => {
    const {coach, teamId, broadcastId} = await createLiveFixture();
    await expireHeartbeat(teamId, broadcastId);
    const app = await renderApp({user: coach, teamId, windowSize: 'tablet'});
    await app.pressControl('Go live');

    await app.pressControl(/Take over/);
    await app.pressControl('Start');

    expect(await app.findByText(/^ON AIR/)).toBeOnTheScreen();
  });

  test('the overlay is captured again on return from another screen', async () => {
    const {app, overlayPublisher} = await openGoLive(
      await createStreamingFixture(),
    );
    const getOverlay = () => overlayPublisher.props?.overlayPngBase64;
    await waitFor(() => expect(getOverlay()).toMatch(/^capture/));
    await app.pressControl('Manage destinations');
    await waitFor(() => expect(getOverlay()).toBeNull());

    await app.pressControl('Back');

    await waitFor(() => expect(getOverlay()).toMatch(/^capture/));
  });

  test('the last destination is chosen again', async () => {
    const fixture = await createStreamingFixture();
    await addFacebookPage(fixture.broadcaster, fixture.teamId);
    const {app} = await openGoLive(fixture);
    await app.pressControl(/^Hawks Families/, 'radio');
    await app.enterText('Stream key', 'FB-1-0-key');
    for (const label of ['Start', 'Stop', 'Stop stream', 'Done']) {
      await app.pressControl(label);
    }

    await app.pressControl('Go live');

    expect(
      await app.findByRole('radio', {name: /^Hawks Families/}),
    ).toBeChecked();
  });

  test('a key saved on this device is used without being shown', async () => {
    const {app, overlayPublisher} = await openGoLive(
      await createStreamingFixture(),
    );
    await app.pressControl('Manage destinations');
    await app.pressControl('Add Facebook Page');
    await app.enterText('Page name', 'Hawks Families');
    await app.enterText('Page link', 'facebook.com/hawks');
    await app.enterText('Stream key', 'FB-1-0-saved');
    await app.pressControl('Save');
    await app.waitForTextRemoval('Page link');
    await app.pressControl('Back');

    await app.pressControl(/^Hawks Families/, 'radio');
    await app.findByRole('switch', {name: 'Use saved key'});
    expect(app.queryByDisplayValue('FB-1-0-saved')).toBeNull();
    await app.pressControl('Start');

    await app.findByText(/^ON AIR/);
    expect(overlayPublisher.props?.target?.streamKey).toBe('FB-1-0-saved');
  });
});

describe('on air', () => {
  test("the overlay's banner has the scorer's number and no name", async () => {
    const {app, overlayPublisher, ...fixture} = await startBroadcast();
    await waitFor(() =>
      expect(overlayPublisher.props?.overlayPngBase64).toMatch(/^capture/),
    );

    await createScoringClient(fixture).sendChange({
      type: 'playerScore',
      playerId: fixture.linkedPlayer.id,
      points: 1,
    });

    expect(
      await app.findByText('Goal · #9', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  test('turning the score off for the team removes the overlay and keeps the publisher', async () => {
    const {teamId, overlayPublisher} = await startBroadcast();
    await waitFor(() =>
      expect(overlayPublisher.props?.overlayPngBase64).toMatch(/^capture/),
    );

    await writeDocuments({
      [getTeamPath(teamId)]: {isScoreOverlayEnabled: false},
    });

    await waitFor(() =>
      expect(overlayPublisher.props).toMatchObject({
        overlayPngBase64: null,
        target: expect.anything(),
      }),
    );
  });

  test('a phone call resumes the same broadcast and records its gap', async () => {
    const {app, teamId, broadcastId, emitEvent} = await startBroadcast();

    emitEvent({type: 'captureInterrupted'});
    await app.findByText('Reconnecting…');
    emitEvent({type: 'captureResumed'});

    await waitForBroadcast(teamId, {
      id: broadcastId,
      state: 'live',
      connectionGaps: [expect.anything()],
    });
  });

  test('the device stops publishing while the app is in the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const {overlayPublisher} = await startBroadcast();

    act(() =>
      addListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(overlayPublisher.props?.target).toBeNull();
  });

  test('Restart after a failure starts a second broadcast', async () => {
    const {app, teamId, coach, broadcastId} = await startBroadcast();
    await coach.callFunction('endBroadcast', {
      teamId,
      broadcastId,
      finalState: 'failed',
    });

    await app.pressControl('Restart');

    await app.findByText(/^ON AIR/);
    expect(await readTeamCollection(teamId, 'broadcasts')).toHaveLength(2);
  });

  test('the device stops publishing when a coach ends the broadcast', async () => {
    const {app, teamId, coach, broadcastId, overlayPublisher} =
      await startBroadcast();

    await coach.callFunction('endBroadcast', {teamId, broadcastId});

    await app.findByText('Your stream was ended.');
    await waitFor(() => expect(overlayPublisher.props?.target).toBeNull());
  });

  test('Highlight marks the moment on the broadcast', async () => {
    const {app, teamId} = await startBroadcast();

    await app.pressControl('Highlight');

    await waitForBroadcast(teamId, {highlightMarks: [expect.any(Number)]});
  });

  test('a scorekeeper is offered Final after Stop', async () => {
    const {app, ...fixture} = await startBroadcast('coach');
    const {sendChange} = createScoringClient(fixture);
    await sendChange({type: 'score', side: 'away', points: 1});

    await app.pressControl('Stop');
    await app.pressControl('Stop stream');

    expect(await app.findByRole('button', {name: 'Final'})).toBeOnTheScreen();
  });

  test('leaving asks first, and then ends the broadcast', async () => {
    const {app, teamId} = await startBroadcast();

    await app.pressControl('Back');
    await app.findByText('Stop the stream and leave?');
    await app.pressControl('Stop stream');

    await app.findByRole('tab', {name: 'Schedule'});
    await waitForBroadcast(teamId, {state: 'ended'});
  });
});
