import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {useOwnLinkRequests} from '../../../hooks/roster/useOwnLinkRequests';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useDismissibleCard} from '../../../hooks/teams/useDismissibleCard';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {joinDetails} from '../../../i18n/textFormat';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card, RowGroup} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';
import {PendingLinkRow} from './PendingLinkRow';
import {PersonPickerSheet} from './PersonPickerSheet';
import {PlayerAvatar} from './PlayerAvatar';

/** Asks a family without a player to pick theirs, and then shows each request until it is resolved. */
export function PickPlayerCard() {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const {players, ownPlayers} = usePlayers();
  const prompt = useDismissibleCard('pickPlayer');
  const {requestedPlayerIds, isLoading, requestLink, isRequesting} =
    useOwnLinkRequests();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isRequested = ({id}: Player) => requestedPlayerIds.includes(id);
  const requestedPlayers = players.filter(isRequested);
  const shouldPrompt =
    prompt.isVisible && players.length > 0 && ownPlayers.length === 0;
  if (isLoading || (!shouldPrompt && requestedPlayers.length === 0)) {
    return null;
  }

  const pickButtonProps = {
    isLoading: isRequesting,
    onPress: () => setIsPickerVisible(true),
  };
  return (
    <>
      {requestedPlayers.length > 0 ? (
        <RowGroup>
          {requestedPlayers.map(player => (
            <PendingLinkRow key={player.id} player={player} />
          ))}
          <Button
            {...pickButtonProps}
            label={t('roster.linkRequests.pickAnother')}
            variant="link"
          />
        </RowGroup>
      ) : (
        <Card isPadded>
          <Gradient color={teamColor} />
          <View style={styles.text}>
            <Typography role="heading" variant="heading">
              {t('roster.linkRequests.promptTitle')}
            </Typography>
            <Typography variant="secondary" color="textOnGradient">
              {t('roster.linkRequests.promptMessage')}
            </Typography>
          </View>
          <View style={styles.buttons}>
            <Button
              label={t('roster.linkRequests.dismiss')}
              variant="translucent"
              onPress={prompt.dismissCard}
              style={styles.button}
            />
            <Button
              {...pickButtonProps}
              label={t('roster.linkRequests.pick')}
              style={styles.button}
            />
          </View>
        </Card>
      )}
      <PersonPickerSheet
        title={t('roster.linkRequests.promptTitle')}
        subtitle={t('roster.family.requestHint')}
        searchLabel={t('roster.search.placeholder')}
        emptyMessage={t('roster.search.noMatchTitle')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        options={players
          .filter(player => !isRequested(player))
          .map(player => ({
            id: player.id,
            title: getPlayerName(player),
            subtitle: joinDetails(
              player.number !== null && `#${player.number}`,
              player.position,
            ),
            leading: <PlayerAvatar player={player} />,
            onPress: () => requestLink(player.id),
          }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: {gap: spacing.xs},
  buttons: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm},
  button: {flexGrow: 1},
});
