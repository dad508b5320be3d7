import type {NotificationKind} from '../../../domain/notifications/models';
import {useTeamPreferences} from '../useTeamPreferences';

export function useMutedKinds() {
  const {preferences, isLoading, setPreference} = useTeamPreferences();
  const {mutedKinds} = preferences;

  function setKindMuted(kind: NotificationKind, isMuted: boolean) {
    const otherKinds = mutedKinds.filter(mutedKind => mutedKind !== kind);
    setPreference('mutedKinds', isMuted ? [...otherKinds, kind] : otherKinds);
  }

  return {mutedKinds, isLoading, setKindMuted};
}
