import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../../styles/tokens';

export function Card({
  isPadded = false,
  style,
  ...viewProps
}: ViewProps & {isPadded?: boolean}) {
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({children, ...viewProps}: ViewProps) {
  return (
    <Card {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a RowGroup, for a virtualized list. */
export function GroupedRow({isFirst, isLast, children}: GroupedRowProps) {
  return (
    <View
      style={[
        styles.groupedRow,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: {padding: spacing.lg, gap: spacing.md},
  divider: {height: 1, backgroundColor: colors.divider},
  groupedRow: {backgroundColor: colors.surface, overflow: 'hidden'},
  firstRow: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
