import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Replay} from '../../../../domain/media/models';
import {getGameOutcome} from '../../../../domain/scoring/results';
import {useTeam} from '../../../hooks/contexts';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {useExpiryText} from '../../../hooks/watch/useExpiryText';
import {usePlayMediaItems} from '../../../hooks/watch/usePlayMediaItems';
import {joinDetails} from '../../../i18n/textFormat';
import {spacing} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {ReplayThumbnail} from './ReplayThumbnail';

function ReplayCardContent({
  replay,
  hasOtherParts,
}: {
  replay: Replay;
  hasOtherParts: boolean;
}) {
  const {t} = useTranslation();
  const playMediaItems = usePlayMediaItems();
  const {team} = useTeam();
  const {formatDate} = useDateFormatter();
  const {formatDay} = useEventTimeFormatter();
  const {isCompact} = useLayout();
  const {data: game} = useEvent(replay.eventId);
  const expiryText = useExpiryText(replay);
  const result = team.features.scorekeeping && game?.result;
  const details = joinDetails(
    hasOtherParts && t('media.part', {partNumber: replay.partNumber}),
    result && t(`scoring.outcomes.${getGameOutcome(result)}`),
    game
      ? formatDay(game, 'shortDate')
      : formatDate(replay.createdAt, 'shortDate'),
  );
  return (
    <Touchable
      aria-label={`${replay.title}, ${joinDetails(details, expiryText)}`}
      onPress={() => playMediaItems(replay.id)}>
      <ReplayThumbnail replay={replay} game={game} isSmall={isCompact} />
      <Typography variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {replay.title}
      </Typography>
      <Typography variant="secondary" color="textSecondary">
        {details}
      </Typography>
      {expiryText ? (
        <Typography variant="secondary" color="warning">
          {expiryText}
        </Typography>
      ) : null}
    </Touchable>
  );
}

export const ReplayCard = memo(ReplayCardContent);

const styles = StyleSheet.create({
  title: {marginTop: spacing.sm},
});
