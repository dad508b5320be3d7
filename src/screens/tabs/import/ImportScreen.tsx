import {useMemo, useState} from 'react';
import {toWallClock} from '../../../../domain/schedule/zonedTime';
import {ImportReview} from '../../../components/tabs/import/ImportReview';
import {
  ImportSourcePicker,
  type LoadedSource,
} from '../../../components/tabs/import/ImportSourcePicker';
import {useTeam} from '../../../hooks/contexts';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function ImportScreen({route}: ScreenProps<'Import'>) {
  const {importType} = route.params;
  const {name: teamName, timeZone} = useTeam().team;
  const [loadedSource, setLoadedSource] = useState<LoadedSource | null>(null);
  const context = useMemo(
    () => ({
      importType,
      teamName,
      timeZone,
      today: toWallClock(Date.now(), timeZone).date,
    }),
    [importType, teamName, timeZone],
  );
  return loadedSource ? (
    <ImportReview
      {...loadedSource}
      context={context}
      onStartOver={() => setLoadedSource(null)}
    />
  ) : (
    <ImportSourcePicker context={context} onLoad={setLoadedSource} />
  );
}
