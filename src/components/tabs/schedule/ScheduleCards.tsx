import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {PlayerLinkCards} from '../roster/PlayerLinkCards';
import {GameSummaryCard} from '../scoring/GameSummaryCard';
import {TeamSetupCards} from '../settings/TeamSetupCards';

interface ScheduleCardsProps {
  liveGames: TeamEvent[];
  onOpenEvent(eventId: string): void;
}

function ScheduleCardsView({liveGames, onOpenEvent}: ScheduleCardsProps) {
  return (
    <>
      {liveGames.map(game => (
        <GameSummaryCard
          key={game.id}
          event={game}
          onPress={() => onOpenEvent(game.id)}
        />
      ))}
      <PlayerLinkCards />
      <TeamSetupCards />
    </>
  );
}

/** The cards above the upcoming events that show no answer, and so need not render for one. */
export const ScheduleCards = memo(ScheduleCardsView, isEqual);
