import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {
  SERIES_SCOPES,
  type SeriesScope,
} from '../../../../../domain/schedule/models';
import {
  useEventForm,
  type EventFormSource,
} from '../../../../hooks/schedule/useEventForm';
import {Button} from '../../../ui/Button';
import {FormScreen} from '../../../ui/FormScreen';
import {FormTextField} from '../../../ui/TextField';
import {SeriesScopeSheet} from '../SeriesScopeSheet';
import {ArrivalField} from './ArrivalField';
import {IdentityFields} from './IdentityFields';
import {PeriodFields} from './PeriodFields';
import {RecurrenceFields} from './RecurrenceFields';
import {SegmentedField} from './SegmentedField';
import {SuggestionField} from './SuggestionField';

export function EventForm(source: EventFormSource) {
  const {t} = useTranslation();
  const {
    form,
    control,
    submitForm,
    isSubmitting,
    submitError,
    editedEvent,
    editScope,
    setEditScope,
    isDeleting,
    scopeSheetProps,
    deleteEvent,
  } = useEventForm(source);
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <FormScreen
      title={t(editedEvent ? 'schedule.actions.edit' : 'schedule.newEvent')}
      submitError={
        submitError ?? (hasErrors ? t('schedule.form.hasErrors') : undefined)
      }
      actions={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      {editedEvent?.seriesId && (
        <SegmentedField<SeriesScope>
          label={t('schedule.form.scope')}
          hint={t('schedule.scope.explanation')}
          segments={SERIES_SCOPES.map(value => ({
            value,
            label: t(`schedule.scope.${value}`),
          }))}
          value={editScope}
          onChange={setEditScope}
        />
      )}
      <IdentityFields form={form} />
      <PeriodFields form={form} />
      {!editedEvent && <RecurrenceFields form={form} />}
      <SuggestionField form={form} name="location" />
      <ArrivalField form={form} />
      <FormTextField
        control={control}
        name="uniform"
        label={t('schedule.form.uniform')}
        placeholder={t('schedule.form.uniformPlaceholder')}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('schedule.form.notes')}
        placeholder={t('schedule.form.notesPlaceholder')}
        multiline
      />
      {editedEvent && (
        <Button
          label={t('schedule.actions.deleteEvent.label')}
          icon={Trash}
          variant="secondaryDestructive"
          isLoading={isDeleting}
          onPress={deleteEvent}
        />
      )}
      <SeriesScopeSheet {...scopeSheetProps} />
    </FormScreen>
  );
}
