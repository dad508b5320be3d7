import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {CompactScoreControls} from '../scoring/CompactScoreControls';

/** Below these window widths, a single row would shrink the "+" buttons to less than 72 dp. */
const MIN_ROW_WIDTH = 960;
const MIN_WIDE_ROW_WIDTH = 1140;

/** Scorekeeping and `controls`. Rotation changes only its styles, so an open scoring sheet stays open. */
export function OnAirFooter({
  event,
  controls,
}: {
  event: TeamEvent;
  controls: ReactNode;
}) {
  const {width, height} = useLayout();
  const {team} = useTeam();
  const canKeepScore = usePermission('keepScore');
  if (!canKeepScore && !controls) {
    return null;
  }
  const hasSeveralPointValues = SPORT_RULES[team.sport].pointValues.length > 1;
  const isSingleRow =
    width > height &&
    width >= (hasSeveralPointValues ? MIN_WIDE_ROW_WIDTH : MIN_ROW_WIDTH);
  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      {canKeepScore && (
        <View style={isSingleRow && styles.fill}>
          <CompactScoreControls event={event} />
        </View>
      )}
      {controls ? (
        <View style={isSingleRow && styles.rowControls}>{controls}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  column: {gap: spacing.sm},
  fill: {flex: 1},
  rowControls: {paddingVertical: spacing.xs},
});
