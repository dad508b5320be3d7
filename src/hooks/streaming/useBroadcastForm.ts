import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import * as z from 'zod';
import {broadcastDetailsShape} from '../../../domain/broadcasts/contract';
import {suggestBroadcastTitle} from '../../../domain/broadcasts/title';
import {DomainError} from '../../../domain/common/errors';
import type {ErrorCode} from '../../../domain/contract';
import {isApprovedForTeam} from '../../../domain/destinations/destinations';
import {streamKeySchema} from '../../../domain/destinations/facebookPage';
import type {TeamEvent} from '../../../domain/schedule/models';
import {
  writeBroadcastPreferences,
  type BroadcastPreferences,
} from '../../services/streaming/broadcastPreferences';
import {getTeamStorage} from '../../services/UserContext';
import type {BroadcastStore} from '../../stores/streaming/broadcastStore';
import {useSession, useTeam} from '../contexts';
import {useIsOnline} from '../useIsOnline';
import {useValidatedForm} from '../useValidatedForm';
import {useDestinations} from './useDestinations';
import {useSavedStreamKey} from './useSavedStreamKey';

const formSchema = z.object({
  ...broadcastDetailsShape,
  streamKey: streamKeySchema,
});

/** The user's own and the team's approved destinations, of which exactly one connected one is chosen. */
function useDestinationChoice(initialDestinationId: string | null) {
  const {
    ownDestinations,
    otherDestinations,
    query: destinationsQuery,
  } = useDestinations();
  const [chosenId, chooseDestination] = useState(initialDestinationId);
  const destinations = [
    ...ownDestinations,
    ...otherDestinations.filter(isApprovedForTeam),
  ];
  const connectedDestinations = destinations.filter(
    ({status}) => status === 'connected',
  );
  const destination =
    connectedDestinations.find(({id}) => id === chosenId) ??
    // YouTube comes first, because it needs no key and no second device.
    connectedDestinations.find(({platform}) => platform === 'youtube') ??
    connectedDestinations[0] ??
    null;
  return {destinations, destinationsQuery, destination, chooseDestination};
}

export type BroadcastForm = ReturnType<typeof useBroadcastForm>;

/** The Go live form. Submitting it starts the broadcast, and stores `preferences` with the new choices. */
export function useBroadcastForm(
  store: BroadcastStore,
  event: TeamEvent,
  preferences: BroadcastPreferences,
) {
  const {team} = useTeam();
  const {storage, crashReporter} = useSession();
  const isOnline = useIsOnline();
  const destinationChoice = useDestinationChoice(preferences.destinationId);
  const {destination, chooseDestination} = destinationChoice;
  const savedStreamKey = useSavedStreamKey(destination);
  const [isSavedKeyChosen, setIsSavedKeyChosen] = useState(true);
  const [startErrorCode, setStartErrorCode] = useState<ErrorCode | null>(null);
  const isSavedKeyUsed = savedStreamKey !== null && isSavedKeyChosen;

  const {form, ...formControls} = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      title: suggestBroadcastTitle(team, event),
      privacyStatus: 'unlisted',
      isMadeForKids: preferences.isMadeForKids,
      streamKey: '',
    },
    async onSubmit({streamKey, ...details}) {
      if (!destination) {
        return;
      }
      chooseDestination(destination.id);
      writeBroadcastPreferences(getTeamStorage(storage, team.id), {
        ...preferences,
        destinationId: destination.id,
        isMadeForKids: details.isMadeForKids,
      }).catch(crashReporter.recordError);
      try {
        await store.startBroadcast(
          destination,
          details,
          isSavedKeyUsed ? savedStreamKey : streamKey,
        );
      } catch (error) {
        setStartErrorCode(
          error instanceof DomainError ? error.details.code : null,
        );
        throw error;
      }
    },
  });
  const pastedStreamKey = useWatch({control: form.control, name: 'streamKey'});

  // A pasted key belongs to one destination.
  useEffect(() => {
    form.setValue('streamKey', '');
    form.clearErrors('streamKey');
  }, [form, destination?.id]);

  const isStreamKeyMissing =
    destination?.platform === 'facebook_page' &&
    !isSavedKeyUsed &&
    !pastedStreamKey?.trim();
  return {
    ...destinationChoice,
    ...formControls,
    chooseDestination(destinationId: string) {
      form.clearErrors('root');
      chooseDestination(destinationId);
    },
    startErrorCode,
    hasSavedKey: savedStreamKey !== null,
    isSavedKeyUsed,
    setIsSavedKeyChosen,
    isStreamKeyMissing,
    canStart: isOnline && destination !== null && !isStreamKeyMissing,
  };
}
