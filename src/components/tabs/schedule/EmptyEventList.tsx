import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import type {EventListName} from '../../../services/queries/scheduleQueries';
import {colors, radii, spacing} from '../../../styles/tokens';
import {ScrollContent} from '../../ui/ScrollContent';
import {Typography} from '../../ui/Typography';
import {PlayerLinkCards} from '../roster/PlayerLinkCards';
import {TeamSetupCards} from '../settings/TeamSetupCards';
import {EmptySchedule, type EmptyScheduleProps} from './EmptySchedule';

export function EventListOutline({listName}: {listName: EventListName}) {
  const {t} = useTranslation();
  return (
    <View style={styles.outline}>
      <Typography color="textSecondary" align="center">
        {t(`schedule.empty.listHints.${listName}`)}
      </Typography>
    </View>
  );
}

/** The list pane without events. Where there is a detail pane, that pane shows the empty state. */
export function EmptyEventList({listName, onShowPast}: EmptyScheduleProps) {
  const {isSplit} = useLayout();
  return (
    <ScrollContent hasGutter={false}>
      {listName === 'upcoming' && (
        <>
          <PlayerLinkCards />
          <TeamSetupCards />
        </>
      )}
      {isSplit ? (
        <EventListOutline listName={listName} />
      ) : (
        <EmptySchedule listName={listName} onShowPast={onShowPast} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
