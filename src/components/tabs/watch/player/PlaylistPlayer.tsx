import {useTranslation} from 'react-i18next';
import {
  getPlatformUrl,
  getPlayableVideo,
  isExpired,
} from '../../../../../domain/media/playback';
import {useMediaItem} from '../../../../hooks/watch/useMediaItem';
import {useVideoControls} from '../../../../hooks/watch/useVideoControls';
import type {Playlist} from '../../../../navigation/routes/watchRoutes';
import {MediaSection} from '../MediaSection';
import {GamePanel} from './GamePanel';
import {HighlightList} from './HighlightList';
import {MediaItemDetails} from './MediaItemDetails';
import type {PanelSlots} from './VideoLayout';
import {VideoSurface} from './VideoSurface';
import {VideoUnavailable} from './VideoUnavailable';
import {ViewerLayout} from './ViewerLayout';

interface PlaylistPlayerProps extends Playlist {
  onIndexChange(index: number): void;
}

export function PlaylistPlayer({
  mediaItemIds,
  index = 0,
  onIndexChange,
}: PlaylistPlayerProps) {
  const {t} = useTranslation();
  const {data: item, ...itemQuery} = useMediaItem(mediaItemIds[index]);
  // The next item is read ahead, so that no loading state interrupts full screen.
  useMediaItem(mediaItemIds[index + 1]);
  const {positionSec, playFrom, surfaceProps} = useVideoControls();
  const playNextItem =
    index + 1 < mediaItemIds.length
      ? () => onIndexChange(index + 1)
      : undefined;
  if (!item) {
    return (
      <VideoUnavailable
        query={itemQuery}
        reason="withdrawn"
        onSkip={playNextItem}
      />
    );
  }

  const video = getPlayableVideo(item);
  const shareUrl =
    item.published && !isExpired(item, Date.now()) && getPlatformUrl(video);
  const renderPanel = ({header, footer}: PanelSlots) =>
    item.kind === 'highlight' && mediaItemIds.length > 1 ? (
      <HighlightList
        query={itemQuery}
        highlightIds={mediaItemIds}
        playingId={item.id}
        onPress={highlightId =>
          onIndexChange(mediaItemIds.indexOf(highlightId))
        }
        footer={footer}
        header={
          <>
            {header}
            <MediaSection
              title={t('media.player.playlistPosition', {
                position: index + 1,
                total: mediaItemIds.length,
              })}
              titleVariant="heading"
            />
          </>
        }
      />
    ) : (
      <GamePanel
        header={header}
        footer={footer}
        item={item}
        positionSec={positionSec}
        onSeek={playFrom}
      />
    );

  return (
    <ViewerLayout
      title={t(`media.kinds.${item.kind}`)}
      eventId={item.eventId}
      shareText={shareUrl ? `${item.title}\n${shareUrl}` : null}
      video={
        <VideoSurface
          // The length restarts the first highlight when "Play all" is pressed while it is open.
          key={`${item.id}/${mediaItemIds.length}`}
          {...surfaceProps}
          video={video}
          onEnded={playNextItem}
        />
      }
      details={
        <MediaItemDetails
          item={item}
          positionSec={positionSec}
          onSeek={playFrom}
        />
      }
      renderPanel={renderPanel}
    />
  );
}
