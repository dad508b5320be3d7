import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {colors, spacing} from '../../../styles/tokens';
import {GroupedRow} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {EventDate} from '../schedule/EventDate';

interface GridHeaderProps {
  columns: {event: TeamEvent; goingCount: number}[];
  nameColumnWidth: number;
}

export function GridHeader({columns, nameColumnWidth}: GridHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const teamColor = useTeamColor();
  const {formatStart} = useEventTimeFormatter();
  return (
    <GroupedRow isFirst isLast={false}>
      <View style={styles.row}>
        <View style={[styles.nameColumn, {width: nameColumnWidth}]}>
          <Typography variant="overline" color="textSecondary">
            {t('availability.grid.player')}
          </Typography>
        </View>
        {columns.map(({event, goingCount}) => {
          const goingText = t('availability.grid.goingCount', {
            count: goingCount,
          });
          return (
            <Touchable
              key={event.id}
              aria-label={[event.title, formatStart(event), goingText].join(
                ', ',
              )}
              onPress={() =>
                navigation.navigate('EventDetail', {eventId: event.id})
              }
              style={styles.column}>
              {event.type === 'game' && (
                <Gradient
                  color={teamColor}
                  direction="vertical"
                  startOpacity={0.3}
                />
              )}
              <EventDate event={event} />
              <Typography
                variant="caption"
                align="center"
                numberOfLines={2}
                style={styles.title}>
                {event.title}
              </Typography>
              <Typography
                variant="caption"
                color={goingCount > 0 ? 'success' : 'textSecondary'}
                align="center">
                {goingText}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  nameColumn: {justifyContent: 'flex-end', padding: spacing.md},
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  title: {flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xs},
});
