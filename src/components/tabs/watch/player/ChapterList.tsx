import Timer from 'lucide-react-native/icons/timer';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Replay} from '../../../../../domain/media/models';
import {listChapters} from '../../../../../domain/media/replayTimeline';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import type {Play} from '../../../../../domain/scoring/plays';
import {usePlays} from '../../../../hooks/scoring/usePlays';
import {usePlayTextContext} from '../../../../hooks/scoring/usePlayTextContext';
import {formatDuration} from '../../../../i18n/textFormat';
import {GroupedRow} from '../../../ui/Card';
import {PlayRow} from '../../scoring/PlayRow';
import {PanelList} from './PanelList';
import type {PanelSlots} from './VideoLayout';

interface ChapterListProps extends PanelSlots {
  replay: Replay;
  game: TeamEvent;
  positionSec: number;
  onSeek(positionSec: number): void;
}

/** The plays of a replay. The one at `positionSec` is selected. */
export function ChapterList({
  header,
  footer,
  replay,
  game,
  positionSec,
  onSeek,
}: ChapterListProps) {
  const {t} = useTranslation();
  const {plays, ...playsQuery} = usePlays(game.id);
  const textContext = usePlayTextContext(game);
  const chapters = useMemo(() => listChapters(replay, plays), [replay, plays]);
  const currentChapter = chapters
    .filter(({startSec}) => startSec <= positionSec)
    .pop();

  const seekToPlay = useCallback(
    ({id}: Play) =>
      onSeek(chapters.find(({play}) => play.id === id)?.startSec ?? 0),
    [chapters, onSeek],
  );

  return (
    <PanelList
      header={header}
      footer={footer}
      query={playsQuery}
      emptyIcon={Timer}
      emptyText={t('media.player.noPlays')}
      data={chapters}
      keyExtractor={({play}) => play.id}
      renderItem={({item: chapter, index}) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === chapters.length - 1}>
          <PlayRow
            play={chapter.play}
            textContext={textContext}
            timeLabel={formatDuration(chapter.startSec)}
            isSelected={chapter === currentChapter}
            onPress={seekToPlay}
          />
        </GroupedRow>
      )}
    />
  );
}
