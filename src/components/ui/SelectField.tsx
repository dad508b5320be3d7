import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Keyboard, StyleSheet} from 'react-native';
import {colors, spacing} from '../../styles/tokens';
import {Field, type FieldProps} from './Field';
import {inputFrameStyles} from './TextField';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

interface SelectFieldProps extends Omit<FieldProps, 'children'> {
  valueText: string;
  icon?: LucideIcon;
  /** Marks the frame, where the error text stands under a group of fields. */
  isInvalid?: boolean;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  valueText,
  icon: Icon = ChevronDown,
  isInvalid,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        accessibilityHint={fieldProps.error}
        onPress={openPicker}
        style={[
          inputFrameStyles.frame,
          (isInvalid || Boolean(fieldProps.error)) && inputFrameStyles.invalid,
          styles.frame,
        ]}>
        <Typography size={16} style={styles.value}>
          {valueText}
        </Typography>
        <Icon size={18} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {paddingRight: spacing.md, paddingVertical: spacing.sm},
  value: {flex: 1},
});
