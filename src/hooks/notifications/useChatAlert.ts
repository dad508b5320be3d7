import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {EpochMs} from '../../../domain/common/time';
import {createAuthorQuery} from '../../services/queries/chatQueries';
import {useUnreadMessages} from '../chat/useUnreadMessages';
import {useSession, useTeam} from '../contexts';
import {useDocument} from '../useQuery';
import {useMutedKinds} from './useMutedKinds';

/**
 * Keeps one alert for the team's newest unread message, until that message is read or deleted. Messages
 * from before `startedAt` are left to the unread badge.
 */
export function useChatAlert(startedAt: EpochMs): void {
  const {t} = useTranslation();
  const {pushService, crashReporter} = useSession();
  const {id: teamId, name: teamName} = useTeam().team;
  const isMuted = useMutedKinds().mutedKinds.includes('chat');
  const lastHandledAtRef = useRef(startedAt);
  const message = useUnreadMessages().find(({sentAt}) => sentAt > startedAt);
  const messageId = message?.id;
  const {data: author, isLoading: isAuthorLoading} = useDocument(
    message ? createAuthorQuery(teamId, message.authorId) : null,
  );

  useEffect(() => {
    if (
      !message ||
      isAuthorLoading ||
      message.sentAt <= lastHandledAtRef.current
    ) {
      return;
    }
    lastHandledAtRef.current = message.sentAt;
    if (isMuted) {
      return;
    }
    pushService
      .displayAlert({
        id: message.id,
        kind: 'chat',
        kindLabel: t('notifications.kinds.chat'),
        title: teamName,
        body: t('notifications.alerts.chat', {
          author: author?.displayName ?? t('chat.thread.formerMember'),
          body: message.body,
        }),
        target: {teamId, screen: 'chat'},
      })
      .catch(crashReporter.recordError);
  }, [
    message,
    author,
    isAuthorLoading,
    isMuted,
    teamId,
    teamName,
    pushService,
    crashReporter,
    t,
  ]);

  useEffect(
    () => () => {
      if (messageId) {
        pushService.removeAlert(messageId).catch(crashReporter.recordError);
      }
    },
    [messageId, pushService, crashReporter],
  );
}
