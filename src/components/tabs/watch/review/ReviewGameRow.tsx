import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useEventTimeFormatter} from '../../../../hooks/schedule/useEventTimeFormatter';
import type {ReviewGame} from '../../../../hooks/watch/useReviewGames';
import {joinDetails} from '../../../../i18n/textFormat';
import {Chip} from '../../../ui/Chip';
import {Crest} from '../../../ui/Crest';
import {ListRow} from '../../../ui/ListRow';
import {PublicationChip} from './PublicationChip';

interface ReviewGameRowProps {
  reviewGame: ReviewGame;
  isSelected: boolean;
  onPress(eventId: string): void;
}

export function ReviewGameRow({
  reviewGame: {eventId, replays, draftCount},
  isSelected,
  onPress,
}: ReviewGameRowProps) {
  const {t} = useTranslation();
  const {formatDay} = useEventTimeFormatter();
  const {data: game} = useEvent(eventId);
  return (
    <ListRow
      title={game?.title ?? replays[0]?.title ?? ''}
      subtitle={joinDetails(
        game && formatDay(game),
        replays.length > 1 &&
          t('media.review.partCount', {count: replays.length}),
      )}
      leading={<Crest name={game?.opponent ?? t('scoring.opponent')} />}
      trailing={
        draftCount > 0 ? (
          <Chip
            label={t('media.review.draftCount', {count: draftCount})}
            tone="warning"
          />
        ) : (
          <PublicationChip isPublished />
        )
      }
      isSelected={isSelected}
      onPress={() => onPress(eventId)}
    />
  );
}
