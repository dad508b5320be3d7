import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Animated from 'react-native-reanimated';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLayout} from '../../../hooks/useLayout';
import {joinDetails} from '../../../i18n/textFormat';
import {colors} from '../../../styles/tokens';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {FinalButton} from './FinalButton';
import {ReopenButton} from './ReopenButton';
import {UndoButton} from './UndoButton';

/** The delay keeps the indicator from flashing at each tap on a good connection. */
const DELAYED_FADE_IN = {
  animationName: {from: {opacity: 0}, to: {opacity: 1}},
  animationDelay: 600,
  animationDuration: 200,
  animationFillMode: 'backwards',
} as const;

export function ScoreboardHeader({scoreboard}: {scoreboard: ScoreboardModel}) {
  const {t} = useTranslation();
  const {isCompact, fontScale} = useLayout();
  const isOnline = useIsOnline();
  const {event, gameState, pendingCount} = scoreboard;
  return (
    <ScreenHeader
      title={t('scoring.scoreboard.title')}
      subtitle={joinDetails(event.title, !isCompact && event.location)}
      actions={
        <>
          {isOnline && pendingCount > 0 && (
            <Animated.View style={DELAYED_FADE_IN}>
              <ActivityIndicator
                accessible
                accessibilityLabel={t('scoring.scoreboard.saving')}
                color={colors.textSecondary}
              />
            </Animated.View>
          )}
          {!gameState.isFinal && !isCompact && (
            <UndoButton scoreboard={scoreboard} />
          )}
          {!gameState.isFinal && <FinalButton scoreboard={scoreboard} />}
          {event.status === 'final' && (
            <ReopenButton
              eventId={event.id}
              isLabelHidden={isCompact && fontScale > 1}
            />
          )}
        </>
      }
    />
  );
}
