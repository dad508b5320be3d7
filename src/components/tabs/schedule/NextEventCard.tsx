import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {groupPlayersByReply} from '../../../../domain/availability/availability';
import type {PlayerAnswer} from '../../../../domain/availability/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useEventAvailability} from '../../../hooks/schedule/useEventAvailability';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {usePermission} from '../../../hooks/usePermission';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {formatEventLabel, formatEventType} from '../../../i18n/scheduleText';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, spacing} from '../../../styles/tokens';
import {NotificationPermissionCard} from '../../notifications/NotificationPermissionCard';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {AvailabilityTotals} from '../availability/AvailabilityTotals';
import type {EditNote} from '../availability/PlayerAnswerRow';
import {PlayerAnswerRows} from '../availability/PlayerAnswerRows';

function TeamTotals({eventId}: {eventId: string}) {
  const {players} = usePlayers();
  const {availabilityByPlayerId, isLoading} = useEventAvailability(eventId);
  if (isLoading || players.length === 0) {
    return null;
  }
  return (
    <AvailabilityTotals
      playersByReply={groupPlayersByReply(players, availabilityByPlayerId)}
    />
  );
}

interface NextEventCardProps {
  event: TeamEvent;
  ownAnswers: PlayerAnswer[];
  onOpen(eventId: string): void;
  onEditNote: EditNote;
}

/** The next event, with one-tap answers for the user's players and, for staff, the team's totals. */
export function NextEventCard({
  event,
  ownAnswers,
  onOpen,
  onEditNote,
}: NextEventCardProps) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const isStaff = usePermission('manageTeam');
  const {formatStart, formatPeriod, formatTeamPeriod, formatArrival} =
    useEventTimeFormatter();
  const detailLines = [
    formatTeamPeriod(event),
    joinDetails(event.location, formatArrival(event)),
  ].filter(Boolean);
  return (
    <>
      <Card style={styles.card}>
        <Gradient color={teamColor} />
        <Touchable
          aria-label={formatEventLabel(t, event, formatStart(event))}
          onPress={() => onOpen(event.id)}
          style={styles.summary}>
          <View style={styles.text}>
            <Typography variant="overline" color="textOnGradient">
              {joinDetails(t('schedule.nextUp'), formatEventType(t, event))}
            </Typography>
            <Typography variant="title" size={24} numberOfLines={2}>
              {event.title}
            </Typography>
            <Typography variant="bodyStrong">{formatPeriod(event)}</Typography>
            {detailLines.map(line => (
              <Typography
                key={line}
                variant="secondary"
                color="textOnGradient"
                numberOfLines={2}>
                {line}
              </Typography>
            ))}
          </View>
          <ChevronRight size={20} color={colors.textOnGradient} />
        </Touchable>
        <PlayerAnswerRows
          eventId={event.id}
          playerAnswers={ownAnswers}
          onEditNote={onEditNote}
        />
        {isStaff && <TeamTotals eventId={event.id} />}
      </Card>
      {ownAnswers.some(({answer}) => answer) && <NotificationPermissionCard />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.sm},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: {flex: 1, gap: 3},
});
