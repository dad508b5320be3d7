import {useNavigation} from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {usePermission} from '../../../hooks/usePermission';
import {ActionSheet} from '../../ui/ActionSheet';
import {Button, IconButton} from '../../ui/Button';

/** In dp at the default font scale. In a narrower window, the button's label would truncate the team's name. */
const MIN_WIDTH_FOR_LABEL = 375;

export function ScheduleActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isStaff = usePermission('manageTeam');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openCalendarSettings = () =>
    navigation.navigate('SettingsSection', {section: 'calendar'});

  if (!isStaff) {
    return (
      <IconButton
        label={t('calendar.subscribe')}
        icon={CalendarSync}
        onPress={openCalendarSettings}
      />
    );
  }
  return (
    <>
      <IconButton
        label={t('common.moreOptions')}
        icon={Ellipsis}
        onPress={() => setIsMenuVisible(true)}
      />
      <Button
        label={t('schedule.event')}
        accessibilityLabel={t('schedule.newEvent')}
        icon={Plus}
        isLabelHidden={width < MIN_WIDTH_FOR_LABEL * fontScale}
        onPress={() => navigation.navigate('EventForm')}
      />
      <ActionSheet
        title={t('common.tabs.Schedule')}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            title: t('schedule.importSchedule'),
            subtitle: t('schedule.menu.importHint'),
            icon: FileUp,
            onPress: () =>
              navigation.navigate('Import', {importType: 'schedule'}),
          },
          {
            title: t('availability.grid.title'),
            subtitle: t('schedule.menu.gridHint'),
            icon: Table2,
            onPress: () => navigation.navigate('AvailabilityGrid'),
          },
          {
            title: t('calendar.subscribe'),
            subtitle: t('schedule.menu.calendarHint'),
            icon: CalendarSync,
            onPress: openCalendarSettings,
          },
        ]}
      />
    </>
  );
}
