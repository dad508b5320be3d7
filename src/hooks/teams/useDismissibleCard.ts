import {useEffect, useMemo, useState} from 'react';
import {getTeamStorage} from '../../services/UserContext';
import {useSession, useTeam} from '../contexts';

/** Remembers on this device that the user closed a card in the open team. */
export function useDismissibleCard(cardName: string) {
  const {storage: userStorage, crashReporter} = useSession();
  const teamId = useTeam().team.id;
  const storage = useMemo(
    () => getTeamStorage(userStorage, teamId).getNamespace('dismissedCards'),
    [userStorage, teamId],
  );
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    storage
      .readRecord<boolean>(cardName)
      .then(
        isDismissed => setIsVisible(!isDismissed),
        crashReporter.recordError,
      );
  }, [storage, cardName, crashReporter]);

  function dismissCard() {
    setIsVisible(false);
    storage.writeRecord(cardName, true).catch(crashReporter.recordError);
  }

  return {isVisible, dismissCard};
}
