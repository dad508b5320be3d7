import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {searchByName} from '../../../../domain/roster/searchByName';
import {spacing} from '../../../styles/tokens';
import {ListRow} from '../../ui/ListRow';
import {Sheet, type SheetProps} from '../../ui/Sheet';
import {Typography} from '../../ui/Typography';
import {SearchField} from './SearchField';

const MIN_SEARCHABLE_COUNT = 8;

/** A sheet renders all of its rows at once, so the rest of a long list is reached by searching. */
const MAX_ROW_COUNT = 40;

interface PersonOption {
  id: string;
  title: string;
  subtitle: string;
  leading: ReactNode;
  onPress(): void;
}

interface PersonOptionsProps {
  searchLabel: string;
  /** Shown when there is nobody to choose from. */
  emptyMessage: string;
  options: PersonOption[];
  onClose(): void;
}

function PersonOptions({
  searchLabel,
  emptyMessage,
  options,
  onClose,
}: PersonOptionsProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchByName(options, query, ['title', 'subtitle']);

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={searchLabel}
          query={query}
          onChange={setQuery}
          style={styles.block}
        />
      )}
      {matches.slice(0, MAX_ROW_COUNT).map(({id, onPress, ...rowProps}) => (
        <ListRow
          key={id}
          {...rowProps}
          accessibilityLabel={t('roster.choosePerson', {name: rowProps.title})}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
      {matches.length === 0 && (
        <Typography color="textSecondary" style={styles.block}>
          {options.length === 0 ? emptyMessage : t('roster.noPersonMatch')}
        </Typography>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Typography color="textSecondary" style={styles.block}>
          {t('roster.moreResults', {count: matches.length - MAX_ROW_COUNT})}
        </Typography>
      )}
    </>
  );
}

export function PersonPickerSheet({
  title,
  subtitle,
  isVisible,
  ...optionsProps
}: PersonOptionsProps & Pick<SheetProps, 'title' | 'subtitle' | 'isVisible'>) {
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isVisible={isVisible}
      isPadded={false}
      onClose={optionsProps.onClose}>
      <PersonOptions {...optionsProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  block: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
