import {useEffect, useMemo, useState} from 'react';
import {Linking} from 'react-native';
import {parseInviteLink} from '../../../domain/teams/inviteCode';
import {createRequiredContext, useServices} from '../contexts';

/** The code of an opened invite link. It is kept through sign-in, until the user joins or declines. */
interface PendingInvite {
  inviteCode: string | null;
  clearInvite(): void;
}

export const [PendingInviteContext, usePendingInvite] =
  createRequiredContext<PendingInvite>('PendingInviteContext');

export function useInviteLinkListener(): PendingInvite {
  const {crashReporter} = useServices();
  const [inviteCode, setInviteCode] = useState<string | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null | undefined) {
      const linkedCode = url && parseInviteLink(url);
      if (linkedCode) {
        setInviteCode(linkedCode);
      }
    }
    Linking.getInitialURL().then(handleUrl, crashReporter.recordError);
    const subscription = Linking.addEventListener('url', ({url}) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, [crashReporter]);

  return useMemo(
    () => ({inviteCode, clearInvite: () => setInviteCode(null)}),
    [inviteCode],
  );
}
