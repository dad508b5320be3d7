import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useCalendarLink} from '../../../hooks/schedule/useCalendarLink';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {colors, spacing} from '../../../styles/tokens';
import {Card, RowGroup} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {ListRow} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';

/** The Calendar section of Team settings. The parent scrolls. */
export function CalendarSettings() {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const {appleAction, googleAction, copyAction, resetAction} =
    useCalendarLink();
  return (
    <View style={styles.section}>
      <Card isPadded>
        <Gradient color={teamColor} />
        <View style={styles.heading}>
          <CalendarSync size={26} color={colors.textPrimary} />
          <Typography role="heading" variant="title" style={styles.title}>
            {t('calendar.title')}
          </Typography>
        </View>
        <Typography color="textOnGradient">{t('calendar.message')}</Typography>
      </Card>
      <RowGroup>
        {Platform.OS === 'ios' && (
          <ListRow
            title={t('calendar.appleCalendar')}
            icon={CalendarPlus}
            hasChevron
            {...appleAction}
          />
        )}
        <ListRow
          title={t('calendar.googleCalendar')}
          icon={CalendarPlus}
          hasChevron
          {...googleAction}
        />
        <ListRow
          title={t('calendar.copyLink')}
          subtitle={t('calendar.copyLinkHint')}
          accessibilityLabel={t('calendar.copyLink')}
          icon={Copy}
          {...copyAction}
        />
      </RowGroup>
      <Typography
        variant="secondary"
        color="textSecondary"
        style={styles.footnote}>
        {t('calendar.privacy')}
      </Typography>
      <Card>
        <ListRow
          title={t('calendar.reset.label')}
          subtitle={t('calendar.reset.hint')}
          icon={RotateCcw}
          isDestructive
          {...resetAction}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  footnote: {paddingHorizontal: spacing.xs},
});
