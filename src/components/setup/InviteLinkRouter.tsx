import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePendingInvite} from '../../hooks/teams/usePendingInvite';

/** Opens Join a team for an invite link. */
export function InviteLinkRouter() {
  const navigation = useNavigation();
  const {inviteCode} = usePendingInvite();
  useEffect(() => {
    if (inviteCode) {
      navigation.navigate('JoinTeam');
    }
  }, [navigation, inviteCode]);
  return null;
}
