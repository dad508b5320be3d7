import {useTranslation} from 'react-i18next';
import type {Player} from '../../../domain/roster/models';
import {getPlayerName} from '../../../domain/roster/players';
import {canActForPlayer, isStaff} from '../../../domain/teams/permissions';
import {joinDetails} from '../../i18n/textFormat';
import {useTeam} from '../contexts';

/** What the roster says about a player, which depends on the user's role and family links. */
export function usePlayerSummary(player: Player) {
  const {t} = useTranslation();
  const {membership} = useTeam();
  const {number, familyUserIds} = player;
  const isOwnPlayer = familyUserIds.includes(membership.userId);
  const hasFilmingNotice =
    player.isFilmingDeclined && canActForPlayer(membership, player);
  const subtitle = joinDetails(
    player.position,
    isStaff(membership) && familyUserIds.length === 0 && t('roster.noFamily'),
  );
  const accessibilityLabel = joinDetails(
    getPlayerName(player),
    number !== null && t('roster.numberLabel', {number}),
    subtitle,
    isOwnPlayer && t('roster.yourPlayer'),
    hasFilmingNotice && t('roster.filming.title'),
  );
  return {subtitle, accessibilityLabel, isOwnPlayer, hasFilmingNotice};
}
