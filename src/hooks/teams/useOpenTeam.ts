import {StackActions, useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {TeamContext, useSession} from '../contexts';

/** Returns a function that shows a team's tabs. */
export function useOpenTeam(): (teamId: string) => void {
  const navigation = useNavigation();
  const {teamSelectionStore} = useSession();
  const openTeamId = useContext(TeamContext)?.team.id;
  return teamId => {
    if (teamId === openTeamId) {
      navigation.dispatch(StackActions.popToTop());
    } else {
      teamSelectionStore.selectTeam(teamId);
    }
  };
}
