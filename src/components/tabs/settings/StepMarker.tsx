import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

export function StepMarker({
  stepNumber,
  isDone,
}: {
  stepNumber: number;
  isDone?: boolean;
}) {
  return (
    <View aria-hidden style={[styles.marker, isDone && styles.doneMarker]}>
      {isDone ? (
        <Check size={16} strokeWidth={3} color={colors.textInverse} />
      ) : (
        <Typography variant="numeral" size={16} allowFontScaling={false}>
          {stepNumber}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.translucentButton,
  },
  doneMarker: {backgroundColor: colors.success},
});
