import type {Message} from '../../../domain/chat/models';
import {listUnreadMessages} from '../../../domain/chat/thread';
import {useTeam} from '../contexts';
import {useTeamPreferences} from '../useTeamPreferences';
import {useLatestMessages} from './useLatestMessages';

/** The unread messages among the latest ones, newest first. */
export function useUnreadMessages(): Message[] {
  const {membership} = useTeam();
  const {documents} = useLatestMessages();
  const {preferences, isLoading} = useTeamPreferences();
  return isLoading
    ? []
    : listUnreadMessages(documents, membership, preferences);
}
