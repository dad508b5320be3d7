import type {Availability} from '../availability/models';
import type {Player} from '../roster/models';

const SORT_RANKS = {going: 0, maybe: 1, noReply: 1, cant_go: 2};

/** Players who are Going come first and those who can't go last. Each group keeps its order. */
export function sortPlayersByAvailability(
  players: readonly Player[],
  availabilityByPlayerId: ReadonlyMap<string, Pick<Availability, 'status'>>,
): Player[] {
  const getRank = ({id}: Player) =>
    SORT_RANKS[availabilityByPlayerId.get(id)?.status ?? 'noReply'];
  return [...players].sort((first, second) => getRank(first) - getRank(second));
}
