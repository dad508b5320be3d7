import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MediaItem} from '../../../../domain/media/models';
import {useMediaColumnCounts} from '../../../hooks/watch/useMediaColumnCounts';
import {spacing} from '../../../styles/tokens';
import {SkeletonBlock} from '../../ui/Skeleton';
import {VIDEO_ASPECT_RATIO} from './videoSize';

/** Half of the space between two cards. */
export const CELL_PADDING = 6;

export function MediaGrid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactElement[];
}) {
  return (
    <View style={styles.grid}>
      {children.map(card => (
        <View
          key={card.key}
          style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          {card}
        </View>
      ))}
    </View>
  );
}

/** Rows of blank cards, for a Skeleton. */
export function MediaGridPlaceholder({
  kind,
  rowCount,
}: {
  kind: MediaItem['kind'];
  rowCount: number;
}) {
  const columnCount = useMediaColumnCounts()[kind];
  return (
    <MediaGrid columnCount={columnCount}>
      {Array.from({length: rowCount * columnCount}, (_, index) =>
        kind === 'highlight' ? (
          <SkeletonBlock key={index} height={80} />
        ) : (
          <View key={index} style={styles.replay}>
            <View style={styles.thumbnail}>
              <SkeletonBlock height="100%" />
            </View>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="40%" height={10} />
          </View>
        ),
      )}
    </MediaGrid>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {padding: CELL_PADDING},
  replay: {gap: spacing.sm},
  thumbnail: {aspectRatio: VIDEO_ASPECT_RATIO},
});
