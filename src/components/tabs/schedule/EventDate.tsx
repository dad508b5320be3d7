import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {Typography} from '../../ui/Typography';

/** The weekday over the day of the month. */
export function EventDate({
  event,
}: {
  event: Pick<TeamEvent, 'start' | 'timing'>;
}) {
  const {getDisplayDate, formatCalendarDate} = useEventTimeFormatter();
  const date = getDisplayDate(event);
  return (
    <View style={styles.date}>
      <Typography variant="overline" color="textSecondary">
        {formatCalendarDate(date, 'weekday')}
      </Typography>
      <Typography variant="numeral" maxFontSizeMultiplier={1.4}>
        {formatCalendarDate(date, 'dayOfMonth')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  date: {minWidth: 36, alignItems: 'center'},
});
