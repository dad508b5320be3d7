import {ScrollView, StyleSheet} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {usePlays} from '../../../hooks/scoring/usePlays';
import {useLayout} from '../../../hooks/useLayout';
import {Card} from '../../ui/Card';
import {PlayByPlay} from '../scoring/PlayByPlay';

/** Fills the height that the preview leaves free in portrait. */
export function OnAirPlays({event}: {event: TeamEvent}) {
  const {isCompact} = useLayout();
  const {plays, ...query} = usePlays(event.id);
  return (
    <Card style={styles.card}>
      <ScrollView contentContainerStyle={styles.growing}>
        <PlayByPlay
          event={event}
          plays={plays}
          query={query}
          hasTitle={!isCompact}
          style={styles.growing}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  growing: {flexGrow: 1},
});
