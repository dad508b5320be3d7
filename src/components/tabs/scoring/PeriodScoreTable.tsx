import {useTranslation} from 'react-i18next';
import {
  countSetsWon,
  getSideScores,
} from '../../../../domain/scoring/gameState';
import type {Matchup} from '../../../../domain/scoring/matchup';
import {SIDES, type GameState} from '../../../../domain/scoring/models';
import {getShortPeriodLabel} from '../../../../domain/scoring/periods';
import {hasRecordedPlays} from '../../../../domain/scoring/results';
import {isScoredBySets} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {Crest} from '../../ui/Crest';
import {StatisticsTable} from './StatisticsTable';

export function PeriodScoreTable({
  gameState,
  matchup,
}: {
  gameState: GameState;
  matchup: Matchup;
}) {
  const {t} = useTranslation();
  const {team} = useTeam();
  if (!hasRecordedPlays(gameState)) {
    return null;
  }
  const {periodScores} = gameState;
  const hasSets = isScoredBySets(team.sport);
  const totals = hasSets ? countSetsWon(gameState) : getSideScores(gameState);
  const hasTwoDigitScores = periodScores.some(
    ({home, away}) => Math.max(home, away) > 9,
  );
  return (
    <StatisticsTable
      title={t(
        hasSets ? 'scoring.report.setScores' : 'scoring.report.periodScores',
      )}
      columns={[
        ...periodScores.map((_, index) => ({
          label: getShortPeriodLabel(index + 1, team),
          minWidth: hasTwoDigitScores ? 34 : 24,
        })),
        {
          label: t(hasSets ? 'scoring.report.sets' : 'scoring.report.total'),
          minWidth: 50,
          isPrimary: true,
        },
      ]}
      rows={SIDES.map(side => ({
        id: side,
        label: matchup[side].shortName,
        leading: (
          <Crest
            name={matchup[side].name}
            color={matchup[side].color}
            size={28}
          />
        ),
        values: [...periodScores.map(scores => scores[side]), totals[side]],
      }))}
    />
  );
}
