import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {WriteKind} from '../services/queuedWrites';
import type {QueueItem} from '../stores/writeQueue';
import {useSession, useTeam} from './contexts';

function selectItems<Kind extends WriteKind>(
  items: QueueItem[],
  kind: Kind,
  teamId: string,
) {
  return items.filter(
    item => item.kind === kind && item.teamId === teamId,
  ) as QueueItem<Kind>[];
}

/** The open team's queue items of one kind, oldest first, in every status. */
export function useQueueItems<Kind extends WriteKind>(
  kind: Kind,
): QueueItem<Kind>[] {
  const {team} = useTeam();
  return useStore(
    useSession().writeQueue,
    useShallow(({items}) => selectItems(items, kind, team.id)),
  );
}

/** The payloads of the items that were not rejected. A delivery causes no render. */
export function useQueuedPayloads<Kind extends WriteKind>(
  kind: Kind,
): QueueItem<Kind>['payload'][] {
  const {team} = useTeam();
  return useStore(
    useSession().writeQueue,
    useShallow(({items}) =>
      selectItems(items, kind, team.id)
        .filter(item => item.status !== 'rejected')
        .map(item => item.payload),
    ),
  );
}
