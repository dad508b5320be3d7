import {useState} from 'react';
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
import {useEventSelection} from '../../../hooks/schedule/useEventSelection';
import {usePastEvents} from '../../../hooks/schedule/usePastEvents';
import {useUpcomingEvents} from '../../../hooks/schedule/useUpcomingEvents';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLayout} from '../../../hooks/useLayout';
import type {EventListName} from '../../../services/queries/scheduleQueries';
import {spacing} from '../../../styles/tokens';

const LIST_NAMES: EventListName[] = ['upcoming', 'past'];

export function ScheduleScreen() {
  const {t} = useTranslation();
  const {isSplit} = useLayout();
  const isOnline = useIsOnline();
  const [listName, setListName] = useState<EventListName>('upcoming');
  const [sheetTarget, setSheetTarget] =
    useState<AvailabilitySheetTarget | null>(null);
  const upcomingQuery = useUpcomingEvents();
  const pastQuery = usePastEvents(listName === 'past');

  const query = listName === 'past' ? pastQuery : upcomingQuery;
  const {events} = query;
  const {selectedEvent, selectEvent, clearSavedEvent, paneProps} =
    useEventSelection(events);

  function showList(name: EventListName) {
    clearSavedEvent();
    setListName(name);
  }

  const showPast = () => showList('past');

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
            onOpenEvent={selectEvent}
            onOpenSheet={setSheetTarget}
          />
        ) : (
          <EmptyEventList listName={listName} onShowPast={showPast} />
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
            isListCovered={paneProps.isListCovered}
            onShowList={paneProps.onShowList}
            event={selectedEvent}
            onEditNote={setSheetTarget}
          />
        ) : (
          <ScrollContent hasGutter={false}>
            <EmptySchedule listName={listName} onShowPast={showPast} />
          </ScrollContent>
        )}
      </QueryBoundary>
    );
  }

  return (
    <TabScreen
      actions={<ScheduleActions />}
      offlineMessage={t('schedule.offline')}>
      <SplitView
        {...paneProps}
        isListCovered={paneProps.isListCovered && !query.error}
        // The pane's own bar has the back button.
        onShowList={undefined}
        list={
          <>
            <SegmentedControl
              label={t('schedule.lists.label')}
              segments={LIST_NAMES.map(value => ({
                value,
                label: t(`schedule.lists.${value}`),
              }))}
              value={listName}
              onChange={showList}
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
