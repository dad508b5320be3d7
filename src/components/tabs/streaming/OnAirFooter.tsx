import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useTeam} from '../../../hooks/contexts';
import {usePlays} from '../../../hooks/scoring/usePlays';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {ScrollContent} from '../../ui/ScrollContent';
import {CompactScoreControls} from '../scoring/CompactScoreControls';
import {PlayByPlay} from '../scoring/PlayByPlay';

function GamePlays({event}: {event: TeamEvent}) {
  const {plays, ...query} = usePlays(event.id);
  return (
    <PlayByPlay
      event={event}
      plays={plays}
      query={query}
      style={styles.plays}
    />
  );
}

/** What stands under the preview during a broadcast: scorekeeping, and `controls`. */
export function OnAirFooter({
  event,
  controls,
}: {
  event: TeamEvent;
  controls: ReactNode;
}) {
  const {t} = useTranslation();
  const {team} = useTeam();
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
          {team.features.scorekeeping && <GamePlays event={event} />}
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
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  scoreControls: {flex: 1},
  controls: {paddingVertical: spacing.sm},
  plays: {flexGrow: 1},
});
