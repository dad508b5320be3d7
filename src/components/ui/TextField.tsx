import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactNode, type Ref} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {textScale} from '../../styles/deviceSizing';
import {colors, fonts, radii, spacing} from '../../styles/tokens';
import {Field, type FieldProps} from './Field';
import {MAX_FONT_SCALE} from './FontScaleLimit';

export interface TextFieldProps
  extends
    Omit<TextInputProps, 'style' | 'children'>,
    Omit<FieldProps, 'children'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon: Icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}>
      <View
        style={[
          inputFrameStyles.frame,
          isFocused && inputFrameStyles.focused,
          Boolean(error) && inputFrameStyles.invalid,
        ]}>
        {Icon && <Icon size={18} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.textLink}
          {...inputProps}
          onFocus={focusEvent => {
            setIsFocused(true);
            onFocus?.(focusEvent);
          }}
          onBlur={blurEvent => {
            setIsFocused(false);
            onBlur?.(blurEvent);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

export interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A TextField that is bound to one field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** The filled box of an input, which SelectField shares. */
export const inputFrameStyles = StyleSheet.create({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  focused: {borderColor: colors.textSecondary},
  invalid: {borderColor: colors.error},
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16 * textScale,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 104, maxHeight: 240, textAlignVertical: 'top'},
});
