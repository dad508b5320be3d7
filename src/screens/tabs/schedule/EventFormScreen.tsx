import {EventForm} from '../../../components/tabs/schedule/form/EventForm';
import {MissingEventScreen} from '../../../components/tabs/schedule/MissingEventScreen';
import {useEvent} from '../../../hooks/schedule/useEvent';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function EventFormScreen({route}: ScreenProps<'EventForm'>) {
  const {eventId = null, isDuplicate = false} = route.params ?? {};
  const query = useEvent(eventId);
  if (eventId && !query.data) {
    return <MissingEventScreen query={query} />;
  }
  return <EventForm event={query.data} isDuplicate={isDuplicate} />;
}
