import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useScoreboard} from '../../../hooks/scoring/useScoreboard';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {FinalButton} from '../scoring/FinalButton';
import {ScoreboardBanners} from '../scoring/ScoreboardBanners';

/** Offers Final to a scorekeeper, because stopping a broadcast leaves its game live. */
export function FinalPrompt({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const scoreboard = useScoreboard(event);
  if (scoreboard.gameState.isFinal) {
    return null;
  }
  return (
    <>
      <ScoreboardBanners scoreboard={scoreboard} />
      <Card>
        <ListRow
          title={t('broadcasts.outcome.notFinal')}
          trailing={<FinalButton scoreboard={scoreboard} />}
        />
      </Card>
    </>
  );
}
