import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlayerAnswer} from '../../../../domain/availability/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import type {EventListItem} from '../../../hooks/schedule/useEventListItems';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {formatEventLabel, formatEventType} from '../../../i18n/scheduleText';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, spacing} from '../../../styles/tokens';
import {GroupedRow} from '../../ui/Card';
import {SectionLabel} from '../../ui/SectionLabel';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {AnswerChips} from '../availability/AnswerChips';
import type {AnswerTarget} from '../availability/AnswerSheet';
import {GameScoreChip} from '../scoring/GameScoreChip';
import {EventAccent} from './EventAccent';
import {EventDate} from './EventDate';

interface EventRowProps {
  event: TeamEvent;
  ownAnswers: PlayerAnswer[];
  isSelected: boolean;
  onOpen(eventId: string): void;
  onPressAnswers(target: AnswerTarget): void;
}

function EventStatus({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  if (event.status === 'scheduled') {
    return null;
  }
  return event.status === 'cancelled' ? (
    <Typography variant="secondaryStrong" size={12} color="error">
      {t('schedule.statuses.cancelled')}
    </Typography>
  ) : (
    <GameScoreChip event={event} />
  );
}

function EventRow({
  event,
  ownAnswers,
  isSelected,
  onOpen,
  onPressAnswers,
}: EventRowProps) {
  const {t} = useTranslation();
  const {formatStart, formatStartTime, formatLastDay, hasTeamTime} =
    useEventTimeFormatter();
  const {isTextLarge} = useLayout();
  const isCancelled = event.status === 'cancelled';
  const startTime = formatStartTime(event);
  const detailLines = hasTeamTime(event)
    ? [startTime, event.location].filter(Boolean)
    : [joinDetails(startTime, event.location)];
  return (
    <View style={[!isTextLarge && styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={formatEventLabel(t, event, formatStart(event))}
        aria-selected={isSelected}
        onPress={() => onOpen(event.id)}
        style={[styles.summary, !isTextLarge && styles.filling]}>
        <EventDate event={event} hasMonth />
        <EventAccent isHighlighted={event.type === 'game' && !isCancelled} />
        <View style={styles.text}>
          <Typography
            variant="overline"
            color="textSecondary"
            numberOfLines={1}>
            {joinDetails(formatEventType(t, event), formatLastDay(event))}
          </Typography>
          <Typography
            variant="heading"
            color={isCancelled ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
            style={isCancelled && styles.cancelledTitle}>
            {event.title}
          </Typography>
          {detailLines.map(line => (
            <Typography
              key={line}
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}>
              {line}
            </Typography>
          ))}
          {isTextLarge && <EventStatus event={event} />}
        </View>
        {!isTextLarge && <EventStatus event={event} />}
      </Touchable>
      {event.status === 'scheduled' && ownAnswers.length > 0 && (
        <AnswerChips
          event={event}
          playerAnswers={ownAnswers}
          onPress={onPressAnswers}
        />
      )}
    </View>
  );
}

function SectionedEventRowView({
  sectionLabel,
  isFirstInSection,
  isLastInSection,
  ...rowProps
}: EventListItem & EventRowProps) {
  return (
    <>
      {isFirstInSection && <SectionLabel>{sectionLabel}</SectionLabel>}
      <GroupedRow isFirst={isFirstInSection} isLast={isLastInSection}>
        <EventRow {...rowProps} />
      </GroupedRow>
    </>
  );
}

/** `ownAnswers` is rebuilt on each render of the list, so the props are compared by value. */
export const SectionedEventRow = memo(SectionedEventRowView, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  selected: {backgroundColor: colors.surfaceSelected},
  filling: {flex: 1},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, alignItems: 'flex-start'},
  cancelledTitle: {textDecorationLine: 'line-through'},
});
