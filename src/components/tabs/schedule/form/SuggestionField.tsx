import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {listSuggestions} from '../../../../../domain/schedule/suggestions';
import {usePastEvents} from '../../../../hooks/schedule/usePastEvents';
import {useUpcomingEvents} from '../../../../hooks/schedule/useUpcomingEvents';
import {spacing} from '../../../../styles/tokens';
import {ChoiceChip} from '../../../ui/Chip';
import {FormTextField} from '../../../ui/TextField';
import type {EventFieldsProps} from './eventFormTypes';

interface SuggestionFieldProps extends EventFieldsProps {
  name: 'opponent' | 'location';
}

/** A text field that offers the values of the team's most recently saved events. */
export function SuggestionField({form: {control}, name}: SuggestionFieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name});
  const recentValues = [
    ...useUpcomingEvents().events,
    ...usePastEvents().events,
  ]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map(event => event[name]);
  const suggestions = listSuggestions(recentValues, field.value);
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
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.field}>
          {suggestions.map(suggestion => (
            <ChoiceChip
              key={suggestion}
              role="button"
              label={suggestion}
              accessibilityLabel={t('schedule.form.useSuggestion', {
                suggestion,
              })}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
