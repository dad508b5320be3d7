import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GameReview} from '../../../components/tabs/watch/review/GameReview';
import {
  HorizontalReviewGameList,
  ReviewGameList,
} from '../../../components/tabs/watch/review/ReviewGameList';
import {Button} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {ListSkeleton} from '../../../components/ui/Skeleton';
import {SplitView} from '../../../components/ui/SplitView';
import {useLayout} from '../../../hooks/useLayout';
import {useReviewGames} from '../../../hooks/watch/useReviewGames';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function ReviewAndPublishScreen({
  navigation,
}: ScreenProps<'ReviewAndPublish'>) {
  const {t} = useTranslation();
  const {isSplit, isCompact, isShort} = useLayout();
  const isListAboveDetail = !isSplit && !isCompact && !isShort;
  const isDetailVisible = isSplit || isListAboveDetail;
  const {games, ...query} = useReviewGames();
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const selectedGame =
    games.find(({eventId}) => eventId === selectedEventId) ?? games[0];

  function openGame(eventId: string) {
    setSelectedEventId(eventId);
    if (!isDetailVisible) {
      navigation.navigate('GameReview', {eventId});
    }
  }

  const listProps = {
    games,
    selectedEventId:
      isDetailVisible && selectedGame ? selectedGame.eventId : null,
    onSelect: openGame,
    onEndReached: query.loadMore,
  };
  const addVideoProps = {
    label: t('media.addVideo.title'),
    icon: Plus,
    onPress: () => navigation.navigate('AddVideo'),
  };
  return (
    <Screen>
      <ScreenHeader
        title={t('media.review.title')}
        subtitle={t('media.review.subtitle')}
        actions={
          selectedGame && (
            <Button
              {...addVideoProps}
              variant="secondary"
              isLabelHidden={isCompact}
            />
          )
        }
      />
      <OfflineBanner message={t('media.review.offlineBanner')} />
      <QueryBoundary
        query={query}
        skeleton={
          <SplitView
            list={<ListSkeleton rowCount={4} />}
            detail={<ListSkeleton />}
          />
        }>
        {selectedGame ? (
          <>
            {isListAboveDetail && <HorizontalReviewGameList {...listProps} />}
            <SplitView
              isListCovered={isListAboveDetail}
              list={!isListAboveDetail && <ReviewGameList {...listProps} />}
              detail={
                <GameReview
                  key={selectedGame.eventId}
                  eventId={selectedGame.eventId}
                />
              }
            />
          </>
        ) : (
          <EmptyState
            icon={Clapperboard}
            title={t('media.review.emptyTitle')}
            message={t('media.review.emptyMessage')}>
            <Button {...addVideoProps} />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
