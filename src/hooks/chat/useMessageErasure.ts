import {useTranslation} from 'react-i18next';
import {ERASED_MESSAGE_FIELDS} from '../../../domain/chat/models';
import {DomainError} from '../../../domain/common/errors';
import {getTeamDocumentPath} from '../../../domain/paths';
import {useRuntime, useSession, useTeam} from '../contexts';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

/** An author deletes their own message, and a coach or manager removes anyone's. Both ask first. */
export function useMessageErasure() {
  const {t} = useTranslation();
  const {connectionStore} = useRuntime();
  const {database, callFunction} = useSession();
  const teamId = useTeam().team.id;
  const requestConfirmation = useConfirmation();

  function confirmErasure(verb: 'delete' | 'remove') {
    return requestConfirmation({
      title: t(`chat.deletion.${verb}Title`),
      message: t('chat.deletion.message'),
      confirmLabel: t(`common.${verb}`),
      isDestructive: true,
    });
  }

  const [deleteMessage] = useAction(async (messageId: string) => {
    if (!(await confirmErasure('delete'))) {
      return;
    }
    // Firestore would hold an offline write only in memory, and lose it when the app closes.
    if (!connectionStore.getState().isOnline) {
      throw new DomainError(
        'offline',
        `messageId ${messageId} was not deleted because the device is offline`,
      );
    }
    await database.mergeDocument(
      getTeamDocumentPath(teamId, 'messages', messageId),
      ERASED_MESSAGE_FIELDS,
    );
  });

  const [removeMessage, isRemoving] = useAction(async (messageId: string) => {
    if (await confirmErasure('remove')) {
      await callFunction('removeMessage', {teamId, messageId});
    }
  });

  return {deleteMessage, removeMessage, isRemoving};
}
