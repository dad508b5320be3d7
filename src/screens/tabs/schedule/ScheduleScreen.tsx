import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AvailabilitySheet,
  type AvailabilitySheetTarget,
} from '../../../components/tabs/availability/AvailabilitySheet';
import {
  EmptyEventList,
  EventListOutline,
} from '../../../components/tabs/schedule/EmptyEventList';
import {EmptySchedule} from '../../../components/tabs/schedule/EmptySchedule';
import {EventDetailPane} from '../../../components/tabs/schedule/EventDetailPane';
import {EventDetailSkeleton} from '../../../components/tabs/schedule/EventDetailSkeleton';
import {EventList} from '../../../components/tabs/schedule/EventList';
import {ScheduleActions} from '../../../components/tabs/schedule/ScheduleActions';
import {TabScreen} from '../../../components/tabs/TabScreen';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {ScrollContent} from '../../../components/ui/ScrollContent';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {SplitView} from '../../../components/ui/SplitView';
import {usePastEvents} from '../../../hooks/schedule/usePastEvents';
import {useUpcomingEvents} from '../../../hooks/schedule/useUpcomingEvents';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLayout} from '../../../hooks/useLayout';
import type {EventListName} from '../../../services/queries/scheduleQueries';
import {spacing} from '../../../styles/tokens';

const LIST_NAMES: EventListName[] = ['upcoming', 'past'];

export function ScheduleScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isSplit} = useLayout();
  const isOnline = useIsOnline();
  const [listName, setListName] = useState<EventListName>('upcoming');
  const [chosenEventId, setChosenEventId] = useState<string | null>(null);
  const [sheetTarget, setSheetTarget] =
    useState<AvailabilitySheetTarget | null>(null);
  const upcomingQuery = useUpcomingEvents();
  const pastQuery = usePastEvents(listName === 'past');

  const query = listName === 'past' ? pastQuery : upcomingQuery;
  const {events} = query;
  const selectedEvent =
    events.find(({id}) => id === chosenEventId) ?? events[0];

  const openEvent = useCallback(
    (eventId: string) => {
      setChosenEventId(eventId);
      if (!isSplit) {
        navigation.navigate('EventDetail', {eventId});
      }
    },
    [isSplit, navigation],
  );

  function renderList() {
    // Where there is a detail pane, that pane says why the events cannot be loaded.
    if (isSplit && (query.error || (query.isLoading && !isOnline))) {
      return (
        <ScrollContent hasGutter={false}>
          <EventListOutline listName={listName} />
        </ScrollContent>
      );
    }
    return (
      <QueryBoundary query={query}>
        {events.length > 0 ? (
          <EventList
            key={listName}
            listName={listName}
            events={events}
            hasMore={query.hasMore}
            selectedEventId={selectedEvent?.id}
            onLoadMore={query.loadMore}
            onOpenEvent={openEvent}
            onOpenSheet={setSheetTarget}
          />
        ) : (
          <EmptyEventList listName={listName} />
        )}
      </QueryBoundary>
    );
  }

  function renderDetailPane() {
    return (
      <QueryBoundary query={query} skeleton={<EventDetailSkeleton />}>
        {selectedEvent ? (
          <EventDetailPane
            key={selectedEvent.id}
            event={selectedEvent}
            onEditNote={setSheetTarget}
          />
        ) : (
          <EmptySchedule listName={listName} />
        )}
      </QueryBoundary>
    );
  }

  return (
    <TabScreen
      actions={<ScheduleActions />}
      offlineMessage={t('schedule.offline')}>
      <SplitView
        list={
          <>
            <SegmentedControl
              label={t('schedule.lists.label')}
              segments={LIST_NAMES.map(value => ({
                value,
                label: t(`schedule.lists.${value}`),
              }))}
              value={listName}
              onChange={setListName}
              style={styles.listSelector}
            />
            {renderList()}
          </>
        }
        detail={renderDetailPane()}
      />
      <AvailabilitySheet target={sheetTarget} onChangeTarget={setSheetTarget} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listSelector: {marginBottom: spacing.sm},
});
