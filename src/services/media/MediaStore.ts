import type {VideoReference} from '../../../domain/media/embedUrl';

export interface PhotoReference {
  kind: 'photo';
  teamId: string;
  playerId: string;
  photoKey: string;
}

export interface MediaStore {
  /** Stores the photo and makes it the player's. Repeating the call has no further effect. */
  put(photo: PhotoReference, imageBase64: string): Promise<void>;
  /** Resolves a photo to an image URI, and a video to its embed URL. */
  urlFor(media: PhotoReference | VideoReference): Promise<string>;
  remove(photo: PhotoReference): Promise<void>;
  /** Makes the device hold exactly these photos of the team: it removes the others and downloads the missing. */
  syncPhotos(teamId: string, photos: PhotoReference[]): Promise<void>;
}

/** Both platforms decode an image by its content, so the media type also serves a picked PNG. */
export function getImageUri(imageBase64: string): string {
  return `data:image/jpeg;base64,${imageBase64}`;
}
