import isEqual from 'fast-deep-equal';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AVAILABILITY_STATUSES,
  type AvailabilityStatus,
  type PlayerAnswer,
} from '../../../../domain/availability/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {useSetAvailability} from '../../../hooks/schedule/useSetAvailability';
import {useLayout} from '../../../hooks/useLayout';
import {formatNamedAnswer, formatReplyStatus} from '../../../i18n/scheduleText';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, sizes, spacing} from '../../../styles/tokens';
import {IconButton} from '../../ui/Button';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {Typography} from '../../ui/Typography';
import {PlayerAvatar} from '../roster/PlayerAvatar';
import {getReplyColor, REPLY_APPEARANCE} from './replyAppearance';

export type EditNote = (target: Required<PlayerAnswer>) => void;

interface PlayerAnswerRowProps extends PlayerAnswer {
  eventId: string;
  isEditable: boolean;
  onAnswer?(): void;
  onEditNote: EditNote;
}

function PlayerAnswerRowView({
  player,
  answer,
  eventId,
  isEditable,
  onAnswer,
  onEditNote,
}: PlayerAnswerRowProps) {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const setAvailability = useSetAvailability();
  const name = getPlayerName(player);
  const note = answer?.note ?? null;
  const details = joinDetails(
    player.number !== null && `#${player.number}`,
    player.position,
  );

  function chooseStatus(status: AvailabilityStatus) {
    setAvailability({eventId, playerId: player.id, status});
    onAnswer?.();
  }

  return (
    <View style={styles.row}>
      <View style={styles.identity}>
        <PlayerAvatar player={player} />
        <View style={styles.text}>
          <View style={!isEditable && !isCompact && styles.singleLine}>
            <Typography variant="bodyStrong" numberOfLines={1}>
              {name}
            </Typography>
            {details ? (
              <Typography
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}>
                {details}
              </Typography>
            ) : null}
          </View>
          {note && (
            <Typography variant="secondary" color="textOnGradient">
              “{note}”
            </Typography>
          )}
        </View>
        {isEditable && answer && (
          <IconButton
            label={t('availability.note.title', {name})}
            icon={note ? MessageSquareText : MessageSquarePlus}
            variant="plain"
            onPress={() => onEditNote({player, answer})}
          />
        )}
      </View>
      {isEditable && (
        <SegmentedControl
          // A recycled row must not slide from the previous player's answer.
          key={player.id}
          label={t('availability.forName', {name})}
          value={answer?.status ?? null}
          segments={AVAILABILITY_STATUSES.map(status => ({
            value: status,
            label: formatReplyStatus(t, status),
            accessibilityLabel: formatNamedAnswer(t, name, status),
            selectedIcon: REPLY_APPEARANCE[status].icon,
            selectedColor: getReplyColor(status),
          }))}
          onChange={chooseStatus}
          style={styles.control}
        />
      )}
    </View>
  );
}

/** A player with the Going, Maybe and Can't go control, which wraps under the name in a narrow row. */
export const PlayerAnswerRow = memo(PlayerAnswerRowView, isEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  identity: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 220,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 312,
    backgroundColor: colors.backdrop,
  },
});
