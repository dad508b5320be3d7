import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEAM_COLORS, type TeamColor} from '../../../domain/teams/models';
import {useLayout} from '../../hooks/useLayout';
import {colors, radii, sizes, spacing, teamColors} from '../../styles/tokens';
import {Field} from '../ui/Field';
import {Touchable} from '../ui/Touchable';

interface TeamColorFieldProps {
  value: TeamColor;
  onChange(color: TeamColor): void;
}

export function TeamColorField({value, onChange}: TeamColorFieldProps) {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  return (
    <Field label={t('teams.form.color')}>
      <View role="radiogroup" style={styles.swatches}>
        {TEAM_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`teams.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              isCompact && styles.phoneSwatch,
              color === value && styles.selectedSwatch,
              {backgroundColor: teamColors[color]},
            ]}>
            {color === value && <Check size={20} color={colors.textPrimary} />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  swatch: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  // Five to a row.
  phoneSwatch: {flexBasis: '17%'},
  selectedSwatch: {borderWidth: 2, borderColor: colors.textPrimary},
});
