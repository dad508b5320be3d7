import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {PlayerList} from '../../../components/tabs/roster/PlayerList';
import {PlayerListSkeleton} from '../../../components/tabs/roster/PlayerListSkeleton';
import {PlayerProfile} from '../../../components/tabs/roster/PlayerProfile';
import {PlayerProfileSkeleton} from '../../../components/tabs/roster/PlayerProfileSkeleton';
import {TabScreen} from '../../../components/tabs/TabScreen';
import {Button, IconButton} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {ScrollContent} from '../../../components/ui/ScrollContent';
import {SplitView} from '../../../components/ui/SplitView';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useLayout} from '../../../hooks/useLayout';
import {usePermission} from '../../../hooks/usePermission';
import {useSplitSelection} from '../../../hooks/useSplitSelection';

export function RosterScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isSplit, isCompact} = useLayout();
  const canManageTeam = usePermission('manageTeam');
  const {players, ...playersQuery} = usePlayers();
  const openProfile = useCallback(
    (playerId: string) => navigation.navigate('PlayerProfile', {playerId}),
    [navigation],
  );
  const {selectedId, selectItem, paneProps} = useSplitSelection(
    players.map(({id}) => id),
    openProfile,
  );
  const selectedPlayer = players.find(({id}) => id === selectedId);

  const openForm = () => navigation.navigate('PlayerForm');
  const openImport = () =>
    navigation.navigate('Import', {importType: 'roster'});

  return (
    <TabScreen
      actions={
        canManageTeam && (
          <>
            {selectedPlayer && (
              <IconButton
                label={t('roster.importRoster')}
                icon={FileUp}
                onPress={openImport}
              />
            )}
            <Button
              label={t('roster.player')}
              accessibilityLabel={t('roster.form.newTitle')}
              icon={Plus}
              isLabelHidden={isCompact}
              onPress={openForm}
            />
          </>
        )
      }>
      <QueryBoundary
        query={playersQuery}
        skeleton={
          <SplitView
            list={<PlayerListSkeleton />}
            detail={<PlayerProfileSkeleton />}
          />
        }>
        {selectedPlayer ? (
          <SplitView
            {...paneProps}
            detailTitle={t('roster.profile.title')}
            list={
              <PlayerList
                players={players}
                selectedPlayerId={isSplit ? selectedPlayer.id : null}
                onSelect={selectItem}
              />
            }
            detail={
              <ScrollContent key={selectedPlayer.id} hasGutter={false}>
                <PlayerProfile player={selectedPlayer} />
              </ScrollContent>
            }
          />
        ) : (
          <ScrollContent>
            <EmptyState
              icon={Shirt}
              title={t('roster.empty.title')}
              message={t(
                canManageTeam
                  ? 'roster.empty.staffMessage'
                  : 'roster.empty.familyMessage',
              )}>
              {canManageTeam && (
                <>
                  <Button label={t('roster.addPlayer')} onPress={openForm} />
                  <Button
                    label={t('roster.importRoster')}
                    icon={FileUp}
                    variant="secondary"
                    onPress={openImport}
                  />
                </>
              )}
            </EmptyState>
          </ScrollContent>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
