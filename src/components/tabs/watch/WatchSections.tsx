import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Broadcast} from '../../../../domain/broadcasts/models';
import {
  groupReplayParts,
  hasOtherParts,
} from '../../../../domain/media/mediaItems';
import type {
  Highlight,
  MediaItem,
  Replay,
} from '../../../../domain/media/models';
import {useLayout} from '../../../hooks/useLayout';
import {useMediaColumnCounts} from '../../../hooks/watch/useMediaColumnCounts';
import {usePlayMediaItems} from '../../../hooks/watch/usePlayMediaItems';
import {HighlightCard} from './HighlightCard';
import {LiveCard} from './LiveCard';
import {MediaGrid} from './MediaGrid';
import {MediaSection} from './MediaSection';
import {ReplayCard} from './ReplayCard';

const VISIBLE_HIGHLIGHT_COUNT = 6;

interface WatchSectionsProps {
  liveBroadcasts: Broadcast[];
  replays: Replay[];
  highlights: Highlight[];
}

/** Live now, Replays and Highlights. A section without items is left out. */
export function WatchSections({
  liveBroadcasts,
  replays,
  highlights,
}: WatchSectionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const playMediaItems = usePlayMediaItems();
  const {isSplit} = useLayout();
  const columnCounts = useMediaColumnCounts();
  const visibleReplayCount = columnCounts.replay * (isSplit ? 1 : 2);

  const createSeeAllLink = (kind: MediaItem['kind']) => ({
    label: t('media.seeAll'),
    accessibilityLabel: t(`media.seeAllOf.${kind}`),
    onPress: () => navigation.navigate('MediaList', {kind}),
  });

  return (
    <>
      {liveBroadcasts.length > 0 && (
        <MediaSection title={t('media.sections.live')}>
          {liveBroadcasts.map(broadcast => (
            <LiveCard key={broadcast.id} broadcast={broadcast} />
          ))}
        </MediaSection>
      )}
      {replays.length > 0 && (
        <MediaSection
          title={t('media.sections.replay')}
          link={
            replays.length > visibleReplayCount && createSeeAllLink('replay')
          }>
          <MediaGrid columnCount={columnCounts.replay}>
            {groupReplayParts(replays)
              .slice(0, visibleReplayCount)
              .map(replay => (
                <ReplayCard
                  key={replay.id}
                  replay={replay}
                  hasOtherParts={hasOtherParts(replay, replays)}
                />
              ))}
          </MediaGrid>
        </MediaSection>
      )}
      {highlights.length > 0 && (
        <MediaSection
          title={t('media.sections.highlight')}
          link={
            highlights.length > VISIBLE_HIGHLIGHT_COUNT &&
            createSeeAllLink('highlight')
          }>
          <MediaGrid columnCount={columnCounts.highlight}>
            {highlights.slice(0, VISIBLE_HIGHLIGHT_COUNT).map(highlight => (
              <HighlightCard
                key={highlight.id}
                highlight={highlight}
                onPress={playMediaItems}
              />
            ))}
          </MediaGrid>
        </MediaSection>
      )}
    </>
  );
}
