import {StyleSheet} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {usePlayerAnswers} from '../../../hooks/schedule/usePlayerAnswers';
import {spacing} from '../../../styles/tokens';
import {NotificationPermissionCard} from '../../notifications/NotificationPermissionCard';
import {Card} from '../../ui/Card';
import type {EditNote} from './PlayerAnswerRow';
import {PlayerAnswerRows} from './PlayerAnswerRows';

interface OwnAnswersCardProps {
  event: TeamEvent;
  onEditNote: EditNote;
}

export function OwnAnswersCard({event, onEditNote}: OwnAnswersCardProps) {
  const playerAnswers = usePlayerAnswers(event.id, usePlayers().ownPlayers);
  if (playerAnswers.length === 0) {
    return null;
  }
  return (
    <>
      <Card style={styles.card}>
        <PlayerAnswerRows
          eventId={event.id}
          playerAnswers={playerAnswers}
          onEditNote={onEditNote}
        />
      </Card>
      {playerAnswers.some(({answer}) => answer) && (
        <NotificationPermissionCard />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
});
