import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlayerDetails} from '../../../../domain/roster/playerDetails';
import {getPlayerName} from '../../../../domain/roster/players';
import type {EventDetails} from '../../../../domain/schedule/eventDetails';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {formatEventType} from '../../../i18n/scheduleText';
import {joinDetails} from '../../../i18n/textFormat';
import {Avatar} from '../../ui/Avatar';
import {Typography} from '../../ui/Typography';
import {JerseyNumber} from '../roster/PlayerRow';
import {EventAccent} from '../schedule/EventAccent';
import {EventDate} from '../schedule/EventDate';

interface SummaryProps<Details> {
  details: Details;
  /** The notes under the record's own lines. */
  children: ReactNode;
}

export function ImportedEventSummary({
  details,
  isCancelled = false,
  children,
}: SummaryProps<EventDetails> & {isCancelled?: boolean}) {
  const {t} = useTranslation();
  const {formatPeriod} = useEventTimeFormatter();
  const {arrivalMinutes} = details;
  const extraDetails = joinDetails(
    details.location,
    arrivalMinutes
      ? t('fileImport.row.arrival', {count: arrivalMinutes})
      : null,
    details.uniform,
    details.notes?.replace(/\s+/g, ' '),
  );
  return (
    <>
      <EventDate event={details} />
      <EventAccent isHighlighted={details.type === 'game' && !isCancelled} />
      <View style={styles.text}>
        <Typography variant="overline" color="textSecondary">
          {formatEventType(t, details)}
        </Typography>
        <Typography
          variant="heading"
          style={isCancelled && styles.cancelledTitle}>
          {details.title}
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {formatPeriod(details)}
        </Typography>
        {extraDetails ? (
          <Typography
            variant="secondary"
            color="textSecondary"
            numberOfLines={3}>
            {extraDetails}
          </Typography>
        ) : null}
        {children}
      </View>
    </>
  );
}

export function ImportedPlayerSummary({
  details,
  children,
}: SummaryProps<PlayerDetails>) {
  return (
    <>
      <JerseyNumber number={details.number} />
      <Avatar name={getPlayerName(details)} size={40} />
      <View style={styles.text}>
        <Typography variant="bodyStrong">{getPlayerName(details)}</Typography>
        {details.position ? (
          <Typography variant="secondary" color="textSecondary">
            {details.position}
          </Typography>
        ) : null}
        {children}
      </View>
    </>
  );
}

/** A row that gives no record, as the source has it. */
export function SourceRowSummary({
  details,
  children,
}: SummaryProps<{rowNumber: number; cells: string[]}>) {
  const {t} = useTranslation();
  return (
    <View style={styles.text}>
      <Typography variant="overline" color="textSecondary">
        {t('fileImport.row.title', {rowNumber: details.rowNumber})}
      </Typography>
      <Typography numberOfLines={2}>{joinDetails(...details.cells)}</Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cancelledTitle: {textDecorationLine: 'line-through'},
  text: {flex: 1, gap: 2},
});
