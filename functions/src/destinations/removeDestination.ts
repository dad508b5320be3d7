import {warn as logWarning} from 'firebase-functions/logger';
import type {Destination} from '../../../domain/destinations/models';
import {database, getTeamCollection} from '../common/database';
import {
  getSecretReference,
  isChannelConnected,
  readRefreshToken,
} from './destinationSecrets';
import {createOAuthClient} from './youtubeClient';
import {sendYouTubeRequest} from './youtubeErrors';

async function revokeRefreshToken(refreshToken: string) {
  const oauthClient = await createOAuthClient();
  await sendYouTubeRequest('revoke', () =>
    oauthClient.revokeToken(refreshToken),
  );
}

/** Deletes the destination and its secret, and revokes the token. End its broadcasts first. */
export async function removeDestination({
  id,
  teamId,
  platform,
  externalId,
}: Destination): Promise<void> {
  // A failure must not block the removal: the only copy of the token is deleted either way.
  const logRevocationFailure = (error: unknown) =>
    logWarning(`token of destinationId ${id} was not revoked: ${error}`);
  const refreshToken =
    platform === 'youtube'
      ? await readRefreshToken(teamId, id).catch(logRevocationFailure)
      : null;
  await database
    .batch()
    .delete(getSecretReference(teamId, id))
    .delete(getTeamCollection(teamId, 'destinations').doc(id))
    .commit();
  // Google revokes all of the channel's tokens together, so only its last destination revokes.
  if (refreshToken && !(await isChannelConnected(externalId))) {
    await revokeRefreshToken(refreshToken).catch(logRevocationFailure);
  }
}
