import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {useSession} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {IconButton} from '../../ui/Button';
import {ListRow} from '../../ui/ListRow';
import {PlayerAvatar} from './PlayerAvatar';

/** The user's own link request, until a coach or manager resolves it. */
export function PendingLinkRow({player}: {player: Player}) {
  const {t} = useTranslation();
  const {userId, callFunction} = useSession();
  const [withdrawRequest, isWithdrawing] = useAction(() =>
    callFunction('deletePlayerLinkRequest', {
      teamId: player.teamId,
      playerId: player.id,
      userId,
    }),
  );
  return (
    <ListRow
      title={getPlayerName(player)}
      subtitle={t('roster.linkRequests.waiting')}
      leading={<PlayerAvatar player={player} />}
      trailing={
        <IconButton
          label={t('roster.linkRequests.withdrawLabel', {
            name: player.firstName,
          })}
          icon={X}
          isLoading={isWithdrawing}
          onPress={withdrawRequest}
        />
      }
    />
  );
}
