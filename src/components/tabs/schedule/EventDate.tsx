import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {Typography} from '../../ui/Typography';

interface EventDateProps {
  event: Pick<TeamEvent, 'start' | 'timing'>;
  hasMonth?: boolean;
}

/** The weekday over the day of the month. */
export function EventDate({event, hasMonth}: EventDateProps) {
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
      {hasMonth && (
        <Typography variant="caption" color="textSecondary">
          {formatCalendarDate(date, 'shortMonth')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: {minWidth: 36, alignItems: 'center'},
});
