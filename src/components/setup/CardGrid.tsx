import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../styles/tokens';

// The widths are in dp at a font scale of 1.
const MIN_CARD_WIDTH = 140;
const PREFERRED_CARD_WIDTH = 270;
const CELL_PADDING = spacing.md / 2;

/** Lays out cards in equal columns, as many as the window has room for. */
export function CardGrid({children}: {children: ReactNode}) {
  const {width, fontScale} = useWindowDimensions();
  const unscaledWidth = width / fontScale;
  const columnCount = Math.max(
    unscaledWidth >= 2 * MIN_CARD_WIDTH ? 2 : 1,
    Math.floor(unscaledWidth / PREFERRED_CARD_WIDTH),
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
