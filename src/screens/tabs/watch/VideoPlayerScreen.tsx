import {LivePlayer} from '../../../components/tabs/watch/player/LivePlayer';
import {PlaylistPlayer} from '../../../components/tabs/watch/player/PlaylistPlayer';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function VideoPlayerScreen({
  route: {params},
  navigation,
}: ScreenProps<'VideoPlayer'>) {
  if ('broadcastId' in params) {
    return (
      <LivePlayer key={params.broadcastId} broadcastId={params.broadcastId} />
    );
  }
  return (
    <PlaylistPlayer
      {...params}
      onIndexChange={index => navigation.setParams({index})}
    />
  );
}
