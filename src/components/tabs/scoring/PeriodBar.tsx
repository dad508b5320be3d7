import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasPreviousPeriod} from '../../../../domain/scoring/periods';
import {getGameOutcome} from '../../../../domain/scoring/results';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {OUTCOME_TONES} from '../../../styles/scoringColors';
import {spacing} from '../../../styles/tokens';
import {IconButton} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {LiveBadge} from '../../ui/LiveBadge';
import {Typography} from '../../ui/Typography';

export function PeriodBar({scoreboard}: {scoreboard: ScoreboardModel}) {
  const {t} = useTranslation();
  const {event, gameState, isEditable, pendingCount, submitChange} = scoreboard;
  const {isFinal, periodLabel, lastScoreEventId} = gameState;
  const hasUnsentChanges = !useIsOnline() && pendingCount > 0;
  const isLive =
    !isFinal && (event.status === 'live' || lastScoreEventId !== null);
  const outcome = isFinal && event.result && getGameOutcome(event.result);
  return (
    <Card style={styles.bar}>
      {!isFinal && (
        <IconButton
          label={t('scoring.scoreboard.previousPeriod')}
          icon={ChevronLeft}
          isDisabled={!isEditable || !hasPreviousPeriod(gameState)}
          onPress={() => submitChange({type: 'period', step: -1})}
          style={styles.button}
        />
      )}
      <View style={styles.status}>
        <Typography
          variant="numeral"
          size={30}
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {isFinal ? t('scoring.final') : periodLabel}
        </Typography>
        {outcome && (
          <Chip
            label={t(`scoring.outcomes.${outcome}`)}
            tone={OUTCOME_TONES[outcome]}
            isUppercase
          />
        )}
        {hasUnsentChanges && (
          <Chip
            label={t('scoring.scoreboard.unsent', {count: pendingCount})}
            tone="warning"
          />
        )}
        {isLive && !hasUnsentChanges && <LiveBadge label={t('scoring.live')} />}
      </View>
      {!isFinal && (
        <IconButton
          label={t('scoring.scoreboard.nextPeriod')}
          icon={ChevronRight}
          isDisabled={!isEditable}
          onPress={() => submitChange({type: 'period', step: 1})}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  button: {width: 56, height: 56},
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  label: {textTransform: 'uppercase'},
});
