import {secretEncryptionKey, youtubeClientSecret} from '../common/parameters';

/** A function that calls anything in this file must list these in its `secrets`. */
export const STREAMING_SECRETS = [secretEncryptionKey, youtubeClientSecret];

/**
 * Ends each active broadcast that is no longer permitted, and disconnects each destination whose owner is
 * no longer a member. Call it after a change of members, flags, features or event status has committed.
 */
// TODO: implement.
export async function reconcileStreaming(_teamId: string): Promise<void> {}

/** Ends all of the team's broadcasts and disconnects all of its destinations, before team deletion. */
// TODO: implement.
export async function removeTeamStreaming(_teamId: string): Promise<void> {}
