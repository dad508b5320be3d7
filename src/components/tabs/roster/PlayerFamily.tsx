import Hand from 'lucide-react-native/icons/hand';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {compareText} from '../../../../domain/common/compareText';
import {canLinkOwnAccount} from '../../../../domain/roster/familyLinks';
import type {Player} from '../../../../domain/roster/models';
import type {Membership} from '../../../../domain/teams/models';
import {useSession} from '../../../hooks/contexts';
import {useLinkFamily} from '../../../hooks/roster/useLinkFamily';
import {useOwnLinkRequests} from '../../../hooks/roster/useOwnLinkRequests';
import {useMembers} from '../../../hooks/teams/useMembers';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Button} from '../../ui/Button';
import {RowGroup} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {SectionLabel} from '../../ui/SectionLabel';
import {ListSkeleton} from '../../ui/Skeleton';
import {PendingLinkRow} from './PendingLinkRow';
import {PersonPickerSheet} from './PersonPickerSheet';

function FamilyMemberRow({
  player,
  member,
}: {
  player: Player;
  member: Membership;
}) {
  const {t} = useTranslation();
  const session = useSession();
  const canManageTeam = usePermission('manageTeam');
  const requestConfirmation = useConfirmation();
  const {teamId, userId, displayName} = member;
  const isSelf = userId === session.userId;

  const [unlinkFamily, isUnlinking] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('roster.family.unlinkTitle', {
        memberName: displayName,
        playerName: player.firstName,
      }),
      message: t('roster.family.unlinkMessage'),
      confirmLabel: t('roster.family.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.callFunction('unlinkFamily', {
        teamId,
        playerId: player.id,
        userId,
      });
    }
  });

  return (
    <ListRow
      title={isSelf ? t('roster.family.you', {name: displayName}) : displayName}
      subtitle={t(`common.roles.${member.role}`)}
      leading={<Avatar name={displayName} />}
      trailing={
        (canManageTeam || isSelf) && (
          <Button
            label={t('roster.family.unlink')}
            accessibilityLabel={t('roster.family.unlinkMember', {
              name: displayName,
            })}
            variant="plain"
            isDisabled={isUnlinking}
            onPress={unlinkFamily}
          />
        )
      }
    />
  );
}

function LinkMemberButton({
  player,
  members,
}: {
  player: Player;
  members: Membership[];
}) {
  const {t} = useTranslation();
  const [linkFamily, isLinking] = useLinkFamily(player);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <Button
        label={t('roster.family.link')}
        icon={UserRoundPlus}
        variant="link"
        isLoading={isLinking}
        onPress={() => setIsPickerVisible(true)}
        style={styles.button}
      />
      <PersonPickerSheet
        title={t('roster.family.link')}
        subtitle={t('roster.family.linkSubtitle', {name: player.firstName})}
        searchLabel={t('roster.family.searchMembers')}
        emptyMessage={t('roster.family.noMembers')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        options={members
          .map(member => ({
            id: member.id,
            title: member.displayName,
            subtitle: t(`common.roles.${member.role}`),
            leading: <Avatar name={member.displayName} />,
            onPress: () => linkFamily(member),
          }))
          .sort((first, second) => compareText(first.title, second.title))}
      />
    </>
  );
}

function RequestLinkButton({player}: {player: Player}) {
  const {t} = useTranslation();
  const {requestedPlayerIds, requestLink, isRequesting} = useOwnLinkRequests();
  if (requestedPlayerIds.includes(player.id)) {
    return <PendingLinkRow player={player} />;
  }
  return (
    <Button
      label={t('roster.family.request')}
      icon={Hand}
      variant="link"
      isLoading={isRequesting}
      onPress={() => requestLink(player.id)}
      style={styles.button}
    />
  );
}

export function PlayerFamily({player}: {player: Player}) {
  const {t} = useTranslation();
  const session = useSession();
  const canManageTeam = usePermission('manageTeam');
  const {members, ...membersQuery} = useMembers();
  const isLinked = ({userId}: {userId: string}) =>
    player.familyUserIds.includes(userId);
  const canLinkSelf = canLinkOwnAccount(session.userId, members);
  const linkableMembers = members.filter(
    member =>
      !isLinked(member) && (canLinkSelf || member.userId !== session.userId),
  );

  return (
    <View>
      <SectionLabel>{t('roster.family.section')}</SectionLabel>
      <QueryBoundary
        query={membersQuery}
        skeleton={<ListSkeleton rowCount={1} />}>
        <RowGroup>
          {members.filter(isLinked).map(member => (
            <FamilyMemberRow key={member.id} player={player} member={member} />
          ))}
          {!members.some(isLinked) && (
            <ListRow
              title={t('roster.noFamily')}
              subtitle={t('roster.family.emptyMessage', {
                name: player.firstName,
              })}
            />
          )}
          {canManageTeam && (
            <LinkMemberButton player={player} members={linkableMembers} />
          )}
          {!canLinkSelf && !isLinked(session) && (
            <RequestLinkButton player={player} />
          )}
        </RowGroup>
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: spacing.lg},
});
