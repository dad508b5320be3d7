import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {CardGrid} from '../../components/setup/CardGrid';
import {
  ActionCard,
  TeamCard,
  TeamCardSkeleton,
} from '../../components/setup/TeamPickerCards';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/EmptyState';
import {OfflineBanner} from '../../components/ui/OfflineBanner';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {RejectedWritesBanner} from '../../components/ui/RejectedWritesBanner';
import {Screen} from '../../components/ui/Screen';
import {ScreenHeader} from '../../components/ui/ScreenHeader';
import {ScrollContent} from '../../components/ui/ScrollContent';
import {useSignedInUser} from '../../hooks/contexts';
import {useOwnMemberships} from '../../hooks/teams/useOwnMemberships';
import {useLayout} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/routeTypes';

export function TeamPickerScreen({navigation}: ScreenProps<'TeamPicker'>) {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const {displayName} = useSignedInUser();
  const membershipsQuery = useOwnMemberships();
  const memberships = [...membershipsQuery.documents].sort(
    (first, second) => second.joinedAt - first.joinedAt,
  );
  const openCreateTeam = () => navigation.navigate('CreateTeam');
  const openJoinTeam = () => navigation.navigate('JoinTeam');

  return (
    <Screen>
      <ScreenHeader
        title={t('teams.picker.title')}
        subtitle={displayName}
        actions={
          <Button
            label={t('accounts.account.title')}
            variant="secondary"
            icon={CircleUserRound}
            isLabelHidden={isCompact}
            onPress={() => navigation.navigate('Account')}
          />
        }
      />
      <OfflineBanner />
      <RejectedWritesBanner />
      <ScrollContent>
        <QueryBoundary
          query={membershipsQuery}
          skeleton={
            <CardGrid>
              <TeamCardSkeleton />
              <TeamCardSkeleton />
            </CardGrid>
          }>
          {memberships.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('teams.picker.emptyTitle')}
              message={t('teams.picker.emptyMessage')}>
              <Button
                label={t('teams.picker.create')}
                icon={Plus}
                onPress={openCreateTeam}
              />
              <Button
                label={t('teams.picker.join')}
                icon={Ticket}
                variant="secondary"
                onPress={openJoinTeam}
              />
            </EmptyState>
          ) : (
            <CardGrid>
              {memberships.map(membership => (
                <TeamCard key={membership.teamId} membership={membership} />
              ))}
              <ActionCard
                icon={Plus}
                title={t('teams.picker.create')}
                hint={t('teams.picker.createHint')}
                onPress={openCreateTeam}
              />
              <ActionCard
                icon={Ticket}
                title={t('teams.picker.join')}
                hint={t('teams.picker.joinHint')}
                onPress={openJoinTeam}
              />
            </CardGrid>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
