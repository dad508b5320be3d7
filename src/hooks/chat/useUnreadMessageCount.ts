import {useUnreadMessages} from './useUnreadMessages';

export function useUnreadMessageCount(): number {
  return useUnreadMessages().length;
}
