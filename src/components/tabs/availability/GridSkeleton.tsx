import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {RowGroup} from '../../ui/Card';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';

const ROW_COUNT = 8;

interface GridSkeletonProps {
  columnCount: number;
  nameColumnWidth: number;
}

export function GridSkeleton({
  columnCount,
  nameColumnWidth,
}: GridSkeletonProps) {
  const renderCells = (size: number, radius?: number) =>
    Array.from({length: columnCount}, (_, index) => (
      <View key={index} style={styles.cell}>
        <SkeletonBlock width={size} height={size} radius={radius} />
      </View>
    ));
  return (
    <Skeleton>
      <RowGroup>
        <View
          style={[styles.row, styles.header, {paddingLeft: nameColumnWidth}]}>
          {renderCells(56)}
        </View>
        {Array.from({length: ROW_COUNT}, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.name, {width: nameColumnWidth}]}>
              <SkeletonBlock width={index % 2 ? '60%' : '80%'} height={14} />
            </View>
            {renderCells(30, radii.full)}
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.control, flexDirection: 'row', alignItems: 'center'},
  header: {minHeight: 120},
  name: {paddingHorizontal: spacing.md},
  cell: {flex: 1, alignItems: 'center'},
});
