import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Player} from '../../../domain/roster/models';
import {getPlayerName} from '../../../domain/roster/players';
import {useSession} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

/** Asks for confirmation, removes the player and returns to Roster. */
export function useRemovePlayer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callFunction} = useSession();
  const requestConfirmation = useConfirmation();
  return useAction(async (player: Player) => {
    const playerName = getPlayerName(player);
    const isConfirmed = await requestConfirmation({
      title: t('roster.remove.title', {name: playerName}),
      message: t('roster.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callFunction('removePlayer', {
        teamId: player.teamId,
        playerId: player.id,
      });
      showToast(t('roster.remove.done', {name: playerName}));
      if (navigation.isFocused()) {
        navigation.navigate('TeamTabs', {screen: 'Roster'}, {pop: true});
      }
    }
  });
}
