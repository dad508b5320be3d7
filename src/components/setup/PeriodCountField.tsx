import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_PERIODS_PER_GAME,
  MIN_PERIODS_PER_GAME,
} from '../../../domain/teams/teamDetails';
import {IconButton} from '../ui/Button';
import {Field} from '../ui/Field';
import {inputFrameStyles} from '../ui/TextField';
import {Typography} from '../ui/Typography';

interface PeriodCountFieldProps {
  value: number;
  onChange(periodCount: number): void;
}

export function PeriodCountField({value, onChange}: PeriodCountFieldProps) {
  const {t} = useTranslation();
  return (
    <Field label={t('teams.form.periods')} hint={t('teams.form.periodsHint')}>
      <View style={inputFrameStyles.frame}>
        <Typography aria-live="polite" size={16} style={styles.value}>
          {value}
        </Typography>
        <IconButton
          label={t('teams.form.decreasePeriods')}
          icon={Minus}
          variant="plain"
          isDisabled={value <= MIN_PERIODS_PER_GAME}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          label={t('teams.form.increasePeriods')}
          icon={Plus}
          variant="plain"
          isDisabled={value >= MAX_PERIODS_PER_GAME}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1},
});
