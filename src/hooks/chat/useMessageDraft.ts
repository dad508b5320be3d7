import {useEffect, useMemo, useState} from 'react';
import {messageBodySchema} from '../../../domain/chat/contract';
import {hasErrorCode} from '../../../domain/common/errors';
import {createId} from '../../services/createId';
import {getTeamStorage} from '../../services/UserContext';
import {useSession, useTeam} from '../contexts';
import {useShowError} from '../useErrorText';

const DRAFT_KEY = 'messageDraft';

/** The composer's text. It is stored on the device, so it survives a team switch and a restart. */
export function useMessageDraft() {
  const {storage: userStorage, writeQueue, crashReporter} = useSession();
  const teamId = useTeam().team.id;
  const showError = useShowError();
  const storage = useMemo(
    () => getTeamStorage(userStorage, teamId),
    [userStorage, teamId],
  );
  const [draft, setDraft] = useState('');

  useEffect(() => {
    storage
      .readRecord<string>(DRAFT_KEY)
      .then(storedDraft =>
        setDraft(typedDraft => typedDraft || (storedDraft ?? '')),
      )
      .catch(crashReporter.recordError);
  }, [storage, crashReporter]);

  function updateDraft(text: string) {
    setDraft(text);
    storage.writeRecord(DRAFT_KEY, text).catch(crashReporter.recordError);
  }

  function sendDraft() {
    const payload = {
      clientId: createId(),
      body: messageBodySchema.parse(draft),
    };
    writeQueue
      .enqueueWrite({
        kind: 'message',
        teamId,
        targetId: payload.clientId,
        payload,
      })
      .catch(error => {
        if (hasErrorCode(error, 'queueFull')) {
          updateDraft(draft);
        }
        showError(error);
      });
    updateDraft('');
  }

  return {
    draft,
    canSend: messageBodySchema.safeParse(draft).success,
    updateDraft,
    sendDraft,
  };
}
