import type {StreamPlatform} from '../../domain/destinations/models';

export const platformColors: Record<StreamPlatform, string> = {
  youtube: '#D92020',
  facebook_page: '#1467D6',
};

/** Opaque, so that the score stays readable over any picture and after compression. */
export const overlayColors = {bar: '#0C0C0C', scoreBox: '#FFFFFF'} as const;
