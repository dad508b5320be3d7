import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../../hooks/contexts';
import {sizes, spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Typography} from '../../../ui/Typography';

const STEPS_SEC = [-5, -1, 1, 5];
const ADJUSTMENT_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface TimeStepperProps {
  label: string;
  valueText: string;
  onStep(deltaSec: number): void;
}

/** A time with buttons that move it by whole seconds. */
export function TimeStepper({label, valueText, onStep}: TimeStepperProps) {
  const {t} = useTranslation();
  const {haptics} = useServices();

  function applyStep(deltaSec: number) {
    haptics.playEffect('selection');
    onStep(deltaSec);
  }

  return (
    <View style={styles.stepper}>
      <View
        accessible
        // iOS derives no trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          applyStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.value}>
        <Typography variant="secondary" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="numeral" size={24}>
          {valueText}
        </Typography>
      </View>
      <View style={styles.buttons}>
        {STEPS_SEC.map(deltaSec => {
          const count = Math.abs(deltaSec);
          const direction = deltaSec < 0 ? 'earlier' : 'later';
          return (
            <Button
              key={deltaSec}
              label={`${deltaSec < 0 ? '−' : '+'}${count}`}
              accessibilityLabel={t(`media.stepper.${direction}`, {
                label,
                count,
              })}
              variant="secondary"
              onPress={() => applyStep(deltaSec)}
              style={styles.button}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  value: {flexGrow: 1},
  buttons: {flexDirection: 'row', gap: spacing.xs},
  button: {minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm},
});
