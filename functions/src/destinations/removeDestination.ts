import {warn as logWarning} from 'firebase-functions/logger';
import type {Destination} from '../../../domain/destinations/models';
import {database, getTeamCollection} from '../common/database';
import {getSecretReference, readRefreshToken} from './destinationSecrets';
import {createOAuthClient} from './youtubeClient';
import {sendYouTubeRequest} from './youtubeErrors';

async function revokeRefreshToken({id, teamId}: Destination) {
  const refreshToken = await readRefreshToken(teamId, id);
  const oauthClient = await createOAuthClient();
  await sendYouTubeRequest('revoke', () =>
    oauthClient.revokeToken(refreshToken),
  );
}

/** Revokes the token, and deletes the destination and its secret. End its broadcasts first. */
export async function removeDestination(
  destination: Destination,
): Promise<void> {
  const {id, teamId, platform} = destination;
  if (platform === 'youtube') {
    // An outage at Google must not block a removal: the only copy of the token is deleted either way.
    await revokeRefreshToken(destination).catch(error =>
      logWarning(`token of destinationId ${id} was not revoked: ${error}`),
    );
  }
  await database
    .batch()
    .delete(getSecretReference(teamId, id))
    .delete(getTeamCollection(teamId, 'destinations').doc(id))
    .commit();
}
