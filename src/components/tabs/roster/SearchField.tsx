import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../ui/Button';
import {TextField, type TextFieldProps} from '../../ui/TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'hint' | 'style'
> {
  query: string;
  onChange(query: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onChange,
  ...fieldProps
}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={label}
      isLabelHidden
      placeholder={placeholder}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            label={t('roster.search.clear')}
            icon={X}
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
