import isEqual from 'fast-deep-equal';
import {useCallback, useEffect, useMemo, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {RuntimeContext, ServicesContext} from '../../hooks/contexts';
import {DateFormatterContext} from '../../hooks/useDateFormatter';
import {useDisposable} from '../../hooks/useDisposable';
import {createDateFormatter} from '../../i18n/dateFormatter';
import type {AppServices} from '../../services/AppServices';
import {loadAppRuntime} from '../../stores/appRuntime';

interface RuntimeProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function RuntimeProvider({services, children}: RuntimeProviderProps) {
  const runtime = useDisposable(
    useCallback(() => loadAppRuntime(services), [services]),
  );
  const [regionSettings, setRegionSettings] = useState(
    services.getRegionSettings,
  );
  const dateFormatter = useMemo(
    () => createDateFormatter(regionSettings),
    [regionSettings],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      runtime?.connectionStore.setForeground(appState !== 'background');
      // The zone or the clock format can change while the app is in the background.
      const currentSettings = services.getRegionSettings();
      setRegionSettings(previousSettings =>
        isEqual(previousSettings, currentSettings)
          ? previousSettings
          : currentSettings,
      );
    });
    return () => subscription.remove();
  }, [runtime, services]);

  if (!runtime) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <DateFormatterContext value={dateFormatter}>
          {children}
        </DateFormatterContext>
      </RuntimeContext>
    </ServicesContext>
  );
}
