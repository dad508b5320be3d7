import type {Player} from '../../domain/roster/models';
import {buildPlayer} from '../../tests/support/factories';
import {SAMPLE_PLAYERS} from '../seed/sampleSeason';

const FIRST_JERSEY_NUMBER = 10;

/** Players with the sample team's first and last names in new pairs, numbered while numbers last. */
export function buildLargeRoster(
  teamId: string,
  playerCount: number,
): Player[] {
  const getSample = (index: number) =>
    SAMPLE_PLAYERS[index % SAMPLE_PLAYERS.length];
  return Array.from({length: playerCount}, (_, index) => {
    const cycleIndex = Math.floor(index / SAMPLE_PLAYERS.length);
    const number = FIRST_JERSEY_NUMBER + index;
    return buildPlayer({
      teamId,
      firstName: getSample(index)?.firstName,
      lastName: getSample(index + cycleIndex + 1)?.lastName,
      position: getSample(index)?.position,
      number: number <= 99 ? number : null,
    });
  });
}
