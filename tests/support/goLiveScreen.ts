import {act, waitFor} from '@testing-library/react-native';
import type {PublisherEvent} from '../../src/services/streaming/StreamPublisher';
import {readTeamCollection} from './adminDatabase';
import {renderApp} from './renderApp';
import {
  createStreamingFixture,
  type StreamingFixture,
} from './streamingFixture';
import type {MemberName} from './teamFixture';
import {
  createTestPublisher,
  createTestStreamingServices,
} from './testStreamingServices';

export async function openGoLive({broadcaster, teamId}: StreamingFixture) {
  const overlayPublisher = createTestPublisher(true);
  const cameraOnlyPublisher = createTestPublisher(false);
  const streaming = createTestStreamingServices([
    overlayPublisher,
    cameraOnlyPublisher,
  ]);
  const app = await renderApp({
    user: broadcaster,
    teamId,
    windowSize: 'tablet',
    services: {streaming},
  });
  await app.pressControl('Go live');
  await app.findByLabelText('Title');
  const emitEvent = (publisherEvent: PublisherEvent) =>
    act(() => overlayPublisher.props?.onEvent(publisherEvent));
  return {app, overlayPublisher, cameraOnlyPublisher, emitEvent};
}

export function waitForBroadcast(teamId: string, expectedFields: object) {
  return waitFor(async () => {
    const [broadcast] = await readTeamCollection(teamId, 'broadcasts');
    expect(broadcast).toMatchObject(expectedFields);
    return String(broadcast?.id);
  });
}

export async function startBroadcast(memberName: MemberName = 'broadcaster') {
  const fixture = await createStreamingFixture();
  const screen = await openGoLive({
    ...fixture,
    broadcaster: fixture[memberName],
  });
  await screen.app.pressControl('Start');
  const broadcastId = await waitForBroadcast(fixture.teamId, {state: 'live'});
  return {...fixture, ...screen, broadcastId};
}
