import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {
  ReportCard,
  ReportCardSkeleton,
} from '../../../components/tabs/chat/ReportCard';
import {EmptyState} from '../../../components/ui/EmptyState';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {ScrollContent} from '../../../components/ui/ScrollContent';
import {useMessageReports} from '../../../hooks/chat/useMessageReports';
import {useTeam} from '../../../hooks/contexts';
import {sizes} from '../../../styles/tokens';

/** Lists the oldest page of reports. Each decision makes room for the next report. */
export function MessageReportsScreen() {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {reportGroups, ...query} = useMessageReports();
  return (
    <Screen>
      <ScreenHeader title={t('chat.reports.title')} subtitle={team.name} />
      <OfflineBanner />
      <ScrollContent maxWidth={sizes.formWidth}>
        <QueryBoundary query={query} skeleton={<ReportCardSkeleton />}>
          {reportGroups.length === 0 && (
            <EmptyState
              icon={ShieldCheck}
              title={t('chat.reports.emptyTitle')}
              message={t('chat.reports.emptyMessage')}
            />
          )}
          {reportGroups.map(group => (
            <ReportCard key={group.messageId} {...group} />
          ))}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
