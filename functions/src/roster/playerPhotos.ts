import {DomainError} from '../../../domain/common/errors';
import {getTeamCollection, readOptionalDocument} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {readEditablePlayer, updatePlayer} from './playerRecords';

export const setPlayerPhoto = createTeamCallable(
  'setPlayerPhoto',
  'viewTeam',
  async ({teamId, playerId, photoKey, imageBase64}, context) => {
    const {transaction} = context;
    const photos = getTeamCollection(teamId, 'playerPhotos');
    const player = await readEditablePlayer(context, playerId);
    if (player.photoKey === photoKey) {
      return;
    }
    if (await readOptionalDocument(transaction, photos.doc(photoKey))) {
      throw new DomainError(
        'notPermitted',
        `photoKey ${photoKey} belongs to another player`,
      );
    }

    // Imported on first use, to keep the image library out of the cold start of the other functions.
    const {convertPhoto} = await import('./convertPhoto');
    const jpeg = await convertPhoto(Buffer.from(imageBase64, 'base64'));
    if (player.photoKey) {
      transaction.delete(photos.doc(player.photoKey));
    }
    transaction.create(photos.doc(photoKey), {
      id: photoKey,
      teamId,
      playerId,
      jpegBase64: jpeg.toString('base64'),
    });
    updatePlayer(context, playerId, {photoKey});
  },
  {memory: '512MiB'},
);

export const removePlayerPhoto = createTeamCallable(
  'removePlayerPhoto',
  'viewTeam',
  async ({teamId, playerId, photoKey}, context) => {
    const player = await readEditablePlayer(context, playerId);
    if (player.photoKey === photoKey) {
      context.transaction.delete(
        getTeamCollection(teamId, 'playerPhotos').doc(photoKey),
      );
      updatePlayer(context, playerId, {photoKey: null});
    }
  },
);
