import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPORT_RULES} from '../../../domain/scoring/sports';
import {SPORTS, type Sport} from '../../../domain/teams/models';
import {
  teamDetailsSchema,
  type TeamDetails,
} from '../../../domain/teams/teamDetails';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {spacing} from '../../styles/tokens';
import {Button, type ButtonProps} from '../ui/Button';
import {ChipGroup, ChoiceChip} from '../ui/Chip';
import {Field} from '../ui/Field';
import {MAX_FONT_SCALE} from '../ui/FontScaleLimit';
import {FormScreen} from '../ui/FormScreen';
import {FormTextField} from '../ui/TextField';
import {FieldPair} from './FieldPair';
import {PeriodCountField} from './PeriodCountField';
import {TeamColorField} from './TeamColorField';
import {TeamIdentityCard} from './TeamIdentityCard';
import {TimeZoneField} from './TimeZoneField';

/** The width in dp of the longest sport's name at a font scale of 1. */
const SPORT_LABEL_WIDTH = 73;

interface TeamFormProps {
  title: string;
  submitButton: Pick<ButtonProps, 'label' | 'accessibilityLabel'>;
  seasonHint?: string;
  defaultValues: TeamDetails;
  onSubmit(details: TeamDetails): Promise<void>;
}

export function TeamForm({
  title,
  submitButton,
  seasonHint,
  defaultValues,
  onSubmit,
}: TeamFormProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {form, control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({schema: teamDetailsSchema, defaultValues, onSubmit});
  useUnsavedChangesGuard(isDirty && !isSubmitting);
  const [teamName, seasonLabel] = useWatch({
    control,
    name: ['name', 'seasonLabel'],
  });
  const sport = useController({control, name: 'sport'});
  const color = useController({control, name: 'color'});
  const timeZone = useController({control, name: 'timeZone'});
  const periodsPerGame = useController({control, name: 'periodsPerGame'});

  function selectSport(nextSport: Sport) {
    if (nextSport !== sport.field.value) {
      sport.field.onChange(nextSport);
      periodsPerGame.field.onChange(SPORT_RULES[nextSport].defaultPeriodCount);
    }
  }

  return (
    <FormScreen
      title={title}
      submitError={submitError}
      actions={
        <Button
          {...submitButton}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <View aria-hidden>
        <TeamIdentityCard
          team={{
            name: teamName.trim() || t('teams.form.namePreview'),
            seasonLabel,
            sport: sport.field.value,
            color: color.field.value,
          }}
        />
      </View>
      <FieldPair>
        <FormTextField
          control={control}
          name="name"
          label={t('teams.form.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('seasonLabel')}
        />
        <FormTextField
          control={control}
          name="seasonLabel"
          label={t('teams.form.season')}
          hint={seasonHint}
          placeholder={t('teams.form.seasonPlaceholder', {
            year: new Date().getFullYear(),
          })}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
      </FieldPair>
      <Field
        label={t('teams.form.sport')}
        error={sport.fieldState.error?.message}>
        <ChipGroup>
          {SPORTS.map(option => (
            <View
              key={option}
              style={[
                styles.sportOption,
                {
                  minWidth:
                    SPORT_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) +
                    2 * spacing.lg,
                },
              ]}>
              <ChoiceChip
                label={t(`common.sports.${option}`)}
                isSelected={option === sport.field.value}
                onPress={() => selectSport(option)}
              />
            </View>
          ))}
        </ChipGroup>
      </Field>
      <TeamColorField
        value={color.field.value}
        onChange={color.field.onChange}
      />
      <FieldPair>
        <TimeZoneField
          value={timeZone.field.value}
          error={timeZone.fieldState.error?.message}
          onChange={timeZone.field.onChange}
        />
        <PeriodCountField
          value={periodsPerGame.field.value}
          onChange={periodsPerGame.field.onChange}
        />
      </FieldPair>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Three equal columns, or fewer where a name would be truncated.
  sportOption: {flexGrow: 1, width: '30%'},
});
