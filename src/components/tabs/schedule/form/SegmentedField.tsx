import {StyleSheet} from 'react-native';
import {colors} from '../../../../styles/tokens';
import {Field, type FieldProps} from '../../../ui/Field';
import {SegmentedControl, type Segment} from '../../../ui/SegmentedControl';

interface SegmentedFieldProps<Value> extends Omit<FieldProps, 'children'> {
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedField<Value>({
  segments,
  value,
  onChange,
  ...fieldProps
}: SegmentedFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        segments={segments}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {backgroundColor: colors.inputBackground},
});
