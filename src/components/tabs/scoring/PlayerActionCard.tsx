import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {PlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import type {ScoreboardModel} from '../../../hooks/scoring/useScoreboard';
import {spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Typography} from '../../ui/Typography';
import {PlayerActionButtons} from './PlayerActionButtons';
import {PLAYER_ROW_HEIGHT, PlayerGrid} from './PlayerGrid';

/** The half row shows that a long roster scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

interface PlayerActionCardProps {
  scoreboard: ScoreboardModel;
  selection: PlayerSelection;
  /** A phone shows the action buttons in the footer instead. */
  isPhone: boolean;
}

export function PlayerActionCard({
  scoreboard,
  selection,
  isPhone,
}: PlayerActionCardProps) {
  const {t} = useTranslation();
  const grid = (
    <PlayerGrid
      eventId={scoreboard.event.id}
      selectedPlayerId={selection.selectedPlayer?.id ?? null}
      isDisabled={!scoreboard.isEditable}
      isWide={!isPhone}
      onSelect={selection.togglePlayer}
    />
  );
  return (
    <Card isPadded style={isPhone && styles.phoneCard}>
      <View style={styles.header}>
        <Typography role="heading" variant="heading">
          {t('scoring.scoreboard.playerAction')}
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {t('scoring.scoreboard.playerActionHint')}
        </Typography>
      </View>
      {isPhone ? (
        grid
      ) : (
        <>
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            style={styles.scrollingGrid}>
            {grid}
          </ScrollView>
          <PlayerActionButtons
            scoreboard={scoreboard}
            selection={selection}
            isWide
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  phoneCard: {padding: spacing.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  scrollingGrid: {maxHeight: VISIBLE_ROW_COUNT * PLAYER_ROW_HEIGHT},
});
