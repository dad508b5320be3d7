import {useTranslation} from 'react-i18next';
import {TabScreen} from '../../../components/tabs/TabScreen';
import {BroadcasterLinkPrompts} from '../../../components/tabs/watch/BroadcasterLinkPrompts';
import {MediaGridPlaceholder} from '../../../components/tabs/watch/MediaGrid';
import {ReviewButton} from '../../../components/tabs/watch/ReviewButton';
import {WatchEmptyState} from '../../../components/tabs/watch/WatchEmptyState';
import {WatchSections} from '../../../components/tabs/watch/WatchSections';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {ScrollContent} from '../../../components/ui/ScrollContent';
import {Skeleton, SkeletonBlock} from '../../../components/ui/Skeleton';
import {useTeam} from '../../../hooks/contexts';
import {useActiveBroadcasts} from '../../../hooks/streaming/useActiveBroadcasts';
import {usePermission} from '../../../hooks/usePermission';
import {useQuery} from '../../../hooks/useQuery';
import {
  createPublishedHighlightsQuery,
  createPublishedReplaysQuery,
} from '../../../services/queries/mediaQueries';
import {spacing} from '../../../styles/tokens';

function WatchSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={110} height={24} />
      <MediaGridPlaceholder kind="replay" rowCount={1} />
      <SkeletonBlock width={130} height={24} />
      <MediaGridPlaceholder kind="highlight" rowCount={2} />
    </Skeleton>
  );
}

export function WatchScreen() {
  const {t} = useTranslation();
  const {team} = useTeam();
  const canReview = usePermission('manageTeam');
  const broadcastsQuery = useActiveBroadcasts();
  const replaysQuery = useQuery(createPublishedReplaysQuery(team.id));
  const highlightsQuery = useQuery(createPublishedHighlightsQuery(team.id));
  const liveBroadcasts = broadcastsQuery.documents.filter(
    ({state}) => state === 'live',
  );
  // A published highlight always has a published replay.
  const isEmpty =
    liveBroadcasts.length === 0 && replaysQuery.documents.length === 0;
  return (
    <TabScreen
      actions={canReview && <ReviewButton />}
      offlineMessage={t('media.offlineBanner')}>
      <ScrollContent gap={spacing.sm}>
        <BroadcasterLinkPrompts />
        <QueryBoundary query={replaysQuery} skeleton={<WatchSkeleton />}>
          {isEmpty ? (
            <QueryBoundary query={broadcastsQuery} skeleton={<WatchSkeleton />}>
              <WatchEmptyState />
            </QueryBoundary>
          ) : (
            <WatchSections
              liveBroadcasts={liveBroadcasts}
              replays={replaysQuery.documents}
              highlights={highlightsQuery.documents}
            />
          )}
        </QueryBoundary>
      </ScrollContent>
    </TabScreen>
  );
}
