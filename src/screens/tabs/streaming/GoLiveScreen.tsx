import CalendarX from 'lucide-react-native/icons/calendar-x';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isEventStreamable} from '../../../../domain/broadcasts/permissions';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {
  BroadcastConsole,
  type BroadcastConsoleProps,
} from '../../../components/tabs/streaming/BroadcastConsole';
import {
  AlreadyLiveState,
  CapturePermissionGate,
  GoLiveMessage,
  GoLiveSkeleton,
} from '../../../components/tabs/streaming/GoLiveStates';
import {Button} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {useServices} from '../../../hooks/contexts';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {useActiveBroadcasts} from '../../../hooks/streaming/useActiveBroadcasts';
import {useBroadcastStore} from '../../../hooks/streaming/useBroadcastStore';
import type {ScreenProps} from '../../../navigation/routeTypes';

function StreamableGame(props: BroadcastConsoleProps) {
  const {event, store} = props;
  const {t} = useTranslation();
  const {publishers} = useServices().streaming;
  const [isTakingOver, setIsTakingOver] = useState(false);
  // After Start has been pressed, the server's answer decides, and the form keeps what was typed.
  const hasRequestedStart = useStore(
    store,
    ({broadcast}) => broadcast !== null,
  );
  const activeBroadcast = useActiveBroadcasts().documents.find(
    ({eventId}) => eventId === event.id,
  );

  if (activeBroadcast && !hasRequestedStart && !isTakingOver) {
    return (
      <GoLiveMessage event={event}>
        <AlreadyLiveState
          broadcast={activeBroadcast}
          onTakeOver={() => setIsTakingOver(true)}
        />
      </GoLiveMessage>
    );
  }
  if (publishers.length === 0) {
    return (
      <GoLiveMessage event={event}>
        <EmptyState
          icon={VideoOff}
          title={t('broadcasts.unavailable.noPublisherTitle')}
          message={t('broadcasts.unavailable.noPublisherMessage')}
        />
      </GoLiveMessage>
    );
  }
  return (
    <CapturePermissionGate event={event}>
      <BroadcastConsole {...props} />
    </CapturePermissionGate>
  );
}

/** Cancelling or deleting the game unmounts this component, which stops the broadcast. */
function BroadcastStoreLoader({event}: {event: TeamEvent}) {
  const resources = useBroadcastStore(event.id);
  return resources ? (
    <StreamableGame
      event={event}
      store={resources.store}
      preferences={resources.preferences}
    />
  ) : (
    <GoLiveSkeleton event={event} />
  );
}

export function GoLiveScreen({route, navigation}: ScreenProps<'GoLive'>) {
  const {t} = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  const event = eventQuery.data;

  if (event && isEventStreamable(event)) {
    return <BroadcastStoreLoader event={event} />;
  }
  return (
    <GoLiveMessage event={event}>
      <QueryBoundary query={eventQuery}>
        <EmptyState
          icon={CalendarX}
          title={t(
            event
              ? 'broadcasts.unavailable.cancelledTitle'
              : 'broadcasts.unavailable.deletedTitle',
          )}
          message={t('broadcasts.unavailable.message')}>
          <Button
            label={t('broadcasts.backToSchedule')}
            onPress={() => navigation.popTo('TeamTabs', {screen: 'Schedule'})}
          />
        </EmptyState>
      </QueryBoundary>
    </GoLiveMessage>
  );
}
