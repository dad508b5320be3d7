import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {DomainError} from '../../../domain/common/errors';
import {SECOND_MS} from '../../../domain/common/time';
import type {Player} from '../../../domain/roster/models';
import {createId} from '../../services/createId';
import {
  getImageUri,
  type PhotoReference,
} from '../../services/media/MediaStore';
import type {QueueItem} from '../../stores/writeQueue';
import {useSession, useTeam} from '../contexts';

const RETRY_DELAY_MS = 5 * SECOND_MS;

function findQueuedPhoto(items: QueueItem[], {id, teamId}: Player) {
  return items.find(
    (item): item is QueueItem<'photo'> =>
      item.kind === 'photo' &&
      item.teamId === teamId &&
      item.targetId === id &&
      item.status !== 'rejected',
  );
}

function useStoredPhotoUri(player: Player | undefined): string | null {
  const {mediaStore, crashReporter} = useSession();
  const teamId = useTeam().team.id;
  const playerId = player?.id;
  const photoKey = player?.photoKey;
  const [photo, setPhoto] = useState<{photoKey: string; uri: string}>();

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadPhoto(reference: PhotoReference) {
      try {
        const uri = await mediaStore.urlFor(reference);
        if (isCurrent) {
          setPhoto({photoKey: reference.photoKey, uri});
        }
      } catch (error) {
        // Initials stand in for a photo that cannot be loaded.
        if (!(error instanceof DomainError)) {
          crashReporter.recordError(error);
        } else if (isCurrent && error.details.code === 'offline') {
          retryTimer = setTimeout(() => loadPhoto(reference), RETRY_DELAY_MS);
        }
      }
    }

    if (playerId && photoKey) {
      void loadPhoto({kind: 'photo', teamId, playerId, photoKey});
    }
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [mediaStore, crashReporter, teamId, playerId, photoKey]);

  return photo && photo.photoKey === photoKey ? photo.uri : null;
}

/** The player's photo. One that is waiting in the write queue takes precedence over the stored one. */
export function usePlayerPhoto(player: Player | undefined) {
  const storedUri = useStoredPhotoUri(player);
  const queuedPhoto = useStore(
    useSession().writeQueue,
    ({items}) => player && findQueuedPhoto(items, player),
  );
  return {
    photoUri: queuedPhoto
      ? getImageUri(queuedPhoto.payload.imageBase64)
      : storedUri,
    isUploadPending: queuedPhoto?.status === 'pending',
  };
}

export function usePlayerPhotoActions() {
  const {writeQueue, mediaStore} = useSession();
  const teamId = useTeam().team.id;
  return {
    enqueuePhoto: (playerId: string, imageBase64: string) =>
      writeQueue.enqueueWrite({
        kind: 'photo',
        teamId,
        targetId: playerId,
        payload: {playerId, photoKey: createId(), imageBase64},
      }),
    async removePhoto(player: Player) {
      const queuedPhoto = findQueuedPhoto(writeQueue.getState().items, player);
      if (queuedPhoto) {
        writeQueue.discardItem(queuedPhoto.id);
      }
      const {id: playerId, photoKey} = player;
      if (photoKey) {
        await mediaStore.remove({kind: 'photo', teamId, playerId, photoKey});
      }
    },
  };
}
