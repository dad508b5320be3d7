import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sortOldestFirst} from '../../../../domain/media/mediaItems';
import type {Player} from '../../../../domain/roster/models';
import {useTeam} from '../../../hooks/contexts';
import {useQuery} from '../../../hooks/useQuery';
import {usePlayMediaItems} from '../../../hooks/watch/usePlayMediaItems';
import {createPlayerHighlightsQuery} from '../../../services/queries/mediaQueries';
import {Button} from '../../ui/Button';
import {HighlightCard} from './HighlightCard';
import {MediaSection} from './MediaSection';

const INITIAL_VISIBLE_COUNT = 3;
const VISIBLE_COUNT_STEP = 10;

/** A player's published highlights, newest first. It renders nothing for a player who has none. */
export function PlayerHighlights({player}: {player: Player}) {
  const {t} = useTranslation();
  const playMediaItems = usePlayMediaItems();
  const {documents: highlights} = useQuery(
    createPlayerHighlightsQuery(useTeam().team.id, player.id),
  );
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  if (highlights.length === 0) {
    return null;
  }
  return (
    <MediaSection
      title={t('media.sections.highlight')}
      titleVariant="heading"
      link={{
        label: t('media.playAll'),
        icon: Play,
        onPress: () =>
          playMediaItems(...sortOldestFirst(highlights).map(({id}) => id)),
      }}>
      {highlights.slice(0, visibleCount).map(highlight => (
        <HighlightCard
          key={highlight.id}
          highlight={highlight}
          onPress={playMediaItems}
        />
      ))}
      {highlights.length > visibleCount && (
        <Button
          label={t('media.showMore')}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + VISIBLE_COUNT_STEP)}
        />
      )}
    </MediaSection>
  );
}
