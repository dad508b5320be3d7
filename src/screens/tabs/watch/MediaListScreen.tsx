import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  groupReplayParts,
  hasOtherParts,
  isReplay,
} from '../../../../domain/media/mediaItems';
import type {MediaItem} from '../../../../domain/media/models';
import {HighlightCard} from '../../../components/tabs/watch/HighlightCard';
import {
  CELL_PADDING,
  MediaGridPlaceholder,
} from '../../../components/tabs/watch/MediaGrid';
import {ReplayCard} from '../../../components/tabs/watch/ReplayCard';
import {WatchEmptyState} from '../../../components/tabs/watch/WatchEmptyState';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {Skeleton} from '../../../components/ui/Skeleton';
import {useTeam} from '../../../hooks/contexts';
import {useGridListRef} from '../../../hooks/useGridListRef';
import {useLayout} from '../../../hooks/useLayout';
import {useQuery} from '../../../hooks/useQuery';
import {useMediaColumnCounts} from '../../../hooks/watch/useMediaColumnCounts';
import {usePlayMediaItems} from '../../../hooks/watch/usePlayMediaItems';
import {joinDetails} from '../../../i18n/textFormat';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {
  createPublishedHighlightsQuery,
  createPublishedReplaysQuery,
} from '../../../services/queries/mediaQueries';
import {spacing} from '../../../styles/tokens';

export function MediaListScreen({route}: ScreenProps<'MediaList'>) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const {team} = useTeam();
  const {gutter} = useLayout();
  const playMediaItems = usePlayMediaItems();
  const columnCount = useMediaColumnCounts()[kind];
  const listRef = useGridListRef<MediaItem>(columnCount);
  const query = useQuery<MediaItem>(
    kind === 'replay'
      ? createPublishedReplaysQuery(team.id)
      : createPublishedHighlightsQuery(team.id),
  );
  const replays = query.documents.filter(isReplay);
  const items = kind === 'replay' ? groupReplayParts(replays) : query.documents;
  const skeleton = (
    <Skeleton style={styles.cell}>
      <MediaGridPlaceholder kind={kind} rowCount={3} />
    </Skeleton>
  );
  return (
    <Screen>
      <ScreenHeader
        title={t(`media.sections.${kind}`)}
        subtitle={joinDetails(team.name, team.seasonLabel)}
      />
      <OfflineBanner message={t('media.offlineBanner')} />
      <View style={[styles.list, {paddingHorizontal: gutter - CELL_PADDING}]}>
        <QueryBoundary query={query} skeleton={skeleton}>
          {items.length === 0 ? (
            <WatchEmptyState />
          ) : (
            <FlashList
              ref={listRef}
              data={items}
              numColumns={columnCount}
              keyExtractor={({id}) => id}
              onEndReached={query.loadMore}
              maintainVisibleContentPosition={{disabled: true}}
              contentContainerStyle={styles.content}
              renderItem={({item}) => (
                <View style={styles.cell}>
                  {isReplay(item) ? (
                    <ReplayCard
                      replay={item}
                      hasOtherParts={hasOtherParts(item, replays)}
                    />
                  ) : (
                    <HighlightCard highlight={item} onPress={playMediaItems} />
                  )}
                </View>
              )}
            />
          )}
        </QueryBoundary>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingBottom: spacing.xxl},
  cell: {flexGrow: 1, padding: CELL_PADDING},
});
