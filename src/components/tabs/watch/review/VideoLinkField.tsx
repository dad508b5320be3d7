import Link from 'lucide-react-native/icons/link';
import type {FieldValues} from 'react-hook-form';
import {FormTextField, type FormTextFieldProps} from '../../../ui/TextField';
import {URL_INPUT_PROPS} from '../../streaming/inputProps';

export function VideoLinkField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField {...props} icon={Link} {...URL_INPUT_PROPS} />;
}
