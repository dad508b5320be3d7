import Play from 'lucide-react-native/icons/play';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listGameHighlights,
  listReplayParts,
} from '../../../../../domain/media/mediaItems';
import type {MediaItem} from '../../../../../domain/media/models';
import {useTeam} from '../../../../hooks/contexts';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useQuery} from '../../../../hooks/useQuery';
import {usePlayMediaItems} from '../../../../hooks/watch/usePlayMediaItems';
import {createGameMediaQuery} from '../../../../services/queries/mediaQueries';
import {spacing} from '../../../../styles/tokens';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {MediaSection} from '../MediaSection';
import {PartSelector} from '../PartSelector';
import {ChapterList} from './ChapterList';
import {HighlightList} from './HighlightList';
import type {PanelSlots} from './VideoLayout';

type ListName = 'plays' | 'highlights';

interface GamePanelProps extends PanelSlots {
  item: MediaItem;
  positionSec: number;
  onSeek(positionSec: number): void;
}

/** The rest of `item`'s game: its highlights and, beside a replay, its other parts and its plays. */
export function GamePanel({
  header,
  footer,
  item,
  positionSec,
  onSeek,
}: GamePanelProps) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const playMediaItems = usePlayMediaItems();
  const {data: game} = useEvent(item.eventId);
  const {documents: gameItems, ...mediaQuery} = useQuery(
    createGameMediaQuery(
      team.id,
      item.eventId,
      item.published ? 'published' : 'all',
    ),
  );
  const highlightIds = useMemo(
    () => listGameHighlights(gameItems).map(({id}) => id),
    [gameItems],
  );
  const [listName, setListName] = useState<ListName>('plays');
  const hasChapters =
    item.kind === 'replay' &&
    item.recordingStartedAt !== null &&
    team.features.scorekeeping;

  const listHeader = (
    <>
      {header}
      {item.kind === 'replay' && (
        <View style={styles.selectors}>
          <PartSelector
            parts={listReplayParts(gameItems)}
            selectedId={item.id}
            onSelect={playMediaItems}
          />
          {hasChapters && (
            <SegmentedControl<ListName>
              label={t('media.player.panel')}
              segments={[
                {value: 'plays', label: t('media.player.plays')},
                {value: 'highlights', label: t('media.sections.highlight')},
              ]}
              value={listName}
              onChange={setListName}
            />
          )}
        </View>
      )}
    </>
  );

  if (hasChapters && game && listName === 'plays') {
    return (
      <ChapterList
        header={listHeader}
        footer={footer}
        replay={item}
        game={game}
        positionSec={positionSec}
        onSeek={onSeek}
      />
    );
  }
  return (
    <HighlightList
      query={mediaQuery}
      highlightIds={highlightIds}
      playingId={item.id}
      onPress={playMediaItems}
      footer={footer}
      header={
        <>
          {listHeader}
          <MediaSection
            title={t('media.player.gameHighlights')}
            titleVariant="heading"
            link={
              highlightIds.length > 1 && {
                label: t('media.playAll'),
                icon: Play,
                onPress: () => playMediaItems(...highlightIds),
              }
            }
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  selectors: {gap: spacing.sm, paddingBottom: spacing.sm},
});
