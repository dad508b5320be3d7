import {useTranslation} from 'react-i18next';
import type {Highlight, MediaItem, Replay} from '../../../domain/media/models';
import {useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

/** Publishes, unpublishes and deletes media items, after a dialog that states the side effects. */
export function usePublishingActions() {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const requestConfirmation = useConfirmation();
  const [sendChange, isSaving] = useAction(
    async (request: Promise<void>, successText: string) => {
      await request;
      showToast(successText);
    },
  );

  function confirmRemoval(
    {kind, platform}: MediaItem,
    dialogName: 'unpublishDialog' | 'deleteDialog',
    confirmLabel: string,
  ) {
    return requestConfirmation({
      title: t(`media.review.${dialogName}.${kind}.title`),
      message: t(`media.review.${dialogName}.${kind}.message`, {
        platform: t(`common.platforms.${platform}`),
      }),
      confirmLabel,
      isDestructive: true,
    });
  }

  function publishItems(items: readonly MediaItem[]) {
    return sendChange(
      callFunction('publishMediaItems', {
        teamId,
        mediaItemIds: items.map(({id}) => id),
      }),
      t('media.review.publishedToast'),
    );
  }

  async function publishHighlight(highlight: Highlight, replay: Replay) {
    const isConfirmed =
      replay.published ||
      (await requestConfirmation({
        title: t('media.review.publishHighlightDialog.title'),
        message: t('media.review.publishHighlightDialog.message'),
        confirmLabel: t('media.review.publishHighlightDialog.confirm'),
      }));
    if (isConfirmed) {
      await publishItems([highlight]);
    }
  }

  async function unpublishItem(item: MediaItem) {
    if (
      await confirmRemoval(item, 'unpublishDialog', t('media.review.unpublish'))
    ) {
      await sendChange(
        callFunction('unpublishMediaItem', {teamId, mediaItemId: item.id}),
        t('media.review.unpublishedToast'),
      );
    }
  }

  async function deleteItem(item: MediaItem) {
    if (await confirmRemoval(item, 'deleteDialog', t('common.delete'))) {
      await sendChange(
        callFunction('deleteMediaItem', {teamId, mediaItemId: item.id}),
        t('media.review.deletedToast'),
      );
    }
  }

  return {publishItems, publishHighlight, unpublishItem, deleteItem, isSaving};
}
