import {VideoUnavailable} from '../../../components/tabs/watch/player/VideoUnavailable';
import {ReplayEditor} from '../../../components/tabs/watch/review/ReplayEditor';
import {useMediaItem} from '../../../hooks/watch/useMediaItem';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function ReplayEditorScreen({route}: ScreenProps<'ReplayEditor'>) {
  const {data: replay, ...query} = useMediaItem(route.params.replayId);
  return replay?.kind === 'replay' ? (
    <ReplayEditor replay={replay} />
  ) : (
    <VideoUnavailable query={query} reason="deleted" />
  );
}
