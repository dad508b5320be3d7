import {StyleSheet} from 'react-native';
import {spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';

export function EventDetailSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.matchup}>
        <SkeletonBlock width={64} height={64} />
        <SkeletonBlock width={72} height={40} />
        <SkeletonBlock width={64} height={64} />
      </Card>
      <Card isPadded>
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="30%" height={10} />
      </Card>
      <Card isPadded>
        <SkeletonBlock width="25%" height={14} />
        <SkeletonBlock height={6} />
        <SkeletonBlock height={44} />
        <SkeletonBlock height={44} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  matchup: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: 2 * spacing.xxl,
  },
});
