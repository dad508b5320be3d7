import {getEmbedUrl, type VideoReference} from '../../domain/media/embedUrl';
import {getServerUrl} from '../config';

/** The platform's embed URL, with the origin of the dev video server. */
export function getDevEmbedUrl(video: VideoReference): string {
  const {pathname, search} = new URL(getEmbedUrl(video));
  return getServerUrl('video') + pathname + search;
}
