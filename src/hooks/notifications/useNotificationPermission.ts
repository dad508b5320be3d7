import {useStore} from 'zustand';
import type {NotificationPermission} from '../../services/notifications/PushService';
import {useSession} from '../contexts';

export function useNotificationPermission(): NotificationPermission | null {
  return useStore(useSession().pushService, state => state.permission);
}
