import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MessageReport} from '../../../../domain/chat/models';
import type {ReportGroup} from '../../../../domain/chat/reports';
import {useAuthors} from '../../../hooks/chat/useAuthors';
import {useMessageErasure} from '../../../hooks/chat/useMessageErasure';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {useDocument} from '../../../hooks/useQuery';
import {createReportedMessageQuery} from '../../../services/queries/chatQueries';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card, Divider} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';
import {Typography} from '../../ui/Typography';
import {AuthorLine} from './AuthorLine';

function ReportLine({report}: {report: MessageReport}) {
  const {t} = useTranslation();
  const {displayName} = useAuthors()(report.submittedBy);
  return (
    <View style={styles.line}>
      <Chip
        label={t(`chat.report.reasons.${report.reason}`)}
        tone="warning"
        icon={Flag}
      />
      <Typography variant="secondary" color="textSecondary">
        {t('chat.reports.reportedBy', {name: displayName})}
      </Typography>
    </View>
  );
}

export function ReportCardSkeleton() {
  return (
    <Card isPadded>
      <Skeleton>
        <View style={styles.line}>
          <SkeletonBlock width={36} height={36} radius={radii.full} />
          <SkeletonBlock width="40%" height={14} />
        </View>
        <SkeletonBlock width="90%" height={14} />
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock height={sizes.control} />
      </Skeleton>
    </Card>
  );
}

export function ReportCard({messageId, reports}: ReportGroup) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const query = useDocument(createReportedMessageQuery(teamId, messageId));
  const message = query.data?.deleted ? null : query.data;
  const {removeMessage, isRemoving} = useMessageErasure();
  const [dismissReports, isDismissing] = useAction(() =>
    callFunction('dismissMessageReports', {teamId, messageId}),
  );

  return (
    <QueryBoundary query={query} skeleton={<ReportCardSkeleton />}>
      <Card isPadded>
        {message && (
          <AuthorLine authorId={message.authorId} instant={message.sentAt} />
        )}
        <Typography color={message ? 'textPrimary' : 'textSecondary'}>
          {message?.body ?? t('chat.reports.alreadyDeleted')}
        </Typography>
        <Divider />
        {reports.map(report => (
          <ReportLine key={report.id} report={report} />
        ))}
        <View style={styles.actions}>
          <Button
            label={t(message ? 'chat.reports.keep' : 'chat.reports.dismiss')}
            variant="secondary"
            isLoading={isDismissing}
            onPress={dismissReports}
            style={styles.action}
          />
          {message && (
            <Button
              label={t('chat.actions.remove')}
              variant="destructive"
              isLoading={isRemoving}
              onPress={() => removeMessage(messageId)}
              style={styles.action}
            />
          )}
        </View>
      </Card>
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, minWidth: '40%'},
});
