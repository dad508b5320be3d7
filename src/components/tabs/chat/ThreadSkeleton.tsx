import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../../styles/tokens';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';

const BUBBLES = [
  {width: '68%', height: 88, isOwn: false},
  {width: '52%', height: 68, isOwn: false},
  {width: '46%', height: 44, isOwn: true},
  {width: '34%', height: 68, isOwn: false},
  {width: '58%', height: 44, isOwn: true},
] as const;

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({width, height, isOwn}) => (
        <View key={width} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && (
            <SkeletonBlock width={30} height={30} radius={radii.full} />
          )}
          <SkeletonBlock width={width} height={height} radius={radii.bubble} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  ownRow: {justifyContent: 'flex-end'},
});
