import {VideoUnavailable} from '../../../components/tabs/watch/player/VideoUnavailable';
import {HighlightEditor} from '../../../components/tabs/watch/review/HighlightEditor';
import {useMediaItem} from '../../../hooks/watch/useMediaItem';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function HighlightEditorScreen({route}: ScreenProps<'HighlightEditor'>) {
  const {replayId, highlightId, positionSec = 0} = route.params;
  const {data: replay, ...replayQuery} = useMediaItem(replayId);
  const {data: item, ...highlightQuery} = useMediaItem(highlightId);
  const highlight = item?.kind === 'highlight' ? item : null;
  if (replay?.kind !== 'replay') {
    return <VideoUnavailable query={replayQuery} reason="deleted" />;
  }
  if (highlightId && !highlight) {
    return <VideoUnavailable query={highlightQuery} reason="deleted" />;
  }
  return (
    <HighlightEditor
      replay={replay}
      highlight={highlight}
      initialPositionSec={positionSec}
    />
  );
}
