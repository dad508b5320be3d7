import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createEventTimeFormatter} from '../../i18n/eventTimeFormatter';
import {useTeam} from '../contexts';
import {useDateFormatter} from '../useDateFormatter';

export function useEventTimeFormatter() {
  const {t} = useTranslation();
  const dateFormatter = useDateFormatter();
  const {timeZone} = useTeam().team;
  return useMemo(
    () => createEventTimeFormatter(t, dateFormatter, timeZone),
    [t, dateFormatter, timeZone],
  );
}
