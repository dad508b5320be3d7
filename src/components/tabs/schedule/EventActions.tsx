import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {
  useEventOperation,
  type EventOperation,
} from '../../../hooks/schedule/useEventOperation';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {ActionSheet} from '../../ui/ActionSheet';
import {Button, IconButton} from '../../ui/Button';
import {SeriesScopeSheet} from './SeriesScopeSheet';

const OPERATION_ICONS = {
  cancelEvent: CalendarX,
  restoreEvent: RotateCcw,
  deleteEvent: Trash,
};

interface EventActionsProps {
  event: TeamEvent;
  variant: 'secondary' | 'link';
  onDeleted?(): void;
}

/** Edit, duplicate, cancel, restore and delete, for a coach or manager. */
export function EventActions({event, variant, onDeleted}: EventActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isCompact} = useLayout();
  const {formatStart} = useEventTimeFormatter();
  const isStaff = usePermission('manageTeam');
  const {requestOperation, isRunning, scopeSheetProps} = useEventOperation(
    event,
    onDeleted,
  );
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  if (!isStaff) {
    return null;
  }

  const operations: EventOperation[] = [
    event.status === 'cancelled' ? 'restoreEvent' : 'cancelEvent',
    'deleteEvent',
  ];
  return (
    <>
      <Button
        label={t('common.edit')}
        accessibilityLabel={t('schedule.actions.edit')}
        icon={Pencil}
        variant={variant}
        isLabelHidden={isCompact}
        onPress={() => navigation.navigate('EventForm', {eventId: event.id})}
      />
      <IconButton
        label={t('schedule.actions.menu')}
        icon={Ellipsis}
        variant={variant}
        isLoading={isRunning}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        title={event.title}
        subtitle={formatStart(event)}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            title: t('schedule.actions.duplicate'),
            icon: Copy,
            onPress: () =>
              navigation.navigate('EventForm', {
                eventId: event.id,
                isDuplicate: true,
              }),
          },
          ...operations.map(operation => ({
            title: t(`schedule.actions.${operation}.label`),
            icon: OPERATION_ICONS[operation],
            isDestructive: operation === 'deleteEvent',
            onPress: () => requestOperation(operation),
          })),
        ]}
      />
      <SeriesScopeSheet {...scopeSheetProps} />
    </>
  );
}
