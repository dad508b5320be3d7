import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasOtherParts,
  groupReplayParts,
} from '../../../../../domain/media/mediaItems';
import {useTeam} from '../../../../hooks/contexts';
import {useQuery} from '../../../../hooks/useQuery';
import {createPublishedReplaysQuery} from '../../../../services/queries/mediaQueries';
import {MediaGrid} from '../MediaGrid';
import {MediaSection} from '../MediaSection';
import {ReplayCard} from '../ReplayCard';

const COLUMN_COUNT = 3;

/** One row of the latest replays of games other than `eventId`. */
function MoreReplaysContent({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const {documents} = useQuery(createPublishedReplaysQuery(useTeam().team.id));
  const replays = groupReplayParts(
    documents.filter(replay => replay.eventId !== eventId),
  );
  if (replays.length === 0) {
    return null;
  }
  return (
    <MediaSection title={t('media.player.moreReplays')} titleVariant="heading">
      <MediaGrid columnCount={COLUMN_COUNT}>
        {replays.slice(0, COLUMN_COUNT).map(replay => (
          <ReplayCard
            key={replay.id}
            replay={replay}
            hasOtherParts={hasOtherParts(replay, replays)}
          />
        ))}
      </MediaGrid>
    </MediaSection>
  );
}

export const MoreReplays = memo(MoreReplaysContent);
