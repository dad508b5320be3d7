import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {WriteKind} from '../services/queuedWrites';
import type {QueueItem} from '../stores/writeQueue';
import {useSession, useTeam} from './contexts';

/** The open team's queue items of one kind, oldest first, in every status. */
export function useQueueItems<Kind extends WriteKind>(
  kind: Kind,
): QueueItem<Kind>[] {
  const {team} = useTeam();
  return useStore(
    useSession().writeQueue,
    useShallow(({items}) =>
      items.filter(item => item.kind === kind && item.teamId === team.id),
    ),
  ) as QueueItem<Kind>[];
}
