import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {hasErrorCode} from '../../../domain/common/errors';
import type {Membership, Team} from '../../../domain/teams/models';
import type {TeamAccess} from '../../../domain/teams/permissions';
import {createTeamDetailsQuery} from '../../services/queries/teamQueries';
import {useSession} from '../contexts';
import {showToast} from '../showToast';
import {useDocument, type CollectionResult} from '../useQuery';
import {useOwnMemberships} from './useOwnMemberships';

/** Explains why the open team closed, when the user was removed or the team was deleted. */
function useMembershipEndNotice(
  team: Team | null,
  {documents: memberships, isSynced}: CollectionResult<Membership>,
) {
  const {t} = useTranslation();
  const lastTeamRef = useRef<Team | null>(null);
  useEffect(() => {
    const lastTeam = team ?? lastTeamRef.current;
    lastTeamRef.current = lastTeam;
    if (
      lastTeam &&
      isSynced &&
      !memberships.some(({teamId}) => teamId === lastTeam.id)
    ) {
      lastTeamRef.current = null;
      showToast(t('teams.membershipEnded', {teamName: lastTeam.name}), 'info');
    }
  }, [team, memberships, isSynced, t]);
}

/** The selected team and the user's membership in it, or `null` while either is unknown. */
export function useSelectedTeamAccess(): TeamAccess | null {
  const selectedTeamId = useStore(
    useSession().teamSelectionStore,
    state => state.selectedTeamId,
  );
  const ownMemberships = useOwnMemberships();
  const membership = ownMemberships.documents.find(
    ({teamId}) => teamId === selectedTeamId,
  );
  const {data: team, error} = useDocument(
    membership ? createTeamDetailsQuery(membership.teamId) : null,
  );
  useMembershipEndNotice(team, ownMemberships);

  // A denied team means that the membership ended or the sign-in was revoked. A new read of the
  // memberships shows which, without waiting for their listener's next snapshot.
  const isTeamDenied = hasErrorCode(error, 'notPermitted');
  const refreshMemberships = ownMemberships.retryQuery;
  useEffect(() => {
    if (isTeamDenied) {
      refreshMemberships();
    }
  }, [isTeamDenied, refreshMemberships]);

  return useMemo(
    () => (team && membership ? {team, membership} : null),
    [team, membership],
  );
}
