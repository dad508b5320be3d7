import {useEffect, useRef} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {deriveGameTitle} from '../../../../../domain/schedule/eventDetails';
import {EVENT_TYPES} from '../../../../../domain/schedule/models';
import {FormTextField} from '../../../ui/TextField';
import type {EventFieldsProps} from './eventFormTypes';
import {SegmentedField} from './SegmentedField';
import {SuggestionField} from './SuggestionField';

/** Keeps the title in step with the type and the opponent, unless the user has written their own. */
function useDerivedTitle({
  control,
  getValues,
  setValue,
}: EventFieldsProps['form']) {
  const {t} = useTranslation();
  const [type, opponent, isHome] = useWatch({
    control,
    name: ['type', 'opponent', 'isHome'],
  });
  const derivedTitle = {
    game: opponent.trim() && deriveGameTitle(opponent.trim(), isHome),
    practice: t('schedule.types.practice'),
    other: '',
  }[type];
  const previousDerivedTitle = useRef(derivedTitle);

  useEffect(() => {
    const title = getValues('title');
    if (title === '' || title === previousDerivedTitle.current) {
      setValue('title', derivedTitle, {
        shouldDirty: true,
        shouldValidate: derivedTitle !== '',
      });
    }
    previousDerivedTitle.current = derivedTitle;
  }, [derivedTitle, getValues, setValue]);
}

/** The type and the title, and a game's opponent and venue. */
export function IdentityFields({form}: EventFieldsProps) {
  const {t} = useTranslation();
  const {control} = form;
  const type = useController({control, name: 'type'});
  const isHome = useController({control, name: 'isHome'});
  useDerivedTitle(form);
  return (
    <>
      <SegmentedField
        label={t('schedule.form.type')}
        segments={EVENT_TYPES.map(value => ({
          value,
          label: t(`schedule.types.${value}`),
        }))}
        value={type.field.value}
        error={type.fieldState.error?.message}
        onChange={type.field.onChange}
      />
      {type.field.value === 'game' && (
        <>
          <SuggestionField form={form} name="opponent" />
          <SegmentedField
            label={t('schedule.form.venue')}
            segments={[
              {value: true, label: t('schedule.venues.home')},
              {value: false, label: t('schedule.venues.away')},
              {value: null, label: t('schedule.venues.neutral')},
            ]}
            value={isHome.field.value}
            error={isHome.fieldState.error?.message}
            onChange={isHome.field.onChange}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('schedule.form.title')}
        placeholder={t(`schedule.form.titlePlaceholders.${type.field.value}`)}
        returnKeyType="done"
      />
    </>
  );
}
