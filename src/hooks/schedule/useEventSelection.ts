import {
  CommonActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {TabRoutes} from '../../navigation/routeTypes';
import {useSplitSelection} from '../useSplitSelection';
import {useEvent} from './useEvent';

/** The event in Schedule's detail pane: the one last chosen or saved, or else the first of `listedEvents`. */
export function useEventSelection(listedEvents: readonly TeamEvent[]) {
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<TabRoutes, 'Schedule'>>();
  // The saved event can be in the other list, or beyond the loaded pages.
  const savedEvent = useEvent(params?.savedEventId ?? null).data;
  const events = savedEvent ? [...listedEvents, savedEvent] : listedEvents;

  const openDetailScreen = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', {eventId}),
    [navigation],
  );
  const {selectedId, selectItem, setChosenId, paneProps} = useSplitSelection(
    events.map(({id}) => id),
    openDetailScreen,
  );
  useEffect(() => {
    if (params?.savedEventId) {
      setChosenId(params.savedEventId);
    }
  }, [params, setChosenId]);

  return {
    selectedEvent: events.find(({id}) => id === selectedId),
    selectEvent: selectItem,
    paneProps,
    clearSavedEvent: () =>
      navigation.dispatch(CommonActions.setParams({savedEventId: undefined})),
  };
}
