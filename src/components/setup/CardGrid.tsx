import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/tokens';

const MIN_COLUMN_COUNT = 2;
const PREFERRED_CARD_WIDTH = 270;
const CELL_PADDING = spacing.md / 2;

/** Lays out cards in equal columns, as many as the window has room for. */
export function CardGrid({children}: {children: ReactNode}) {
  const {width} = useLayout();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / PREFERRED_CARD_WIDTH),
  );
  // Rounded down, because a row whose widths add up to more than 100% wraps.
  const columnPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(card => (
          <View
            key={card.key}
            style={[styles.cell, {width: `${columnPercent}%`}]}>
            {card}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  cell: {padding: CELL_PADDING},
});
