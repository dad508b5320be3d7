import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../ui/Button';
import {TextField} from '../../ui/TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onChange,
}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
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
