import type {Auth} from 'firebase/auth';
import type {UserProfile} from '../../../domain/accounts/models';
import {getUserPath} from '../../../domain/paths';
import type {UserContext} from '../UserContext';
import {getCurrentUser, reloadCurrentUser} from './authRequests';

/** The server updates the account and its memberships. The profile document is the user's own to write. */
export async function saveProfile(
  auth: Auth,
  {userId, database, callFunction}: UserContext,
  {email, displayName}: Pick<UserProfile, 'email' | 'displayName'>,
): Promise<void> {
  await callFunction('updateDisplayName', {displayName});
  const {creationTime} = (await getCurrentUser(auth)).metadata;
  const profile: UserProfile = {
    id: userId,
    email,
    displayName,
    createdAt: creationTime ? Date.parse(creationTime) : Date.now(),
  };
  await database.mergeDocument(getUserPath(userId), profile);
  await reloadCurrentUser(auth);
}
