import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../../hooks/useLayout';
import type {ReviewGame} from '../../../../hooks/watch/useReviewGames';
import {colors, spacing} from '../../../../styles/tokens';
import {Card, GroupedRow} from '../../../ui/Card';
import {ReviewGameRow} from './ReviewGameRow';

interface ReviewGameListProps {
  games: ReviewGame[];
  selectedEventId: string | null;
  onSelect(eventId: string): void;
  onEndReached(): void;
}

export function ReviewGameList({
  games,
  selectedEventId,
  onSelect,
  onEndReached,
}: ReviewGameListProps) {
  return (
    <FlashList
      data={games}
      keyExtractor={({eventId}) => eventId}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.listContent}
      onEndReached={onEndReached}
      renderItem={({item: game, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === games.length - 1}>
          <ReviewGameRow
            reviewGame={game}
            isSelected={game.eventId === selectedEventId}
            onPress={onSelect}
          />
        </GroupedRow>
      )}
    />
  );
}

/** The games in one row that scrolls sideways, above the selected game on a tablet in portrait. */
export function HorizontalReviewGameList({
  games,
  selectedEventId,
  onSelect,
  onEndReached,
}: ReviewGameListProps) {
  const {gutter} = useLayout();
  return (
    <View style={styles.horizontalList}>
      <FlashList
        horizontal
        data={games}
        keyExtractor={({eventId}) => eventId}
        initialScrollIndex={games.findIndex(
          ({eventId}) => eventId === selectedEventId,
        )}
        initialScrollIndexParams={{viewOffset: -gutter}}
        maintainVisibleContentPosition={{disabled: true}}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{paddingHorizontal: gutter}}
        onEndReached={onEndReached}
        renderItem={({item: game}) => {
          const isSelected = game.eventId === selectedEventId;
          return (
            <Card style={[styles.card, isSelected && styles.selectedCard]}>
              <ReviewGameRow
                reviewGame={game}
                isSelected={isSelected}
                onPress={onSelect}
              />
            </Card>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  listContent: {paddingBottom: spacing.xxl},
  horizontalList: {marginBottom: spacing.lg},
  card: {
    width: 350,
    marginRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedCard: {borderColor: colors.textSecondary},
});
