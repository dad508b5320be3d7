import type {PlayerAnswer} from '../../../../domain/availability/models';
import {AnswerSheet, type AnswerTarget} from './AnswerSheet';
import {NoteSheet} from './NoteSheet';

/** Players to answer for, or an answer to write a note on. */
export type AvailabilitySheetTarget = AnswerTarget | Required<PlayerAnswer>;

interface AvailabilitySheetProps {
  target: AvailabilitySheetTarget | null;
  onChangeTarget(target: AvailabilitySheetTarget | null): void;
}

/** A screen renders this outside its panes and rows, so that a typed note survives rotation and scrolling. */
export function AvailabilitySheet({
  target,
  onChangeTarget,
}: AvailabilitySheetProps) {
  if (!target) {
    return null;
  }
  const closeSheet = () => onChangeTarget(null);
  return 'answer' in target ? (
    <NoteSheet {...target} onClose={closeSheet} />
  ) : (
    <AnswerSheet {...target} onEditNote={onChangeTarget} onClose={closeSheet} />
  );
}
