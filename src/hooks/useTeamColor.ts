import {useContext} from 'react';
import {colors, teamColors} from '../styles/tokens';
import {TeamContext} from './contexts';

/** The open team's colour, or the brand colour where no team is open. */
export function useTeamColor(): string {
  const access = useContext(TeamContext);
  return access ? teamColors[access.team.color] : colors.brand;
}
