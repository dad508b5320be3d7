import {useNavigation} from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {QueryStatus} from '../../../../hooks/useQuery';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {QueryBoundary} from '../../../ui/QueryBoundary';
import {Screen} from '../../../ui/Screen';
import {ScreenHeader} from '../../../ui/ScreenHeader';
import {ScrollContent} from '../../../ui/ScrollContent';
import {ListSkeleton, SkeletonBlock} from '../../../ui/Skeleton';
import {VideoLayout} from './VideoLayout';

interface VideoUnavailableProps {
  /** The read that has not produced the video. */
  query: QueryStatus;
  reason: 'streamEnded' | 'streamEndedMidGame' | 'withdrawn' | 'deleted';
  /** Goes on to the next item of a playlist. */
  onSkip?(): void;
}

/** The screen of a video that is loading, that could not be read, or that no longer exists. */
export function VideoUnavailable({
  query,
  reason,
  onSkip,
}: VideoUnavailableProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const header = <ScreenHeader title={t('common.tabs.Watch')} />;
  if (query.isLoading && isOnline) {
    return (
      <VideoLayout
        header={header}
        video={<SkeletonBlock height="100%" radius={0} />}
        details={<SkeletonBlock width="55%" height={22} />}
        renderPanel={slots => (
          <ScrollContent hasGutter={false}>
            {slots.header}
            <SkeletonBlock height={120} />
            <ListSkeleton />
          </ScrollContent>
        )}
      />
    );
  }
  return (
    <Screen>
      {header}
      <QueryBoundary query={query}>
        <EmptyState
          icon={VideoOff}
          title={t(`media.unavailable.${reason}.title`)}
          message={t(`media.unavailable.${reason}.message`)}>
          {onSkip ? (
            <Button label={t('media.unavailable.playNext')} onPress={onSkip} />
          ) : (
            <Button
              label={t('media.unavailable.goBack')}
              onPress={navigation.goBack}
            />
          )}
        </EmptyState>
      </QueryBoundary>
    </Screen>
  );
}
