import {useStore} from 'zustand';
import type {NotificationTarget} from '../../../domain/notifications/targets';
import {useSession} from '../contexts';
import {useOwnMemberships} from '../teams/useOwnMemberships';

/** The target of a pressed notification that is not open yet, if the user is a member of its team. */
export function usePressedTarget(): NotificationTarget | null {
  const target = useStore(
    useSession().pushService,
    state => state.pressedTarget,
  );
  const isMember = useOwnMemberships().documents.some(
    ({teamId}) => teamId === target?.teamId,
  );
  return isMember ? target : null;
}
