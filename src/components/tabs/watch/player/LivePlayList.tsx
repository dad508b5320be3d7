import Timer from 'lucide-react-native/icons/timer';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {usePlays} from '../../../../hooks/scoring/usePlays';
import {usePlayTextContext} from '../../../../hooks/scoring/usePlayTextContext';
import {GroupedRow} from '../../../ui/Card';
import {PlayRow} from '../../scoring/PlayRow';
import {PanelList} from './PanelList';
import type {PanelSlots} from './VideoLayout';

/** The plays of `game`, newest first. */
export function LivePlayList({game, ...slots}: PanelSlots & {game: TeamEvent}) {
  const {t} = useTranslation();
  const {plays, ...playsQuery} = usePlays(game.id);
  const textContext = usePlayTextContext(game);
  const newestPlays = useMemo(() => [...plays].reverse(), [plays]);
  return (
    <PanelList
      {...slots}
      query={playsQuery}
      emptyIcon={Timer}
      emptyText={t('media.player.noLivePlays')}
      data={newestPlays}
      keyExtractor={({id}) => id}
      renderItem={({item: play, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === plays.length - 1}>
          <PlayRow play={play} textContext={textContext} />
        </GroupedRow>
      )}
    />
  );
}
