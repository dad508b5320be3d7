import {getTeamPath, getTeamPreferencesPath} from '../../domain/paths';
import type {Membership} from '../../domain/teams/models';
import type {SecretStorage} from '../services/deviceServices';
import {createDatabase} from '../services/firebase/database';
import type {MediaStore} from '../services/media/MediaStore';
import type {PushService} from '../services/notifications/PushService';
import {createOwnMembershipsQuery} from '../services/queries/teamQueries';
import {createWriteSender} from '../services/queuedWrites';
import {getUserStorage} from '../services/recordStorage';
import {getTeamStreamKeyPrefix} from '../services/streaming/savedStreamKey';
import {
  getAllTeamsStorage,
  getTeamStorage,
  type UserContext,
} from '../services/UserContext';
import type {AppRuntime} from './appRuntime';
import {loadQueryCache, type CacheEntry, type QueryCache} from './queryCache';
import {
  loadScoreChangeQueue,
  type ScoreChangeQueue,
} from './scoring/scoreChangeQueue';
import {
  createScoreVisibilityStore,
  type ScoreVisibilityStore,
} from './scoreVisibilityStore';
import {
  loadTeamSelectionStore,
  type TeamSelectionStore,
} from './teamSelectionStore';
import {watchPlayerPhotos} from './watchPlayerPhotos';
import {loadWriteQueue, type WriteQueue} from './writeQueue';

/** The stores and services of one signed-in user. */
export interface UserSession extends UserContext {
  queryCache: QueryCache;
  writeQueue: WriteQueue;
  scoreChangeQueue: ScoreChangeQueue;
  teamSelectionStore: TeamSelectionStore;
  scoreVisibilityStore: ScoreVisibilityStore;
  mediaStore: MediaStore;
  pushService: PushService;
  /** Stops all network activity and frees Firestore's memory. The stored cache and queue remain. */
  dispose(): Promise<void>;
  /** Disposes the session and removes the user's team data from the device. The write queue remains. */
  clearCachedData(): Promise<void>;
  /** Disposes the session and removes everything that the device holds for this user. */
  clearDeviceData(): Promise<void>;
}

function listTeamIds(membershipsEntry: CacheEntry | undefined): string[] {
  return ((membershipsEntry?.documents ?? []) as Membership[]).map(
    ({teamId}) => teamId,
  );
}

async function clearTeamData(
  session: UserSession,
  secretStorage: SecretStorage,
  teamId: string,
) {
  const teamPath = getTeamPath(teamId);
  const preferencesPath = getTeamPreferencesPath(session.userId, teamId);
  session.queryCache.removeEntries(
    key =>
      key === teamPath ||
      key.startsWith(`${teamPath}/`) ||
      key === preferencesPath,
  );
  if (session.teamSelectionStore.getState().selectedTeamId === teamId) {
    session.teamSelectionStore.selectTeam(null);
  }
  await Promise.all([
    getTeamStorage(session.storage, teamId).clearRecords(),
    secretStorage.clearSecrets(session.userId, getTeamStreamKeyPrefix(teamId)),
    session.pushService.clearTeam(teamId),
  ]);
}

/** Keeps the user's memberships current, and clears a team from the device when its membership ends. */
function watchMemberships(session: UserSession, secretStorage: SecretStorage) {
  const query = createOwnMembershipsQuery(session.userId);
  let knownTeamIds = listTeamIds(session.queryCache.getState()[query.key]);
  session.queryCache.subscribeToQuery(query);
  session.queryCache.subscribe(entries => {
    if (!entries[query.key]?.isSynced) {
      return;
    }
    const teamIds = listTeamIds(entries[query.key]);
    const removedTeamIds = knownTeamIds.filter(
      teamId => !teamIds.includes(teamId),
    );
    knownTeamIds = teamIds;
    removedTeamIds.forEach(teamId =>
      clearTeamData(session, secretStorage, teamId).catch(
        session.crashReporter.recordError,
      ),
    );
  });
}

/** Opens the user's stored data. It awaits no network request. */
export async function loadUserSession(
  runtime: AppRuntime,
  userId: string,
): Promise<UserSession> {
  const {services, connectionStore, callFunction} = runtime;
  const {crashReporter, firebase} = services;
  const database = createDatabase(firebase.openFirestore());
  const storage = getUserStorage(runtime.storage, userId);
  const context: UserContext = {
    userId,
    database,
    callFunction,
    storage,
    crashReporter,
  };
  const mediaStore = services.createMediaStore(context);
  const pushService = services.createPushService(context);

  const [queryCache, teamSelectionStore, writeQueue] = await Promise.all([
    loadQueryCache(context),
    loadTeamSelectionStore(context),
    loadWriteQueue({
      storage,
      crashReporter,
      isOnline: () => connectionStore.getState().isOnline,
      sendWrite: createWriteSender(context, firebase.auth, mediaStore),
    }),
  ]);

  const scoreChangeQueue = await loadScoreChangeQueue(context, connectionStore);
  queryCache.onServerResult(writeQueue.expireDeliveredItems);
  const unsubscribeFromReconnect = connectionStore.onReconnect(() => {
    database.resetConnection().catch(crashReporter.recordError);
    writeQueue.flushQueue();
  });

  let disposal: Promise<void> | undefined;
  function dispose() {
    unsubscribeFromReconnect();
    stopWatchingPhotos();
    queryCache.dispose();
    writeQueue.dispose();
    scoreChangeQueue.dispose();
    disposal ??= database.close();
    return disposal;
  }

  async function clearCachedData() {
    await dispose();
    queryCache.removeEntries(() => true);
    await Promise.all([
      getAllTeamsStorage(storage).clearRecords(),
      services.secretStorage.clearSecrets(userId),
      pushService.clearAll(),
    ]);
  }

  const session: UserSession = {
    ...context,
    queryCache,
    writeQueue,
    scoreChangeQueue,
    teamSelectionStore,
    scoreVisibilityStore: createScoreVisibilityStore(),
    mediaStore,
    pushService,
    dispose,
    clearCachedData,
    async clearDeviceData() {
      await dispose();
      await Promise.all([storage.clearRecords(), clearCachedData()]);
    },
  };
  watchMemberships(session, services.secretStorage);
  const stopWatchingPhotos = watchPlayerPhotos(session);
  return session;
}
