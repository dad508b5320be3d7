import MailX from 'lucide-react-native/icons/mail-x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {MEMBER_FLAGS, type Membership} from '../../../../domain/teams/models';
import {useSession} from '../../../hooks/contexts';
import {usePermission} from '../../../hooks/usePermission';
import {joinDetails} from '../../../i18n/textFormat';
import {Avatar} from '../../ui/Avatar';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';

interface MemberRowProps {
  member: Membership;
  /** The first names of the member's linked players. It is empty if there are none. */
  playerNames: string;
  onSelect(userId: string): void;
}

function MemberRowContent({member, playerNames, onSelect}: MemberRowProps) {
  const {t} = useTranslation();
  const isOwnRow = useSession().userId === member.userId;
  const canManageTeam = usePermission('manageTeam');
  const {displayName} = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} size={40} />}
      title={isOwnRow ? t('teams.members.ownName', {displayName}) : displayName}
      subtitle={joinDetails(
        playerNames && t('teams.members.familyOf', {playerNames}),
        ...MEMBER_FLAGS.map(
          flag => member[flag] && t(`teams.members.flags.${flag}.title`),
        ),
      )}
      trailing={
        canManageTeam &&
        !member.isEmailVerified && (
          <Chip
            label={t('teams.members.unreachable')}
            tone="warning"
            icon={MailX}
          />
        )
      }
      hasChevron={canManageTeam}
      onPress={canManageTeam ? () => onSelect(member.userId) : undefined}
    />
  );
}

export const MemberRow = memo(MemberRowContent);
