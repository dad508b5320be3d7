import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Film from 'lucide-react-native/icons/film';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import {useTranslation} from 'react-i18next';
import type {MediaItem} from '../../../../../domain/media/models';
import {
  findPlaybackProblem,
  getPlayableVideo,
} from '../../../../../domain/media/playback';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useEventTimeFormatter} from '../../../../hooks/schedule/useEventTimeFormatter';
import {useCurrentTime} from '../../../../hooks/useCurrentTime';
import {useDateFormatter} from '../../../../hooks/useDateFormatter';
import {usePermission} from '../../../../hooks/usePermission';
import {usePlayMediaItems} from '../../../../hooks/watch/usePlayMediaItems';
import {formatDuration, joinDetails} from '../../../../i18n/textFormat';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Chip} from '../../../ui/Chip';
import {VideoDetails} from './VideoDetails';

interface MediaItemDetailsProps {
  item: MediaItem;
  positionSec: number;
  onSeek(positionSec: number): void;
}

export function MediaItemDetails({
  item,
  positionSec,
  onSeek,
}: MediaItemDetailsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const playMediaItems = usePlayMediaItems();
  const {formatDate} = useDateFormatter();
  const {formatDay} = useEventTimeFormatter();
  const canEdit = usePermission('manageTeam');
  const {data: game} = useEvent(item.eventId);
  const problem = findPlaybackProblem(
    getPlayableVideo(item),
    null,
    useCurrentTime(),
  );
  return (
    <>
      <VideoDetails
        title={item.title}
        subtitle={joinDetails(
          game ? formatDay(game) : formatDate(item.createdAt, 'date'),
          item.durationSec > 0 && formatDuration(item.durationSec),
          t(`common.platforms.${item.platform}`),
        )}
        badge={
          !item.published && <Chip label={t('media.draft')} tone="warning" />
        }>
        {!problem && item.kind === 'highlight' && (
          <>
            <Button
              label={t('media.player.playAgain')}
              icon={RotateCcw}
              variant="secondary"
              onPress={() => onSeek(item.startSec)}
            />
            <Button
              label={t('media.player.fullReplay')}
              icon={Film}
              variant="secondary"
              onPress={() => playMediaItems(item.replayId)}
            />
          </>
        )}
        {!problem && item.kind === 'replay' && canEdit && (
          <Button
            label={t('media.highlightEditor.newTitle')}
            icon={Scissors}
            variant="secondary"
            onPress={() =>
              navigation.navigate('HighlightEditor', {
                replayId: item.id,
                positionSec,
              })
            }
          />
        )}
      </VideoDetails>
      {item.availableUntil !== null && problem !== 'expired' && (
        <Banner
          tone="info"
          icon={CalendarClock}
          message={t('media.expiryNotice', {
            date: formatDate(item.availableUntil, 'date'),
          })}
        />
      )}
    </>
  );
}
