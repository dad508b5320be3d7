import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {ScrollContent} from '../../ui/ScrollContent';
import {CompactScoreControls} from '../scoring/CompactScoreControls';
import {GameReport} from '../scoring/GameReport';

/** What stands under the preview during a broadcast: scorekeeping, and `controls`. */
export function OnAirFooter({
  event,
  controls,
}: {
  event: TeamEvent;
  controls: ReactNode;
}) {
  const {t} = useTranslation();
  const {width, height} = useLayout();
  const canKeepScore = usePermission('keepScore');
  if (width <= height) {
    return (
      <>
        <ScrollContent hasGutter={false}>
          <Banner
            message={t('broadcasts.setup.rotateDevice')}
            tone="info"
            icon={RotateCw}
          />
          <GameReport event={event} />
        </ScrollContent>
        {canKeepScore && <CompactScoreControls event={event} />}
        {controls}
      </>
    );
  }
  if (!canKeepScore && !controls) {
    return null;
  }
  return (
    <View style={styles.row}>
      {canKeepScore && (
        <View style={styles.scoreControls}>
          <CompactScoreControls event={event} />
        </View>
      )}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  scoreControls: {flex: 1},
});
