import {useMemo} from 'react';
import {groupReportsByMessage} from '../../../domain/chat/reports';
import {createMessageReportsQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {usePermission} from '../usePermission';
import {useQuery} from '../useQuery';

/** The reports that await review, by message. There are none for a member who cannot moderate. */
export function useMessageReports() {
  const {team} = useTeam();
  const canModerate = usePermission('moderateChat');
  const {documents, ...query} = useQuery(
    canModerate ? createMessageReportsQuery(team.id) : null,
  );
  const reportGroups = useMemo(
    () => groupReportsByMessage(documents),
    [documents],
  );
  return {...query, reportGroups};
}
