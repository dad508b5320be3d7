import type {CallFunction} from '../../domain/contract';
import type {CrashReporter} from './deviceServices';
import type {Database} from './firebase/database';
import type {RecordStorage} from './recordStorage';

/** What a service needs to act for one signed-in user. */
export interface UserContext {
  userId: string;
  database: Database;
  callFunction: CallFunction;
  /** This user's part of the device storage. Sign-out clears all of it. */
  storage: RecordStorage;
  crashReporter: CrashReporter;
}

/** The part of a user's storage that is cleared when the user stops being a member of `teamId`. */
export function getTeamStorage(
  userStorage: RecordStorage,
  teamId: string,
): RecordStorage {
  return getAllTeamsStorage(userStorage).getNamespace(teamId);
}

export function getAllTeamsStorage(userStorage: RecordStorage): RecordStorage {
  return userStorage.getNamespace('teams');
}
