import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../useConfirmation';
import {useTeamPreferences} from '../useTeamPreferences';

export function useBlocking() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const {preferences, setPreference} = useTeamPreferences();
  const {blockedUserIds} = preferences;

  async function blockUser(userId: string, displayName: string) {
    const isConfirmed = await requestConfirmation({
      title: t('chat.blocking.confirmTitle', {name: displayName}),
      message: t('chat.blocking.confirmMessage'),
      confirmLabel: t('chat.blocking.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setPreference('blockedUserIds', [...blockedUserIds, userId]);
    }
  }

  function unblockUser(userId: string) {
    setPreference(
      'blockedUserIds',
      blockedUserIds.filter(blockedUserId => blockedUserId !== userId),
    );
  }

  return {blockedUserIds, blockUser, unblockUser};
}
