import {useNavigation} from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {compareText} from '../../../../domain/common/compareText';
import {ROLES, type Membership} from '../../../../domain/teams/models';
import {isStaff} from '../../../../domain/teams/permissions';
import {useAnnouncement} from '../../../hooks/chat/useAnnouncement';
import {useMembers} from '../../../hooks/teams/useMembers';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {Avatar} from '../../ui/Avatar';
import {Card, RowGroup} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {Gradient} from '../../ui/Gradient';
import {ListRow} from '../../ui/ListRow';
import {ScrollContent} from '../../ui/ScrollContent';
import {SectionLabel} from '../../ui/SectionLabel';
import {ListSkeleton} from '../../ui/Skeleton';
import {AnnouncementDetails} from './AnnouncementDetails';

const MAX_LISTED_MEMBER_COUNT = 6;

function compareMembers(first: Membership, second: Membership) {
  return (
    ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
    compareText(first.displayName, second.displayName)
  );
}

function MemberSummary() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {members, isLoading} = useMembers();
  if (isLoading && isOnline) {
    return (
      <>
        <SectionLabel>{t('chat.members.loadingTitle')}</SectionLabel>
        <ListSkeleton rowCount={4} />
      </>
    );
  }
  if (members.length === 0) {
    return null;
  }
  const listedMembers = [...members]
    .sort(compareMembers)
    .slice(0, MAX_LISTED_MEMBER_COUNT);
  return (
    <>
      <SectionLabel>
        {t('chat.members.title', {count: members.length})}
      </SectionLabel>
      <RowGroup>
        {listedMembers.map(member => (
          <ListRow
            key={member.id}
            title={member.displayName}
            leading={<Avatar name={member.displayName} size={30} />}
            trailing={
              isStaff(member) && (
                <Chip label={t(`common.roles.${member.role}`)} />
              )
            }
          />
        ))}
        {members.length > listedMembers.length && (
          <ListRow
            title={t('chat.members.showAll')}
            hasChevron
            onPress={() =>
              navigation.navigate('SettingsSection', {section: 'members'})
            }
          />
        )}
      </RowGroup>
    </>
  );
}

function AnnouncementCard() {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const {announcement, isLoading} = useAnnouncement();
  if (isLoading) {
    return <ListSkeleton rowCount={1} />;
  }
  return announcement ? (
    <Card isPadded>
      <Gradient color={teamColor} />
      <AnnouncementDetails announcement={announcement} />
    </Card>
  ) : (
    <Card>
      <ListRow
        icon={Pin}
        title={t('chat.announcement.emptyTitle')}
        subtitle={t('chat.announcement.emptyMessage')}
      />
    </Card>
  );
}

/** The pinned announcement and the members, beside the thread in a wide window. */
export function ChatSidebar() {
  const {t} = useTranslation();
  return (
    <View style={styles.sidebar}>
      <ScrollContent hasGutter={false} gap={0}>
        <SectionLabel>{t('chat.announcement.title')}</SectionLabel>
        <AnnouncementCard />
        <MemberSummary />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {width: '32%', maxWidth: 380},
});
