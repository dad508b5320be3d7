import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {listPlayerAnswers} from '../../../../domain/availability/availability';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {
  useEventListItems,
  type EventListItem,
} from '../../../hooks/schedule/useEventListItems';
import {useFeaturedEvents} from '../../../hooks/schedule/useFeaturedEvents';
import {useOwnAnswers} from '../../../hooks/schedule/useOwnAnswers';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLayout} from '../../../hooks/useLayout';
import type {EventListName} from '../../../services/queries/scheduleQueries';
import {spacing} from '../../../styles/tokens';
import {ListSkeleton} from '../../ui/Skeleton';
import type {AvailabilitySheetTarget} from '../availability/AvailabilitySheet';
import {SeasonRecordCard} from '../scoring/SeasonRecordCard';
import {SectionedEventRow} from './EventRow';
import {NextEventCard} from './NextEventCard';
import {ScheduleCards} from './ScheduleCards';

interface EventListProps {
  listName: EventListName;
  events: TeamEvent[];
  hasMore: boolean;
  selectedEventId: string | undefined;
  onLoadMore(): void;
  onOpenEvent(eventId: string): void;
  onOpenSheet(target: AvailabilitySheetTarget): void;
}

export function EventList({
  listName,
  events,
  hasMore,
  selectedEventId,
  onLoadMore,
  onOpenEvent,
  onOpenSheet,
}: EventListProps) {
  const {isSplit} = useLayout();
  const isOnline = useIsOnline();
  const {ownPlayers, answerById} = useOwnAnswers(events, listName);
  // Beside the list, the detail pane does the job of the cards.
  const {liveGames, nextEvent} = useFeaturedEvents(
    listName === 'upcoming' && !isSplit ? events : [],
  );
  const rowEvents = useMemo(
    () => events.filter(event => event !== nextEvent),
    [events, nextEvent],
  );
  const items = useEventListItems(rowEvents, listName);

  function renderItem({item}: {item: EventListItem}) {
    const {event} = item;
    // A past event does not ask for an answer.
    const ownAnswers = listPlayerAnswers(
      event.id,
      ownPlayers,
      answerById,
    ).filter(({answer}) => answer || listName === 'upcoming');
    return (
      <SectionedEventRow
        {...item}
        ownAnswers={ownAnswers}
        isSelected={isSplit && event.id === selectedEventId}
        onOpen={onOpenEvent}
        onPressAnswers={onOpenSheet}
      />
    );
  }

  const upcomingHeader = (
    <View style={styles.header}>
      <ScheduleCards liveGames={liveGames} onOpenEvent={onOpenEvent} />
      {nextEvent && (
        <NextEventCard
          event={nextEvent}
          ownAnswers={listPlayerAnswers(nextEvent.id, ownPlayers, answerById)}
          onOpen={onOpenEvent}
          onEditNote={onOpenSheet}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.event.id}
      maintainVisibleContentPosition={{disabled: true}}
      showsVerticalScrollIndicator={false}
      onEndReached={onLoadMore}
      ListHeaderComponent={
        listName === 'upcoming' ? upcomingHeader : <SeasonRecordCard />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {hasMore && isOnline && <ListSkeleton rowCount={1} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  footer: {paddingVertical: spacing.md},
});
