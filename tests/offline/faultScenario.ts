import {setTimeout as waitMs} from 'node:timers/promises';
import fc from 'fast-check';
import {updateAccount} from '../../dev/apiClient';
import {getAvailabilityId} from '../../domain/availability/availability';
import {
  AVAILABILITY_STATUSES,
  type AvailabilityStatus,
} from '../../domain/availability/models';
import {createId} from '../../src/services/createId';
import {
  readTeamCollection,
  writeDocuments,
  writeTeamDocuments,
} from '../support/adminDatabase';
import {buildPlayer} from '../support/factories';
import {startHeadlessApp} from '../support/headlessApp';
import {createTeamFixture} from '../support/teamFixture';
import {createTestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

const FAULTS = [
  'airplaneMode',
  'droppedConnection',
  'lostResponses',
  'silentNetwork',
  'appRestart',
  'offlineRestart',
  'tokenExpiry',
] as const;
type Fault = (typeof FAULTS)[number];

const WRITES_PER_FAULT = 10;
const PLAYER_COUNT = 12;
const ROUND_TRIP_MS = 10;
const DRAIN_TIMEOUT_MS = 300_000;

/** A step with a `status` sets availability, and one without sends a message. */
const stepArbitrary = fc.record({
  status: fc.option(fc.constantFrom(...AVAILABILITY_STATUSES), {freq: 2}),
  playerIndex: fc.nat(PLAYER_COUNT - 1),
  pauseMs: fc.nat(80),
});

export interface StoredWrites {
  /** In the order of `sentAt`. */
  messageBodies: string[];
  statusByPlayerId: Record<string, AvailabilityStatus>;
}

async function readStoredWrites(teamId: string): Promise<StoredWrites> {
  const messages = await readTeamCollection(teamId, 'messages');
  const availability = await readTeamCollection(teamId, 'availability');
  return {
    messageBodies: messages
      .sort((first, second) => (first.sentAt < second.sentAt ? -1 : 1))
      .map(({body}) => body),
    statusByPlayerId: Object.fromEntries(
      availability.map(({playerId, status}) => [playerId, status]),
    ),
  };
}

/** Revokes the user's tokens, and resolves with the second from which a new sign-in is valid. */
async function expireTokens(userId: string) {
  const validAfterSec = Math.floor(Date.now() / 1000) + 1;
  await writeDocuments({[`tokenRevocations/${userId}`]: {validAfterSec}});
  await updateAccount(userId, {validSince: String(validAfterSec)});
  return validAfterSec;
}

/**
 * Queues `writeCount` messages and availability changes while every kind of fault occurs in a seeded
 * order. Resolves with what the user entered and what the server holds after the queue has drained.
 */
export async function runFaultScenario(seed: number, writeCount: number) {
  const {coach, teamId, game} = await createTeamFixture();
  await writeTeamDocuments(teamId, {
    players: Array.from({length: PLAYER_COUNT}, (_, index) =>
      buildPlayer({teamId, id: `player-${index}`}),
    ),
  });
  const device = await createTestDevice(ROUND_TRIP_MS);
  let app = await startHeadlessApp(device, coach);

  const steps = fc.sample(stepArbitrary, {seed, numRuns: writeCount});
  const expected: StoredWrites = {messageBodies: [], statusByPlayerId: {}};

  async function enqueueWrites(count: number) {
    for (const {status, playerIndex, pauseMs} of steps.splice(0, count)) {
      if (status) {
        const playerId = `player-${playerIndex}`;
        const payload = {
          eventId: game.id,
          playerId,
          status,
          note: null,
          changedAt: app.runtime.serverClock.getTime(),
        };
        await app.session.writeQueue.enqueueWrite({
          kind: 'availability',
          teamId,
          targetId: getAvailabilityId(game.id, playerId),
          payload,
        });
        expected.statusByPlayerId[playerId] = status;
      } else {
        const payload = {
          clientId: createId(),
          body: `Message ${expected.messageBodies.length + 1}`,
        };
        await app.session.writeQueue.enqueueWrite({
          kind: 'message',
          teamId,
          targetId: payload.clientId,
          payload,
        });
        expected.messageBodies.push(payload.body);
      }
      await waitMs(pauseMs);
    }
  }

  async function restartApp() {
    await app.stopApp();
    app = await startHeadlessApp(device, coach);
  }

  const startFault: Record<Fault, () => unknown> = {
    airplaneMode: () => device.setAirplaneMode(true),
    droppedConnection: () => device.proxy.setMode('disconnected'),
    lostResponses: () => device.proxy.setMode('dropResponses'),
    silentNetwork: () => device.proxy.setMode('dropTraffic'),
    appRestart: restartApp,
    offlineRestart() {
      device.setAirplaneMode(true);
      return restartApp();
    },
    async tokenExpiry() {
      const validAfterSec = await expireTokens(coach.id);
      await waitUntil(() => Date.now() >= validAfterSec * 1000);
    },
  };

  const faultOrders = fc.sample(
    fc.shuffledSubarray([...FAULTS], {minLength: FAULTS.length}),
    {seed, numRuns: writeCount},
  );
  try {
    for (const fault of faultOrders
      .flat()
      .slice(0, Math.ceil(writeCount / WRITES_PER_FAULT))) {
      await enqueueWrites(WRITES_PER_FAULT / 2);
      await startFault[fault]();
      await enqueueWrites(WRITES_PER_FAULT / 2);
      device.setAirplaneMode(false);
      if (fault === 'tokenExpiry') {
        await app.signInUser();
        await restartApp();
      }
    }
    await waitUntil(
      () => app.listUnsentItems().every(item => item.status !== 'pending'),
      DRAIN_TIMEOUT_MS,
    );
    return {expected, actual: await readStoredWrites(teamId)};
  } finally {
    await app.stopApp();
    await device.close();
  }
}
