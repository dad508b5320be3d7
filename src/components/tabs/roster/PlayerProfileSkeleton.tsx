import {StyleSheet, View} from 'react-native';
import {usePortraitHeight} from '../../../hooks/roster/usePortraitHeight';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../styles/tokens';
import {Card, RowGroup} from '../../ui/Card';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';

function renderRows(rowCount: number) {
  return Array.from({length: rowCount}, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock width="28%" height={10} />
    </View>
  ));
}

export function PlayerProfileSkeleton() {
  const {isCompact} = useLayout();
  const height = usePortraitHeight();
  return (
    <Skeleton>
      <View style={[styles.columns, {height}]}>
        <Card isPadded style={styles.portrait}>
          <SkeletonBlock width="60%" height={28} />
        </Card>
        {!isCompact && (
          <RowGroup style={styles.details}>{renderRows(3)}</RowGroup>
        )}
      </View>
      <RowGroup>{renderRows(2)}</RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.md},
  portrait: {flex: 1, justifyContent: 'flex-end'},
  details: {width: '49%'},
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
