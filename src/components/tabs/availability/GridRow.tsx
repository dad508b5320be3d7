import isEqual from 'fast-deep-equal';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getReplyStatus} from '../../../../domain/availability/availability';
import type {AvailabilityAnswer} from '../../../../domain/availability/models';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {formatNamedAnswer} from '../../../i18n/scheduleText';
import {colors, radii, sizes, spacing, tones} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {PlayerAvatar} from '../roster/PlayerAvatar';
import type {AnswerTarget} from './AnswerSheet';
import {REPLY_APPEARANCE} from './replyAppearance';

interface GridRowProps {
  player: Player;
  cells: {event: TeamEvent; answer?: AvailabilityAnswer}[];
  nameColumnWidth: number;
  onPressCell(target: AnswerTarget): void;
}

function GridRowView({
  player,
  cells,
  nameColumnWidth,
  onPressCell,
}: GridRowProps) {
  const {t} = useTranslation();
  const {formatStart} = useEventTimeFormatter();
  const name = getPlayerName(player);
  return (
    <View style={styles.row}>
      <View style={[styles.nameColumn, {width: nameColumnWidth}]}>
        <PlayerAvatar player={player} size={30} />
        <Typography
          variant="secondaryStrong"
          numberOfLines={2}
          style={styles.name}>
          {name}
        </Typography>
      </View>
      {cells.map(({event, answer}) => {
        const status = getReplyStatus(answer);
        const {icon: Icon, tone} = REPLY_APPEARANCE[status];
        return (
          <Touchable
            key={event.id}
            aria-label={t('availability.chipLabel', {
              answers: formatNamedAnswer(t, name, status),
              start: formatStart(event),
            })}
            onPress={() => onPressCell({event, players: [player]})}
            style={styles.cell}>
            <View
              style={[
                styles.marker,
                answer && {backgroundColor: colors[tones[tone].background]},
              ]}>
              <Icon size={17} color={colors[tones[tone].foreground]} />
            </View>
            {answer?.note && (
              <View style={styles.noteIcon}>
                <MessageSquareText size={12} color={colors.textSecondary} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

export const GridRow = memo(GridRowView, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', minHeight: sizes.control},
  nameColumn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: {flex: 1, minWidth: 0},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  marker: {padding: 7, borderRadius: radii.full},
  noteIcon: {position: 'absolute', top: 6, right: 6},
});
