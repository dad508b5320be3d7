import {useTranslation} from 'react-i18next';
import type {Player} from '../../../domain/roster/models';
import type {Membership} from '../../../domain/teams/models';
import {useSession} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';

export function useLinkFamily({id: playerId, teamId, firstName}: Player) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  return useAction(async ({userId, displayName}: Membership) => {
    await callFunction('linkFamily', {teamId, playerId, userId});
    showToast(
      t('roster.family.linked', {
        memberName: displayName,
        playerName: firstName,
      }),
    );
  });
}
