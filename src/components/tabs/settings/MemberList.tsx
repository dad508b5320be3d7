import {FlashList} from '@shopify/flash-list';
import MailX from 'lucide-react-native/icons/mail-x';
import Search from 'lucide-react-native/icons/search';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  buildMemberList,
  type MemberListItem,
} from '../../../../domain/teams/memberList';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useMembers} from '../../../hooks/teams/useMembers';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {GroupedRow} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {SectionLabel} from '../../ui/SectionLabel';
import {SearchField} from '../roster/SearchField';
import {MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

export function MemberList() {
  const {t} = useTranslation();
  const canManageTeam = usePermission('manageTeam');
  const {members, memberByUserId, ...membersQuery} = useMembers();
  const [searchText, setSearchText] = useState('');
  // The selection outlives the sheet, so that its content remains while it closes.
  const [selection, setSelection] = useState({userId: '', isOpen: false});
  const {players} = usePlayers();
  const items = useMemo(
    () => buildMemberList(members, players, searchText),
    [members, players, searchText],
  );
  const selectedMember = memberByUserId.get(selection.userId);
  const unreachableCount = members.filter(
    member => !member.isEmailVerified,
  ).length;

  const selectMember = useCallback((userId: string) => {
    setSelection({userId, isOpen: true});
  }, []);

  function renderItem({
    member,
    playerNames,
    groupIndex,
    groupSize,
  }: MemberListItem) {
    return (
      <>
        {groupIndex === 0 && (
          <SectionLabel>
            {t(`teams.members.groups.${member.role}`, {count: groupSize})}
          </SectionLabel>
        )}
        <GroupedRow
          isFirst={groupIndex === 0}
          isLast={groupIndex === groupSize - 1}>
          <MemberRow
            member={member}
            playerNames={playerNames}
            onSelect={selectMember}
          />
        </GroupedRow>
      </>
    );
  }

  return (
    <QueryBoundary query={membersQuery}>
      <SearchField
        label={t('teams.members.search')}
        query={searchText}
        onChange={setSearchText}
      />
      <FlashList
        data={items}
        keyExtractor={({member}) => member.userId}
        renderItem={({item}) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          canManageTeam && unreachableCount > 0 ? (
            <Banner
              message={t('teams.members.unreachableSummary', {
                count: unreachableCount,
              })}
              icon={MailX}
              style={styles.banner}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('teams.members.noMatchTitle')}
            message={t('teams.members.noMatchMessage')}
          />
        }
      />
      {selectedMember && canManageTeam && (
        <MemberSheet
          key={selectedMember.userId}
          member={selectedMember}
          isVisible={selection.isOpen}
          onClose={() => setSelection({...selection, isOpen: false})}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  listContent: {paddingBottom: spacing.xxl},
  banner: {marginTop: spacing.md},
});
