import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useSession} from '../../../hooks/contexts';
import {Banner} from '../../ui/Banner';

/** Reports refused score changes to a scorekeeper who has left the scoreboard. */
export function DiscardedScoresBanner() {
  const {t} = useTranslation();
  const {scoreChangeQueue} = useSession();
  const count = useStore(scoreChangeQueue, state => state.discardedChangeCount);
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      message={t('scoring.scoreboard.discarded', {count})}
      tone="error"
      action={{
        label: t('scoring.scoreboard.dismiss'),
        onPress: scoreChangeQueue.dismissErrors,
      }}
      isFullWidth
    />
  );
}
