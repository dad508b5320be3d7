import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {Destination} from '../../../domain/destinations/models';
import {getStreamKeySecretName} from '../../services/streaming/savedStreamKey';
import {useServices, useSession} from '../contexts';

/** The stream key that this device saved for a Facebook Page. It must never be displayed. */
export function useSavedStreamKey(
  destination: Destination | null,
): string | null {
  const {secretStorage, crashReporter} = useServices();
  const {userId} = useSession();
  // The key can be replaced on a screen that is opened over this one.
  const isFocused = useIsFocused();
  const [streamKeyByName, setStreamKeyByName] = useState<
    Record<string, string | null>
  >({});
  const secretName =
    destination?.platform === 'facebook_page'
      ? getStreamKeySecretName(destination)
      : null;

  useEffect(() => {
    if (secretName && isFocused) {
      secretStorage
        .getSecret(userId, secretName)
        .then(streamKey =>
          setStreamKeyByName(streamKeys => ({
            ...streamKeys,
            [secretName]: streamKey,
          })),
        )
        .catch(crashReporter.recordError);
    }
  }, [secretStorage, crashReporter, userId, secretName, isFocused]);

  return secretName ? (streamKeyByName[secretName] ?? null) : null;
}
