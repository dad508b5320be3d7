import {useNavigation} from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  findDeclinedPlayer,
  listGameHighlights,
  listPublishableDrafts,
  listReplayParts,
} from '../../../../../domain/media/mediaItems';
import {useTeam} from '../../../../hooks/contexts';
import {usePlayers} from '../../../../hooks/roster/usePlayers';
import {useQuery} from '../../../../hooks/useQuery';
import {usePlayMediaItems} from '../../../../hooks/watch/usePlayMediaItems';
import {createGameMediaQuery} from '../../../../services/queries/mediaQueries';
import {spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {GroupedRow} from '../../../ui/Card';
import {EmptyState} from '../../../ui/EmptyState';
import {QueryBoundary} from '../../../ui/QueryBoundary';
import {MediaSection} from '../MediaSection';
import {MissingLinkBanner} from '../MissingLinkBanner';
import {PartSelector} from '../PartSelector';
import {PanelList} from '../player/PanelList';
import {HighlightReviewRow} from './HighlightReviewRow';
import {PublishAllCard} from './PublishAllCard';
import {ReplayReviewCard} from './ReplayReviewCard';

/** One game's replay parts and highlights, published or not. */
export function GameReview({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const playMediaItems = usePlayMediaItems();
  const {players} = usePlayers();
  const {documents: items, ...mediaQuery} = useQuery(
    createGameMediaQuery(useTeam().team.id, eventId, 'all'),
  );
  const [selectedReplayId, setSelectedReplayId] = useState<string | null>(null);
  const parts = listReplayParts(items);
  const replay = parts.find(({id}) => id === selectedReplayId) ?? parts[0];
  if (!replay) {
    return (
      <QueryBoundary query={mediaQuery}>
        <EmptyState
          icon={Clapperboard}
          title={t('media.review.gameEmptyTitle')}
          message={t('media.review.gameEmptyMessage')}>
          <Button
            label={t('media.unavailable.goBack')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </QueryBoundary>
    );
  }

  const drafts = listPublishableDrafts(items, players);
  const highlights = listGameHighlights(items).filter(
    ({replayId}) => replayId === replay.id,
  );
  const header = (
    <View style={styles.header}>
      {drafts.length > 0 && <PublishAllCard drafts={drafts} />}
      <PartSelector
        parts={parts}
        selectedId={replay.id}
        onSelect={setSelectedReplayId}
      />
      {replay.playbackId === null && (
        <MissingLinkBanner
          replayId={replay.id}
          eventId={eventId}
          message={t('media.facebookLink.missing')}
        />
      )}
      <ReplayReviewCard key={replay.id} replay={replay} />
      <MediaSection
        title={t('media.sections.highlight')}
        titleVariant="heading"
        link={
          highlights.length > 0 && {
            label: t('media.review.previewAll'),
            icon: Play,
            onPress: () => playMediaItems(...highlights.map(({id}) => id)),
          }
        }
      />
    </View>
  );
  return (
    <PanelList
      header={header}
      query={mediaQuery}
      emptyIcon={Star}
      emptyText={t('media.review.noHighlights')}
      data={highlights}
      keyExtractor={({id}) => id}
      renderItem={({item: highlight, index}) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === highlights.length - 1}>
          <HighlightReviewRow
            highlight={highlight}
            replay={replay}
            hasDeclinedPlayer={
              findDeclinedPlayer(highlight.playerIds, players) !== undefined
            }
          />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
});
