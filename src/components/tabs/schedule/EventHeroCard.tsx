import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';

/** The title card of an event that is not a game. */
export function EventHeroCard({event}: {event: TeamEvent}) {
  const teamColor = useTeamColor();
  const {isCompact} = useLayout();
  const {formatDay} = useEventTimeFormatter();
  const isCancelled = event.status === 'cancelled';
  const Icon = event.type === 'practice' ? TrafficCone : CalendarDays;
  return (
    <Card style={styles.card}>
      <Gradient color={isCancelled ? colors.opponent : teamColor} />
      <View style={styles.icon}>
        <Icon size={30} strokeWidth={1.75} color={colors.textPrimary} />
      </View>
      <View style={styles.text}>
        <Typography variant="overline" color="textOnGradient">
          {formatDay(event)}
        </Typography>
        <Typography
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          style={isCancelled && styles.cancelledTitle}>
          {event.title}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  icon: {
    padding: spacing.lg,
    borderRadius: radii.bubble,
    backgroundColor: colors.translucentButton,
  },
  text: {flex: 1, gap: spacing.xs},
  cancelledTitle: {textDecorationLine: 'line-through'},
});
