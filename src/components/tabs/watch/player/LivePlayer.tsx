import Radio from 'lucide-react-native/icons/radio';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getLiveVideo,
  getPlatformUrl,
} from '../../../../../domain/media/playback';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useLiveBroadcast} from '../../../../hooks/watch/useLiveBroadcast';
import {useScoreHiding} from '../../../../hooks/watch/useScoreHiding';
import {joinDetails} from '../../../../i18n/textFormat';
import {Chip} from '../../../ui/Chip';
import {LiveBadge} from '../../../ui/LiveBadge';
import {BroadcastVideoLinkButton} from '../../streaming/BroadcastVideoLinkButton';
import {EndBroadcastButton} from '../../streaming/EndBroadcastButton';
import {LivePanel} from './LivePanel';
import {VideoDetails} from './VideoDetails';
import {VideoNotice} from './VideoNotice';
import {VideoSurface} from './VideoSurface';
import {VideoUnavailable} from './VideoUnavailable';
import {ViewerLayout} from './ViewerLayout';

export function LivePlayer({broadcastId}: {broadcastId: string}) {
  const {t} = useTranslation();
  const {broadcast, eventId, isActive, query, finishPlayback} =
    useLiveBroadcast(broadcastId);
  const {data: game} = useEvent(eventId);
  const [isScoreShown, setIsScoreShown] = useState(false);
  useScoreHiding(broadcast && !isScoreShown ? broadcast.eventId : null);
  if (!broadcast) {
    const reason =
      game?.status === 'live' ? 'streamEndedMidGame' : 'streamEnded';
    return <VideoUnavailable query={query} reason={reason} />;
  }

  const video = getLiveVideo(broadcast);
  const platformUrl = getPlatformUrl(video);
  const isLive = broadcast.state === 'live';
  return (
    <ViewerLayout
      title={t('media.kinds.live')}
      eventId={broadcast.eventId}
      shareText={
        isActive && platformUrl ? `${broadcast.title}\n${platformUrl}` : null
      }
      video={
        isLive ? (
          <VideoSurface
            key={broadcast.playbackId}
            video={video}
            onEnded={finishPlayback}
          />
        ) : (
          <VideoNotice
            icon={Radio}
            title={t('media.problems.starting.title')}
            message={t('media.problems.starting.message')}
          />
        )
      }
      details={
        <VideoDetails
          title={broadcast.title}
          subtitle={joinDetails(
            game?.location,
            t(`common.platforms.${broadcast.platform}`),
          )}
          badge={
            isActive ? (
              isLive && <LiveBadge label={t('media.live.badge')} />
            ) : (
              <Chip label={t('media.live.ending')} />
            )
          }>
          {isActive && (
            <>
              <BroadcastVideoLinkButton broadcast={broadcast} />
              <EndBroadcastButton broadcast={broadcast} />
            </>
          )}
        </VideoDetails>
      }
      renderPanel={slots => (
        <LivePanel
          {...slots}
          game={game}
          isScoreShown={isScoreShown}
          onScoreShownChange={setIsScoreShown}
        />
      )}
    />
  );
}
