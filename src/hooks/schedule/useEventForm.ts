import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listEditedFields} from '../../../domain/common/editedFields';
import {
  convertToFormValues,
  createBlankFormValues,
  createEventFormSchema,
} from '../../../domain/schedule/eventForm';
import type {SeriesScope, TeamEvent} from '../../../domain/schedule/models';
import {addCalendarDays, toWallClock} from '../../../domain/schedule/zonedTime';
import {createId} from '../../services/createId';
import {useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useUnsavedChangesGuard} from '../useUnsavedChangesGuard';
import {useValidatedForm} from '../useValidatedForm';
import {useEventOperation} from './useEventOperation';
import {useReturnToSchedule} from './useReturnToSchedule';

export interface EventFormSource {
  /** The event whose details fill the form, or `null` for a blank form. */
  event: TeamEvent | null;
  isDuplicate: boolean;
}

export function useEventForm({event, isDuplicate}: EventFormSource) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {id: teamId, timeZone} = useTeam().team;
  const returnToSchedule = useReturnToSchedule();
  const [newEventId] = useState(createId);
  const [editScope, setEditScope] = useState<SeriesScope>('single');
  const editedEvent = isDuplicate ? null : event;
  // `editedEvent` follows other people's edits, whereas the form keeps the values that it opened with.
  const [originalEvent] = useState(editedEvent);
  const eventId = editedEvent?.id ?? newEventId;
  const {
    requestOperation,
    isRunning: isDeleting,
    scopeSheetProps,
  } = useEventOperation(
    {id: eventId, teamId, seriesId: editedEvent?.seriesId ?? null},
    returnToSchedule,
  );
  const tomorrow = addCalendarDays(toWallClock(Date.now(), timeZone).date, 1);

  const validatedForm = useValidatedForm({
    schema: createEventFormSchema(timeZone),
    defaultValues: event
      ? convertToFormValues(event, timeZone)
      : createBlankFormValues(tomorrow),
    async onSubmit({recurrence, ...details}) {
      await callFunction('saveEvent', {
        teamId,
        details,
        eventId,
        recurrence,
        editScope: editedEvent && editScope,
        editedFields: originalEvent && listEditedFields(details, originalEvent),
      });
      const isSeries = recurrence !== null || editScope === 'following';
      showToast(
        t(isSeries ? 'schedule.form.seriesSaved' : 'schedule.form.saved'),
      );
      returnToSchedule({savedEventId: eventId});
    },
  });
  useUnsavedChangesGuard(
    validatedForm.isDirty && !validatedForm.isSubmitting && !isDeleting,
  );

  return {
    ...validatedForm,
    editedEvent,
    editScope,
    setEditScope,
    isDeleting,
    scopeSheetProps,
    deleteEvent: () => requestOperation('deleteEvent'),
  };
}
