import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getTimeZoneCity,
  searchTimeZones,
} from '../../../domain/teams/timeZones';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {joinDetails} from '../../i18n/textFormat';
import {colors, spacing} from '../../styles/tokens';
import {SearchField} from '../tabs/roster/SearchField';
import {ListRow} from '../ui/ListRow';
import {SelectField} from '../ui/SelectField';
import {Sheet} from '../ui/Sheet';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

function TimeZoneOptions({value, onChange}: TimeZoneFieldProps) {
  const {t} = useTranslation();
  const {timeZone: deviceTimeZone, formatDate} = useDateFormatter();
  const now = useCurrentTime();
  const [searchText, setSearchText] = useState('');
  const timeZones = searchTimeZones(searchText, [value, deviceTimeZone]);
  return (
    <>
      <SearchField
        label={t('teams.timeZones.search')}
        hint={timeZones.length === 0 ? t('teams.timeZones.noMatch') : undefined}
        query={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      {timeZones.map(timeZone => (
        <ListRow
          key={timeZone}
          title={getTimeZoneCity(timeZone)}
          subtitle={joinDetails(
            formatDate(now, 'time', timeZone),
            timeZone === deviceTimeZone && t('teams.timeZones.deviceZone'),
          )}
          isSelected={timeZone === value}
          trailing={
            timeZone === value && <Check size={18} color={colors.textPrimary} />
          }
          onPress={() => onChange(timeZone)}
        />
      ))}
    </>
  );
}

export function TimeZoneField({
  value,
  error,
  onChange,
}: TimeZoneFieldProps & {error?: string}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTimeZone(timeZone: string) {
    setIsSheetVisible(false);
    onChange(timeZone);
  }

  return (
    <>
      <SelectField
        label={t('teams.form.timeZone')}
        hint={t('teams.form.timeZoneHint')}
        error={error}
        valueText={getTimeZoneCity(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('teams.form.timeZone')}
        isVisible={isSheetVisible}
        isPadded={false}
        onClose={() => setIsSheetVisible(false)}>
        <TimeZoneOptions value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
