import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Typography} from '../../ui/Typography';

const MIN_LABEL_WIDTH = 120;

interface StatisticsColumn {
  label: string;
  /** At a font scale of 100%. */
  minWidth: number;
  /** Its values are white rather than grey. */
  isPrimary?: boolean;
}

interface StatisticsRow {
  id: string;
  label: string;
  leading: ReactNode;
  /** One per column. `undefined` is shown as a dash. */
  values: (number | undefined)[];
}

interface StatisticsTableProps {
  title: string;
  columns: StatisticsColumn[];
  rows: StatisticsRow[];
}

/** A card of numbers, which scrolls sideways when its columns do not fit. */
export function StatisticsTable({title, columns, rows}: StatisticsTableProps) {
  const {fontScale} = useWindowDimensions();
  const labelStyle = [styles.label, {width: MIN_LABEL_WIDTH * fontScale}];

  function getCellStyle({minWidth}: StatisticsColumn) {
    return [styles.cell, {width: minWidth * fontScale}];
  }

  function describeRow({label, values}: StatisticsRow) {
    return [
      label,
      ...columns.map(
        (column, index) => `${column.label}: ${values[index] ?? 0}`,
      ),
    ].join(', ');
  }

  return (
    <Card>
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={labelStyle} />
          {columns.map(column => (
            <Typography
              key={column.label}
              variant="caption"
              color="textSecondary"
              align="center"
              style={getCellStyle(column)}>
              {column.label}
            </Typography>
          ))}
        </View>
        {rows.map(row => (
          <View
            key={row.id}
            accessible
            aria-label={describeRow(row)}
            style={[styles.row, styles.dataRow]}>
            <View style={labelStyle}>
              {row.leading}
              <Typography
                variant="bodyStrong"
                size={14}
                numberOfLines={2}
                style={styles.labelText}>
                {row.label}
              </Typography>
            </View>
            {columns.map((column, index) => (
              <Typography
                key={column.label}
                variant="numeral"
                size={22}
                color={
                  column.isPrimary && row.values[index] !== undefined
                    ? 'textPrimary'
                    : 'textSecondary'
                }
                align="center"
                style={getCellStyle(column)}>
                {row.values[index] ?? '–'}
              </Typography>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {padding: spacing.lg, paddingBottom: 0},
  table: {flexGrow: 1, flexDirection: 'column'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dataRow: {minHeight: 48, borderTopWidth: 1, borderTopColor: colors.divider},
  label: {
    flexGrow: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  labelText: {flex: 1},
  cell: {flexGrow: 1},
});
