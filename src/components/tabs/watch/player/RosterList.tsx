import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {getPlayerName} from '../../../../../domain/roster/players';
import {usePlayers} from '../../../../hooks/roster/usePlayers';
import {GroupedRow} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Typography} from '../../../ui/Typography';
import {JerseyNumber} from '../../roster/PlayerRow';
import {PanelList} from './PanelList';
import type {PanelSlots} from './VideoLayout';

/** The players by jersey number, by which a viewer recognizes them in the video. */
export function RosterList(slots: PanelSlots) {
  const {t} = useTranslation();
  const playersQuery = usePlayers();
  const {players} = playersQuery;
  return (
    <PanelList
      {...slots}
      query={playersQuery}
      emptyIcon={Users}
      emptyText={t('media.player.noPlayers')}
      data={players}
      keyExtractor={({id}) => id}
      renderItem={({item: player, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === players.length - 1}>
          <ListRow
            title={getPlayerName(player)}
            leading={<JerseyNumber number={player.number} />}
            trailing={
              <Typography variant="secondary" color="textSecondary">
                {player.position}
              </Typography>
            }
          />
        </GroupedRow>
      )}
    />
  );
}
