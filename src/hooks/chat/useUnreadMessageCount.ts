// TODO: implement with the chat feature.
export function useUnreadMessageCount(): number {
  return 0;
}
