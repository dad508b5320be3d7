import VideoOff from 'lucide-react-native/icons/video-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {useSession} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {Card} from '../../ui/Card';
import {SectionLabel} from '../../ui/SectionLabel';
import {SwitchRow} from '../../ui/SwitchRow';

export function FilmingPreference({player}: {player: Player}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const requestConfirmation = useConfirmation();
  const {id: playerId, teamId, firstName} = player;

  const [setFilmingDeclined, isSaving] = useAction(
    async (isFilmingDeclined: boolean) => {
      const isConfirmed =
        !isFilmingDeclined ||
        (await requestConfirmation({
          title: t('roster.filming.confirmTitle', {name: firstName}),
          message: t('roster.filming.confirmMessage', {name: firstName}),
          confirmLabel: t('roster.filming.title'),
        }));
      if (isConfirmed) {
        await callFunction('setFilmingDeclined', {
          teamId,
          playerId,
          isFilmingDeclined,
        });
      }
    },
  );

  return (
    <View>
      <SectionLabel>{t('roster.filming.section')}</SectionLabel>
      <Card>
        <SwitchRow
          title={t('roster.filming.title')}
          subtitle={t('roster.filming.description', {name: firstName})}
          icon={VideoOff}
          value={player.isFilmingDeclined}
          isDisabled={isSaving}
          onChange={setFilmingDeclined}
        />
      </Card>
    </View>
  );
}
