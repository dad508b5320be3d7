import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Skeleton} from '../../ui/Skeleton';
import {ScoreboardLayout} from './ScoreboardLayout';

export function ScoreboardSkeleton() {
  return (
    <Skeleton style={styles.fill}>
      <ScoreboardLayout
        score={
          <>
            <Card style={styles.periodBar} />
            <View style={styles.panels}>
              <Card style={styles.fill} />
              <Card style={styles.fill} />
            </View>
          </>
        }
        players={<Card style={styles.players} />}
        plays={<Card style={styles.fill} />}
      />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  periodBar: {height: 72},
  panels: {flexGrow: 1, minHeight: 200, flexDirection: 'row', gap: spacing.md},
  players: {height: 244},
});
