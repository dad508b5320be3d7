import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {usePastEvents} from '../../../hooks/schedule/usePastEvents';
import {usePermission} from '../../../hooks/usePermission';
import type {EventListName} from '../../../services/queries/scheduleQueries';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {SeasonRecordCard} from '../scoring/SeasonRecordCard';

export interface EmptyScheduleProps {
  listName: EventListName;
  onShowPast(): void;
}

export function EmptySchedule({listName, onShowPast}: EmptyScheduleProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStaff = usePermission('manageTeam');
  const hasPastEvents = usePastEvents().events.length > 0;

  if (listName === 'past') {
    return (
      <EmptyState
        icon={History}
        title={t('schedule.empty.pastTitle')}
        message={t('schedule.empty.pastMessage')}
      />
    );
  }
  const familyMessage = t(
    hasPastEvents
      ? 'schedule.empty.noUpcomingMessage'
      : 'schedule.empty.familyMessage',
  );
  return (
    <>
      <SeasonRecordCard />
      <EmptyState
        icon={isStaff ? CalendarPlus : CalendarDays}
        title={t(
          hasPastEvents
            ? 'schedule.empty.noUpcomingTitle'
            : 'schedule.empty.title',
        )}
        message={isStaff ? t('schedule.empty.staffMessage') : familyMessage}>
        {isStaff && (
          <>
            <Button
              label={t('schedule.addEvent')}
              onPress={() => navigation.navigate('EventForm')}
            />
            <Button
              label={t('schedule.importSchedule')}
              icon={FileUp}
              variant="secondary"
              onPress={() =>
                navigation.navigate('Import', {importType: 'schedule'})
              }
            />
          </>
        )}
        {hasPastEvents && (
          <Button
            label={t('schedule.empty.showPast')}
            variant={isStaff ? 'link' : 'primary'}
            onPress={onShowPast}
          />
        )}
      </EmptyState>
    </>
  );
}
