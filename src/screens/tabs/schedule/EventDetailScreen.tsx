import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AvailabilitySheet,
  type AvailabilitySheetTarget,
} from '../../../components/tabs/availability/AvailabilitySheet';
import {EventActions} from '../../../components/tabs/schedule/EventActions';
import {EventDetail} from '../../../components/tabs/schedule/EventDetail';
import {MissingEventScreen} from '../../../components/tabs/schedule/MissingEventScreen';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {RejectedWritesBanner} from '../../../components/ui/RejectedWritesBanner';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {useReturnToSchedule} from '../../../hooks/schedule/useReturnToSchedule';
import {useLayout} from '../../../hooks/useLayout';
import {formatEventHeading} from '../../../i18n/scheduleText';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {breakpoints} from '../../../styles/tokens';

export function EventDetailScreen({route}: ScreenProps<'EventDetail'>) {
  const {t} = useTranslation();
  const {gutter} = useLayout();
  const returnToSchedule = useReturnToSchedule();
  const query = useEvent(route.params.eventId);
  const [sheetTarget, setSheetTarget] =
    useState<AvailabilitySheetTarget | null>(null);
  const event = query.data;
  if (!event) {
    return <MissingEventScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        {...formatEventHeading(t, event)}
        actions={
          <EventActions
            event={event}
            variant="secondary"
            onDeleted={returnToSchedule}
          />
        }
      />
      <OfflineBanner message={t('schedule.offline')} />
      <RejectedWritesBanner />
      <View style={[styles.content, {paddingHorizontal: gutter}]}>
        <EventDetail event={event} onEditNote={setSheetTarget} />
      </View>
      <AvailabilitySheet target={sheetTarget} onChangeTarget={setSheetTarget} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: breakpoints.splitWidth,
    alignSelf: 'center',
  },
});
