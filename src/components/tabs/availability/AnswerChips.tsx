import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getReplyStatus} from '../../../../domain/availability/availability';
import type {PlayerAnswer} from '../../../../domain/availability/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {formatNamedAnswer, formatReplyStatus} from '../../../i18n/scheduleText';
import {sizes, spacing} from '../../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {Touchable} from '../../ui/Touchable';
import type {AnswerTarget} from './AnswerSheet';
import {REPLY_APPEARANCE} from './replyAppearance';

interface AnswerChipsProps {
  event: TeamEvent;
  playerAnswers: readonly PlayerAnswer[];
  onPress(target: AnswerTarget): void;
}

/** The answer of the user's player as a chip. With several players, each chip shows a first name. */
export function AnswerChips({event, playerAnswers, onPress}: AnswerChipsProps) {
  const {t} = useTranslation();
  const {formatStart} = useEventTimeFormatter();
  const {isTextLarge} = useLayout();
  const replies = playerAnswers.map(({player, answer}) => ({
    player,
    status: getReplyStatus(answer),
  }));
  return (
    <Touchable
      aria-label={t('availability.chipLabel', {
        answers: replies
          .map(({player, status}) =>
            formatNamedAnswer(t, player.firstName, status),
          )
          .join(', '),
        start: formatStart(event),
      })}
      onPress={() =>
        onPress({event, players: replies.map(({player}) => player)})
      }
      style={isTextLarge ? styles.row : styles.column}>
      {replies.map(({player, status}) => (
        <Chip
          key={player.id}
          label={
            replies.length > 1 ? player.firstName : formatReplyStatus(t, status)
          }
          {...REPLY_APPEARANCE[status]}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  column: {
    maxWidth: '36%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
});
