import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {CompactScoreControls} from '../scoring/CompactScoreControls';

/** Scorekeeping and `controls`. Rotation changes only its styles, so an open scoring sheet stays open. */
export function OnAirFooter({
  event,
  controls,
}: {
  event: TeamEvent;
  controls: ReactNode;
}) {
  const {width, height} = useLayout();
  const canKeepScore = usePermission('keepScore');
  if (!canKeepScore && !controls) {
    return null;
  }
  const isLandscape = width > height;
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      {canKeepScore && (
        <View style={isLandscape && styles.fill}>
          <CompactScoreControls event={event} />
        </View>
      )}
      {controls ? (
        <View style={isLandscape && styles.rowControls}>{controls}</View>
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
  column: {gap: spacing.lg},
  fill: {flex: 1},
  rowControls: {paddingVertical: spacing.xs},
});
