import type {Player} from '../roster/models';
import type {PlayerDetails} from '../roster/playerDetails';
import {getPlayerName} from '../roster/players';
import {normalizeName} from './cellText';
import {matchRecords} from './matchRecords';
import type {ImportAction} from './models';

interface PlannedPlayer {
  action: ImportAction;
  /** The player's details after the import. */
  details: PlayerDetails;
  storedPlayer?: Player;
  /** Whether a stored player who keeps the number, or an earlier imported player, has it. */
  isNumberTaken: boolean;
}

function getNameKey(details: PlayerDetails): string {
  return normalizeName(getPlayerName(details));
}

export function getNameAndNumberKey(details: PlayerDetails): string {
  return `${details.number}:${getNameKey(details)}`;
}

function planPlayer(
  imported: PlayerDetails,
  storedPlayer?: Player,
): Omit<PlannedPlayer, 'isNumberTaken'> {
  if (!storedPlayer) {
    return {action: 'add', details: imported};
  }
  const {firstName, lastName} = storedPlayer;
  const number = imported.number ?? storedPlayer.number;
  const position = imported.position ?? storedPlayer.position;
  const isChanged =
    number !== storedPlayer.number || position !== storedPlayer.position;
  return {
    action: isChanged ? 'update' : 'none',
    details: {firstName, lastName, number, position},
    storedPlayer,
  };
}

/** Decides, for each imported player in order, whether the player is new or already on the roster. */
export function planRosterImport(
  importedPlayers: readonly PlayerDetails[],
  storedPlayers: readonly Player[],
): PlannedPlayer[] {
  const matches = matchRecords<PlayerDetails, Player>(
    importedPlayers,
    storedPlayers,
    [
      {getImportedKey: getNameAndNumberKey, getStoredKey: getNameAndNumberKey},
      {getImportedKey: getNameKey, getStoredKey: getNameKey},
    ],
  );
  const plan = importedPlayers.map(imported =>
    planPlayer(imported, matches.get(imported)),
  );
  const renumberedPlan = plan.filter(
    ({details, storedPlayer}) =>
      details.number !== (storedPlayer?.number ?? null),
  );

  // Numbers are released before any is claimed, so that two players can swap theirs.
  const takenNumbers = new Set(storedPlayers.map(({number}) => number));
  renumberedPlan.forEach(({storedPlayer}) =>
    takenNumbers.delete(storedPlayer?.number ?? null),
  );
  const conflicts = new Set<unknown>();
  for (const planned of renumberedPlan) {
    if (takenNumbers.has(planned.details.number)) {
      conflicts.add(planned);
    }
    takenNumbers.add(planned.details.number);
  }
  return plan.map(planned => ({
    ...planned,
    isNumberTaken: conflicts.has(planned),
  }));
}
