import VideoOff from 'lucide-react-native/icons/video-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {useSession} from '../../../hooks/contexts';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {Card} from '../../ui/Card';
import {SectionLabel} from '../../ui/SectionLabel';
import {OptimisticSwitchRow} from '../settings/OptimisticSwitchRow';

export function FilmingPreference({player}: {player: Player}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const requestConfirmation = useConfirmation();
  const {id: playerId, teamId, firstName} = player;

  const confirmChange = async (isFilmingDeclined: boolean) =>
    !isFilmingDeclined ||
    requestConfirmation({
      title: t('roster.filming.confirmTitle', {name: firstName}),
      message: t('roster.filming.confirmMessage', {name: firstName}),
      confirmLabel: t('roster.filming.title'),
    });

  return (
    <View>
      <SectionLabel>{t('roster.filming.section')}</SectionLabel>
      <Card>
        <OptimisticSwitchRow
          title={t('roster.filming.title')}
          subtitle={t('roster.filming.description', {name: firstName})}
          icon={VideoOff}
          storedValue={player.isFilmingDeclined}
          confirmChange={confirmChange}
          saveValue={isFilmingDeclined =>
            callFunction('setFilmingDeclined', {
              teamId,
              playerId,
              isFilmingDeclined,
            })
          }
        />
      </Card>
    </View>
  );
}
