import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {usePlayerAnswers} from '../../../hooks/schedule/usePlayerAnswers';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import type {EditNote} from './PlayerAnswerRow';
import {PlayerAnswerRows} from './PlayerAnswerRows';

export interface AnswerTarget {
  event: TeamEvent;
  players: Player[];
}

interface AnswerSheetProps extends AnswerTarget {
  onEditNote: EditNote;
  onClose(): void;
}

/** Answers without leaving a list. For a single player, the answer also closes the sheet. */
export function AnswerSheet({
  event,
  players,
  onEditNote,
  onClose,
}: AnswerSheetProps) {
  const {t} = useTranslation();
  const {formatStart} = useEventTimeFormatter();
  const playerAnswers = usePlayerAnswers(event.id, players);
  const hasSeveralPlayers = players.length > 1;
  return (
    <Sheet
      title={event.title}
      subtitle={formatStart(event)}
      isVisible
      isPadded={false}
      onClose={onClose}>
      <PlayerAnswerRows
        eventId={event.id}
        playerAnswers={playerAnswers}
        onAnswer={hasSeveralPlayers ? undefined : onClose}
        onEditNote={onEditNote}
      />
      {hasSeveralPlayers && (
        <Button
          label={t('common.done')}
          onPress={onClose}
          style={styles.doneButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  doneButton: {margin: spacing.lg, marginBottom: spacing.sm},
});
