import type {PlayerAnswer} from '../../../../domain/availability/models';
import {PlayerAnswerRow, type EditNote} from './PlayerAnswerRow';

interface PlayerAnswerRowsProps {
  eventId: string;
  playerAnswers: readonly PlayerAnswer[];
  onAnswer?(): void;
  onEditNote: EditNote;
}

/** One control for each of a few players, such as a family's own. */
export function PlayerAnswerRows({
  playerAnswers,
  ...rowProps
}: PlayerAnswerRowsProps) {
  return playerAnswers.map(playerAnswer => (
    <PlayerAnswerRow
      key={playerAnswer.player.id}
      {...playerAnswer}
      {...rowProps}
      isEditable
    />
  ));
}
