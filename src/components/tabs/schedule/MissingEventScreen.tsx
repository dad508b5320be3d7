import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useTranslation} from 'react-i18next';
import {useReturnToSchedule} from '../../../hooks/schedule/useReturnToSchedule';
import type {QueryStatus} from '../../../hooks/useQuery';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {FormScreen} from '../../ui/FormScreen';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {EventDetailSkeleton} from './EventDetailSkeleton';

/** Replaces a screen whose event is loading, failed to load or has been deleted. */
export function MissingEventScreen({query}: {query: QueryStatus}) {
  const {t} = useTranslation();
  const returnToSchedule = useReturnToSchedule();
  return (
    <FormScreen title={t('schedule.event')}>
      <QueryBoundary query={query} skeleton={<EventDetailSkeleton />}>
        <EmptyState
          icon={CalendarOff}
          title={t('schedule.detail.deletedTitle')}
          message={t('schedule.detail.deletedMessage')}>
          <Button
            label={t('schedule.detail.backToSchedule')}
            onPress={returnToSchedule}
          />
        </EmptyState>
      </QueryBoundary>
    </FormScreen>
  );
}
