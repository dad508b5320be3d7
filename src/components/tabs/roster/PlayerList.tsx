import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {searchPlayers} from '../../../../domain/roster/searchPlayers';
import {usePlayerColumnCount} from '../../../hooks/roster/usePlayerColumnCount';
import {useGridListRef} from '../../../hooks/useGridListRef';
import {spacing} from '../../../styles/tokens';
import {EmptyState} from '../../ui/EmptyState';
import {SectionLabel} from '../../ui/SectionLabel';
import {PlayerLinkCards} from './PlayerLinkCards';
import {PlayerRow} from './PlayerRow';
import {PlayerTile, TILE_MARGIN} from './PlayerTile';
import {SearchField} from './SearchField';

/** A search reorders the rows, and the list must stay at its top instead of following one of them. */
const SCROLL_ANCHORING = {disabled: true};

interface PlayerListProps {
  players: Player[];
  selectedPlayerId: string | null;
  onSelect(playerId: string): void;
}

export function PlayerList({
  players,
  selectedPlayerId,
  onSelect,
}: PlayerListProps) {
  const {t} = useTranslation();
  const columnCount = usePlayerColumnCount();
  const isGrid = columnCount > 1;
  const listRef = useGridListRef<Player>(columnCount);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchPlayers(players, query),
    [players, query],
  );

  const renderPlayer: ListRenderItem<Player> = useCallback(
    ({item, index}) =>
      isGrid ? (
        <PlayerTile player={item} onPress={onSelect} />
      ) : (
        <PlayerRow
          player={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          isSelected={item.id === selectedPlayerId}
          onPress={onSelect}
        />
      ),
    [isGrid, matches.length, selectedPlayerId, onSelect],
  );

  return (
    <View style={[styles.list, isGrid && styles.grid]}>
      <FlashList
        ref={listRef}
        numColumns={columnCount}
        data={matches}
        renderItem={renderPlayer}
        keyExtractor={player => player.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={isGrid && styles.gridHeader}>
            <View style={styles.header}>
              <SearchField
                label={t('roster.search.label')}
                placeholder={t('roster.search.placeholder')}
                query={query}
                onChange={setQuery}
              />
              {query === '' && <PlayerLinkCards />}
            </View>
            {matches.length > 0 && (
              <SectionLabel>
                {t('roster.playerCount', {count: matches.length})}
              </SectionLabel>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('roster.search.noMatchTitle')}
            message={t('roster.search.noMatchMessage')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xxl},
  header: {gap: spacing.md},
  list: {flex: 1},
  grid: {marginHorizontal: -TILE_MARGIN},
  gridHeader: {paddingHorizontal: TILE_MARGIN},
});
