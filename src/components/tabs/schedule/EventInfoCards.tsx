import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Shirt from 'lucide-react-native/icons/shirt';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useServices} from '../../../hooks/contexts';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useAction} from '../../../hooks/useAction';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

const DIRECTIONS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

/** The header can truncate a longer title, and a game's card does not show it. */
const MAX_HEADER_TITLE_LENGTH = 24;

/** Longer notes get a row of their own. */
const MAX_HALF_WIDTH_NOTES_LENGTH = 100;

function InfoContent({
  icon: Icon,
  children,
}: {
  icon: LucideIcon;
  children: ReactNode;
}) {
  return (
    <>
      <Icon size={20} color={colors.textSecondary} />
      <View style={styles.text}>{children}</View>
    </>
  );
}

/** An event's time, location, uniform and notes, two to a row where they fit. */
export function EventInfoCards({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const {formatPeriod, formatTeamPeriod, formatArrival} =
    useEventTimeFormatter();
  const {title, location, uniform, notes} = event;
  const hasLongGameTitle =
    event.type === 'game' && title.length > MAX_HEADER_TITLE_LENGTH;
  const [openDirections] = useAction((destination: string) =>
    externalApps.openUrl(DIRECTIONS_URL + encodeURIComponent(destination)),
  );
  return (
    <View style={styles.grid}>
      {hasLongGameTitle && (
        <View style={[styles.card, styles.fullWidth]}>
          <InfoContent icon={Trophy}>
            <Typography variant="bodyStrong">{title}</Typography>
          </InfoContent>
        </View>
      )}
      <View style={styles.card}>
        <InfoContent icon={Clock}>
          <Typography variant="bodyStrong">{formatPeriod(event)}</Typography>
          {[formatTeamPeriod(event), formatArrival(event)]
            .filter(Boolean)
            .map(line => (
              <Typography key={line} variant="secondary" color="textSecondary">
                {line}
              </Typography>
            ))}
        </InfoContent>
      </View>
      {location && (
        <Touchable
          role="link"
          aria-label={t('schedule.detail.directionsTo', {location})}
          onPress={() => openDirections(location)}
          style={styles.card}>
          <InfoContent icon={MapPin}>
            <Typography variant="bodyStrong">{location}</Typography>
            <Typography variant="secondary" color="textLink">
              {t('schedule.detail.directions')}
            </Typography>
          </InfoContent>
        </Touchable>
      )}
      {uniform && (
        <View style={styles.card}>
          <InfoContent icon={Shirt}>
            <Typography variant="bodyStrong">{uniform}</Typography>
            <Typography variant="secondary" color="textSecondary">
              {t('schedule.form.uniform')}
            </Typography>
          </InfoContent>
        </View>
      )}
      {notes && (
        <View
          style={[
            styles.card,
            notes.length > MAX_HALF_WIDTH_NOTES_LENGTH && styles.fullWidth,
          ]}>
          <InfoContent icon={NotebookText}>
            <Typography selectable>{notes}</Typography>
          </InfoContent>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fullWidth: {flexBasis: '100%'},
  text: {flex: 1},
});
