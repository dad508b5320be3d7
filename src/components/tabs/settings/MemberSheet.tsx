import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MailX from 'lucide-react-native/icons/mail-x';
import Radio from 'lucide-react-native/icons/radio';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import {canRemoveMember} from '../../../../domain/teams/membershipRules';
import {MEMBER_FLAGS, type Membership} from '../../../../domain/teams/models';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {Banner} from '../../ui/Banner';
import {Card, RowGroup} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Sheet, type SheetProps} from '../../ui/Sheet';
import {MemberRoleField} from './MemberRoleField';
import {OptimisticSwitchRow} from './OptimisticSwitchRow';

const ICON_BY_FLAG = {isScorekeeper: ClipboardList, isBroadcaster: Radio};

interface MemberSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  member: Membership;
}

/** Lets a coach or manager change a member's role and flags, or remove the member. */
export function MemberSheet({member, isVisible, onClose}: MemberSheetProps) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {membership} = useTeam();
  const {formatDate} = useDateFormatter();
  const requestConfirmation = useConfirmation();
  const {teamId, userId, displayName} = member;

  const [removeMember, isRemoving] = useAction(async () => {
    await callFunction('removeMember', {teamId, userId});
    showToast(t('teams.members.removed', {displayName}));
    onClose();
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('teams.members.removeTitle', {displayName}),
      message: t('teams.members.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember();
    }
  }

  return (
    <Sheet
      title={displayName}
      subtitle={t('teams.members.joined', {
        date: formatDate(member.joinedAt, 'dateWithYear'),
      })}
      isVisible={isVisible}
      onClose={onClose}>
      {!member.isEmailVerified && (
        <Banner message={t('teams.members.unreachableDetails')} icon={MailX} />
      )}
      <MemberRoleField member={member} />
      <RowGroup>
        {MEMBER_FLAGS.map(flag => (
          <OptimisticSwitchRow
            key={flag}
            icon={ICON_BY_FLAG[flag]}
            title={t(`teams.members.flags.${flag}.title`)}
            subtitle={t(`teams.members.flags.${flag}.subtitle`)}
            storedValue={member[flag]}
            saveValue={isEnabled =>
              callFunction('updateMembership', {
                teamId,
                userId,
                [flag]: isEnabled,
              })
            }
          />
        ))}
      </RowGroup>
      {canRemoveMember(membership, member) && (
        <Card>
          <ListRow
            icon={UserMinus}
            title={t('teams.members.remove')}
            isLoading={isRemoving}
            isDestructive
            onPress={confirmRemoval}
          />
        </Card>
      )}
    </Sheet>
  );
}
