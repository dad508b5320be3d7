import type {Destination} from '../../../domain/destinations/models';

export function getTeamStreamKeyPrefix(teamId: string): string {
  return `streamKeys/${teamId}/`;
}

/** The name under which the keychain holds the stream key that this device saved. */
export function getStreamKeySecretName({
  teamId,
  id,
}: Pick<Destination, 'teamId' | 'id'>): string {
  return getTeamStreamKeyPrefix(teamId) + id;
}
