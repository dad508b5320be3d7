import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlayerDetails} from '../../../../domain/roster/playerDetails';
import {getPlayerName} from '../../../../domain/roster/players';
import type {EventDetails} from '../../../../domain/schedule/eventDetails';
import {useTeam} from '../../../hooks/contexts';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Typography} from '../../ui/Typography';
import {JerseyNumber} from '../roster/PlayerRow';

interface SummaryProps<Details> {
  details: Details;
  /** The notes under the record's own lines. */
  children: ReactNode;
}

export function ImportedEventSummary({
  details,
  children,
}: SummaryProps<EventDetails>) {
  const {t} = useTranslation();
  const {timeZone} = useTeam().team;
  const teamColor = useTeamColor();
  const {formatDate} = useDateFormatter();
  const {formatPeriod} = useEventTimeFormatter();
  const {type, isHome, arrivalMinutes} = details;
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
      <View style={styles.date}>
        <Typography variant="overline" color="textSecondary">
          {formatDate(details.start, 'weekday', timeZone)}
        </Typography>
        <Typography variant="numeral">
          {formatDate(details.start, 'dayOfMonth', timeZone)}
        </Typography>
      </View>
      <View
        style={[
          styles.accent,
          {backgroundColor: type === 'game' ? teamColor : colors.inactive},
        ]}
      />
      <View style={styles.text}>
        <Typography variant="overline" color="textSecondary">
          {joinDetails(
            t(`schedule.types.${type}`),
            isHome !== null && t(`schedule.venues.${isHome ? 'home' : 'away'}`),
          )}
        </Typography>
        <Typography variant="heading">{details.title}</Typography>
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
  date: {minWidth: spacing.xxxl, alignItems: 'center'},
  accent: {width: 3, alignSelf: 'stretch', borderRadius: radii.full},
  text: {flex: 1, gap: 2},
});
