import {StyleSheet, View} from 'react-native';
import {usePlayerColumnCount} from '../../../hooks/roster/usePlayerColumnCount';
import {radii, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {ListSkeleton, Skeleton, SkeletonBlock} from '../../ui/Skeleton';

const GRID_ROW_COUNT = 4;

export function PlayerListSkeleton() {
  const columnCount = usePlayerColumnCount();
  if (columnCount === 1) {
    return <ListSkeleton rowCount={8} />;
  }
  const tiles = Array.from({length: columnCount}, (_, index) => (
    <Card key={index} style={styles.tile}>
      <SkeletonBlock width={88} height={88} radius={radii.full} />
      <SkeletonBlock width="55%" height={14} />
      <SkeletonBlock width="35%" height={10} />
    </Card>
  ));
  return (
    <Skeleton>
      {Array.from({length: GRID_ROW_COUNT}, (_, index) => (
        <View key={index} style={styles.row}>
          {tiles}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxxl,
  },
});
