import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isAvailabilityLocked,
  type PlayersByReply,
} from '../../../../domain/availability/availability';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {GroupedRow} from '../../ui/Card';
import {Typography} from '../../ui/Typography';
import {AvailabilityTotals} from './AvailabilityTotals';
import {RemindButton} from './RemindButton';

interface AvailabilitySummaryProps {
  event: TeamEvent;
  playersByReply: PlayersByReply;
  hasStaffTools: boolean;
  isGrouped: boolean;
  onToggleGrouping(): void;
}

/** The top of the availability card. The player rows continue it. */
export function AvailabilitySummary({
  event,
  playersByReply,
  hasStaffTools,
  isGrouped,
  onToggleGrouping,
}: AvailabilitySummaryProps) {
  const {t} = useTranslation();
  const isOver = useCurrentTime() >= event.end;
  return (
    <GroupedRow isFirst isLast={false}>
      <AvailabilityTotals
        title={t('availability.title')}
        playersByReply={playersByReply}
      />
      {isAvailabilityLocked(event) && (
        <Typography
          variant="secondary"
          color="textSecondary"
          style={styles.lockedText}>
          {t('availability.locked')}
        </Typography>
      )}
      {hasStaffTools && (
        <View style={styles.tools}>
          <Button
            label={t(
              isGrouped
                ? 'availability.sortByNumber'
                : 'availability.groupByAnswer',
            )}
            icon={ArrowUpDown}
            variant="plain"
            onPress={onToggleGrouping}
          />
          {playersByReply.no_reply.length > 0 && !isOver && (
            <RemindButton event={event} />
          )}
        </View>
      )}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  lockedText: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
