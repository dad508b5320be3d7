import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlayersByReply} from '../../../../domain/availability/availability';
import {REPLY_STATUSES} from '../../../../domain/availability/models';
import {formatReplyStatus} from '../../../i18n/scheduleText';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';
import {getReplyColor} from './replyAppearance';

interface AvailabilityTotalsProps {
  playersByReply: PlayersByReply;
  title?: string;
}

export function AvailabilityTotals({
  playersByReply,
  title,
}: AvailabilityTotalsProps) {
  const {t} = useTranslation();
  const totals = REPLY_STATUSES.map(status => ({
    status,
    answer: formatReplyStatus(t, status),
    total: playersByReply[status].length,
  }));
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        {title && (
          <Typography role="heading" variant="heading" style={styles.title}>
            {title}
          </Typography>
        )}
        <View style={styles.totals}>
          {totals.map(({status, answer, total}) => (
            <View
              key={status}
              accessible
              role="summary"
              aria-label={t('availability.total', {answer, total})}
              style={styles.total}>
              <Typography
                variant="numeral"
                size={26}
                color={getReplyColor(status)}>
                {total}
              </Typography>
              <Typography variant="secondary" color="textSecondary">
                {answer}
              </Typography>
            </View>
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.bar}>
        {totals
          .filter(({total}) => total > 0)
          .map(({status, total}) => (
            <View
              key={status}
              style={[
                styles.barSegment,
                {
                  flex: total,
                  backgroundColor:
                    colors[
                      status === 'no_reply' ? 'inactive' : getReplyColor(status)
                    ],
                },
              ]}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxl,
    rowGap: spacing.xs,
  },
  title: {flexGrow: 100},
  totals: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  total: {flexDirection: 'row', alignItems: 'baseline', gap: 5},
  bar: {flexDirection: 'row', gap: 3},
  barSegment: {height: 6, minWidth: 6, borderRadius: radii.full},
});
