import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {EpochMs} from '../../../../domain/common/time';
import {useStartOfToday} from '../../../hooks/useCurrentTime';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

/** An older date is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

function useDayLabel(instant: EpochMs): string {
  const {t} = useTranslation();
  const {formatDate, countDaysFromToday} = useDateFormatter();
  const startOfToday = useStartOfToday();
  if (instant >= startOfToday) {
    return t('chat.thread.today');
  }
  const ageInDays = -countDaysFromToday(instant);
  return ageInDays === 1
    ? t('chat.thread.yesterday')
    : formatDate(
        instant,
        ageInDays > MAX_DAYS_WITHOUT_YEAR ? 'dateWithYear' : 'date',
      );
}

export function DaySeparator({instant}: {instant: EpochMs}) {
  const label = useDayLabel(instant);
  return (
    <Typography
      role="heading"
      variant="overline"
      color="textSecondary"
      align="center"
      style={styles.label}>
      {label}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: spacing.sm, paddingBottom: spacing.md},
});
