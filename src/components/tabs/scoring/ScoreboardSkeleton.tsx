import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';
import {ScoreboardLayout} from './ScoreboardLayout';

function PanelPlaceholder() {
  const {isShort} = useLayout();
  return (
    <Card isPadded style={[styles.panel, isShort && styles.shortPanel]}>
      <SkeletonBlock width={40} height={40} />
      <SkeletonBlock
        width={isShort ? '50%' : '100%'}
        height={sizes.scoringTouchTarget}
      />
    </Card>
  );
}

function renderSection(rowCount: number) {
  return (
    <>
      <SkeletonBlock width={112} height={18} />
      {Array.from({length: rowCount}, (_, index) => (
        <SkeletonBlock key={index} height={sizes.control} />
      ))}
    </>
  );
}

export function ScoreboardSkeleton() {
  const {isShort} = useLayout();
  return (
    <Skeleton style={styles.fill}>
      <ScoreboardLayout
        score={
          <>
            <Card style={styles.periodBar}>
              <SkeletonBlock width={140} height={28} />
            </Card>
            <View style={[styles.panels, !isShort && styles.row]}>
              <PanelPlaceholder />
              <PanelPlaceholder />
            </View>
          </>
        }
        players={<Card isPadded>{renderSection(3)}</Card>}
        plays={
          <Card isPadded style={styles.plays}>
            {renderSection(4)}
          </Card>
        }
      />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  periodBar: {height: 72, alignItems: 'center', justifyContent: 'center'},
  panels: {flexGrow: 1, minHeight: 200, gap: spacing.md},
  row: {minHeight: 248, flexDirection: 'row'},
  panel: {flex: 1, justifyContent: 'space-between'},
  shortPanel: {flexDirection: 'row', alignItems: 'center'},
  plays: {flexGrow: 1},
});
