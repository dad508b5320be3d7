import {useEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isAvailabilityLocked} from '../../../domain/availability/availability';
import {joinDetails} from '../../i18n/textFormat';
import {sizes} from '../../styles/tokens';
import {useLayout} from '../useLayout';
import {computeGridLayout} from './computeGridLayout';
import {useEventTimeFormatter} from './useEventTimeFormatter';
import {useUpcomingEvents} from './useUpcomingEvents';

const MAX_EVENT_COLUMN_WIDTH = 200;

/** Pages through the upcoming events that take answers, as many at a time as fit the window. */
export function useGridColumns() {
  const {width, gutter, isCompact} = useLayout();
  const {fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const {getDisplayDate, formatCalendarDate} = useEventTimeFormatter();
  const query = useUpcomingEvents();
  const [requestedIndex, setRequestedIndex] = useState(0);

  const {nameColumnWidth, columnCount} = computeGridLayout({
    width: width - insets.left - insets.right - 2 * gutter,
    fontScale,
    isCompact,
  });
  const openEvents = query.events.filter(event => !isAvailabilityLocked(event));
  const firstIndex = Math.max(
    0,
    Math.min(requestedIndex, openEvents.length - columnCount),
  );
  const endIndex = firstIndex + columnCount;

  const {loadMore} = query;
  const needsNextPage =
    query.hasMore && openEvents.length < endIndex + columnCount;
  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [needsNextPage, loadMore, query.events]);

  const events = openEvents.slice(firstIndex, endIndex);
  const monthNames = new Set(
    events.map(event => formatCalendarDate(getDisplayDate(event), 'month')),
  );
  return {
    query,
    events,
    monthsText: joinDetails(...monthNames),
    nameColumnWidth,
    maxGridWidth: Math.max(
      sizes.formWidth,
      nameColumnWidth + events.length * MAX_EVENT_COLUMN_WIDTH,
    ),
    hasEarlier: firstIndex > 0,
    hasLater: endIndex < openEvents.length,
    showEarlier: () => setRequestedIndex(firstIndex - columnCount),
    showLater: () => setRequestedIndex(endIndex),
  };
}
