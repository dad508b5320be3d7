import VideoOff from 'lucide-react-native/icons/video-off';
import {useTranslation} from 'react-i18next';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {formatPlayerLabel} from '../../../i18n/scoringText';
import {Banner} from '../../ui/Banner';

/** Names the players whose families marked them "Don't film". */
export function FilmingNotice() {
  const {t} = useTranslation();
  const playerLabels = usePlayers()
    .players.filter(({isFilmingDeclined}) => isFilmingDeclined)
    .map(player => formatPlayerLabel(t, player));
  if (playerLabels.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={VideoOff}
      message={t('broadcasts.setup.doNotFilm', {
        count: playerLabels.length,
        players: playerLabels.join(', '),
      })}
    />
  );
}
