import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useTeam} from '../../../hooks/contexts';
import {usePlays} from '../../../hooks/scoring/usePlays';
import {Banner} from '../../ui/Banner';
import {ScrollContent} from '../../ui/ScrollContent';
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

/** Fills the height that the preview leaves free in portrait. */
export function OnAirPortraitContent({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const {team} = useTeam();
  return (
    <ScrollContent hasGutter={false}>
      <Banner
        message={t('broadcasts.setup.rotateDevice')}
        tone="info"
        icon={RotateCw}
      />
      {team.features.scorekeeping && <GamePlays event={event} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  plays: {flexGrow: 1},
});
