export type StreamPlatform = 'youtube' | 'facebook_page';

/** The client-readable part of a destination. Its encrypted secrets are in `destinationSecrets`. */
export interface Destination {
  id: string;
  teamId: string;
  ownerUserId: string;
  platform: StreamPlatform;
  label: string;
  /** The YouTube channel ID, or the Facebook Page URL. */
  externalId: string;
  ingestUrl: string | null;
  teamShared: boolean;
  approvedBy: string | null;
  status: 'connected' | 'needs_reconnect';
}

export const MAX_DESTINATIONS_PER_TEAM = 50;
