// TODO: add register and onMessage with the notifications feature.
export interface PushService {
  /** Cancels the reminders and removes the displayed notifications of one team. */
  clearTeam(teamId: string): Promise<void>;
  /** Cancels all reminders and removes all displayed notifications. */
  clearAll(): Promise<void>;
}
