import {useEffect, useState} from 'react';
import {isAvailabilityLocked} from '../../../domain/availability/availability';
import {joinDetails} from '../../i18n/textFormat';
import {useLayout} from '../useLayout';
import {useEventTimeFormatter} from './useEventTimeFormatter';
import {useUpcomingEvents} from './useUpcomingEvents';

/** In dp. An event column grows beyond its width to fill the window. */
const COLUMN_WIDTHS = {
  compact: {nameColumnWidth: 132, eventColumnWidth: 74},
  regular: {nameColumnWidth: 200, eventColumnWidth: 96},
};

const MAX_EVENT_COLUMN_WIDTH = 200;

/** Pages through the upcoming events that take answers, as many at a time as fit the window. */
export function useGridColumns() {
  const {width, gutter, isCompact} = useLayout();
  const {getDisplayDate, formatCalendarDate} = useEventTimeFormatter();
  const query = useUpcomingEvents();
  const [requestedIndex, setRequestedIndex] = useState(0);

  const {nameColumnWidth, eventColumnWidth} =
    COLUMN_WIDTHS[isCompact ? 'compact' : 'regular'];
  const columnCount = Math.floor(
    (width - 2 * gutter - nameColumnWidth) / eventColumnWidth,
  );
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
    maxGridWidth: nameColumnWidth + events.length * MAX_EVENT_COLUMN_WIDTH,
    hasEarlier: firstIndex > 0,
    hasLater: endIndex < openEvents.length,
    showEarlier: () => setRequestedIndex(firstIndex - columnCount),
    showLater: () => setRequestedIndex(endIndex),
  };
}
