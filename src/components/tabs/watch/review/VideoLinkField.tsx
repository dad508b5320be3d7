import Link from 'lucide-react-native/icons/link';
import type {FieldValues} from 'react-hook-form';
import {FormTextField, type FormTextFieldProps} from '../../../ui/TextField';

export function VideoLinkField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      {...props}
      icon={Link}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
