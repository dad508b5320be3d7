import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {CapturePermission} from '../../services/deviceServices';
import {useServices} from '../contexts';
import {useShowError} from '../useErrorText';

/** Requests camera and microphone access. `deniedPermissions` is `null` until the user has answered. */
export function useCapturePermissions() {
  const {devicePermissions} = useServices();
  const showError = useShowError();
  const [deniedPermissions, setDeniedPermissions] = useState<
    CapturePermission[] | null
  >(null);
  const isDenied = Boolean(deniedPermissions?.length);

  const checkPermissions = useCallback(
    () =>
      devicePermissions
        .checkCapturePermissions()
        .then(setDeniedPermissions, showError),
    [devicePermissions, showError],
  );

  useEffect(() => {
    devicePermissions
      .requestCapturePermissions()
      .then(setDeniedPermissions, showError);
  }, [devicePermissions, showError]);

  useEffect(() => {
    const subscription = isDenied
      ? AppState.addEventListener('change', checkPermissions)
      : null;
    return () => subscription?.remove();
  }, [isDenied, checkPermissions]);

  return {
    deniedPermissions,
    openSettings: () =>
      devicePermissions.openSettings().then(checkPermissions, showError),
  };
}
