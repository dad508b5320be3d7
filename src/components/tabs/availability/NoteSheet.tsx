import {useTranslation} from 'react-i18next';
import {availabilityRequestSchemas} from '../../../../domain/availability/contract';
import type {PlayerAnswer} from '../../../../domain/availability/models';
import {useSetAvailability} from '../../../hooks/schedule/useSetAvailability';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {formatReplyStatus} from '../../../i18n/scheduleText';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import {FormTextField} from '../../ui/TextField';

const noteSchema = availabilityRequestSchemas.setAvailability.pick({
  note: true,
});

interface NoteSheetProps extends Required<PlayerAnswer> {
  onClose(): void;
}

export function NoteSheet({player, answer, onClose}: NoteSheetProps) {
  const {t} = useTranslation();
  const setAvailability = useSetAvailability();
  const {control, submitForm, isDirty} = useValidatedForm({
    schema: noteSchema,
    defaultValues: {note: answer.note ?? ''},
    async onSubmit({note}) {
      const {eventId, playerId, status} = answer;
      setAvailability({eventId, playerId, status, note});
      onClose();
    },
  });

  const requestClose = useDiscardConfirmation(isDirty, onClose);

  return (
    <Sheet
      title={t('availability.note.title', {name: player.firstName})}
      subtitle={formatReplyStatus(t, answer.status)}
      isVisible
      onClose={requestClose}>
      <FormTextField
        control={control}
        name="note"
        label={t('availability.note.label')}
        placeholder={t('availability.note.placeholder')}
        hint={t('availability.note.hint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('availability.note.save')} onPress={submitForm} />
    </Sheet>
  );
}
