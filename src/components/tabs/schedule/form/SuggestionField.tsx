import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {listSuggestions} from '../../../../../domain/schedule/suggestions';
import {usePastEvents} from '../../../../hooks/schedule/usePastEvents';
import {useUpcomingEvents} from '../../../../hooks/schedule/useUpcomingEvents';
import {useLayout} from '../../../../hooks/useLayout';
import {spacing} from '../../../../styles/tokens';
import {ChipGroup, ChoiceChip} from '../../../ui/Chip';
import {FormTextField} from '../../../ui/TextField';
import type {EventFieldsProps} from './eventFormTypes';

interface SuggestionFieldProps extends EventFieldsProps {
  name: 'opponent' | 'location';
}

/** A text field that offers the values of the team's most recently saved events. */
export function SuggestionField({form: {control}, name}: SuggestionFieldProps) {
  const {t} = useTranslation();
  const {isCompact, gutter} = useLayout();
  const {field} = useController({control, name});
  const recentValues = [
    ...useUpcomingEvents().events,
    ...usePastEvents().events,
  ]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map(event => event[name]);
  const chips = listSuggestions(recentValues, field.value).map(suggestion => (
    <ChoiceChip
      key={suggestion}
      role="button"
      label={suggestion}
      accessibilityLabel={t('schedule.form.useSuggestion', {suggestion})}
      onPress={() => field.onChange(suggestion)}
    />
  ));
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        label={t(`schedule.form.${name}`)}
        placeholder={t(`schedule.form.${name}Placeholder`)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {chips.length > 0 &&
        (isCompact ? (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={{marginHorizontal: -gutter}}
            contentContainerStyle={[styles.field, {paddingHorizontal: gutter}]}>
            {chips}
          </ScrollView>
        ) : (
          <ChipGroup>{chips}</ChipGroup>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
