import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueryStatus} from '../../../../hooks/useQuery';
import {useMediaItem} from '../../../../hooks/watch/useMediaItem';
import {spacing} from '../../../../styles/tokens';
import {SkeletonBlock} from '../../../ui/Skeleton';
import {HighlightCard} from '../HighlightCard';
import {PanelList} from './PanelList';
import type {PanelSlots} from './VideoLayout';

interface HighlightListRowProps {
  highlightId: string;
  isPlaying: boolean;
  onPress(highlightId: string): void;
}

/** A playlist holds only IDs, so each visible row reads its own highlight. */
function HighlightListRow({highlightId, ...cardProps}: HighlightListRowProps) {
  const {data: item, isLoading} = useMediaItem(highlightId);
  return (
    <View style={styles.row}>
      {isLoading && <SkeletonBlock height={80} />}
      {item?.kind === 'highlight' && (
        <HighlightCard highlight={item} {...cardProps} />
      )}
    </View>
  );
}

interface HighlightListProps extends PanelSlots {
  query: QueryStatus;
  highlightIds: string[];
  playingId: string;
  onPress(highlightId: string): void;
}

export function HighlightList({
  header,
  footer,
  query,
  highlightIds,
  playingId,
  onPress,
}: HighlightListProps) {
  const {t} = useTranslation();
  return (
    <PanelList
      header={header}
      footer={footer}
      query={query}
      emptyIcon={Star}
      emptyText={t('media.player.noHighlights')}
      data={highlightIds}
      keyExtractor={highlightId => highlightId}
      renderItem={({item: highlightId}) => (
        <HighlightListRow
          highlightId={highlightId}
          isPlaying={highlightId === playingId}
          onPress={onPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.sm},
});
