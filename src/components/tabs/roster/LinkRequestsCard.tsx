import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player, PlayerLinkRequest} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import type {Membership} from '../../../../domain/teams/models';
import {useSession} from '../../../hooks/contexts';
import {useLinkFamily} from '../../../hooks/roster/useLinkFamily';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useMembers} from '../../../hooks/teams/useMembers';
import {useAction} from '../../../hooks/useAction';
import {spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Button, IconButton} from '../../ui/Button';
import {RowGroup} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';

const COLLAPSED_ROW_COUNT = 3;

function LinkRequestRow({
  player,
  member,
}: {
  player: Player;
  member: Membership;
}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {teamId, userId, displayName} = member;
  const [linkFamily, isLinking] = useLinkFamily(player);
  const [declineRequest, isDeclining] = useAction(() =>
    callFunction('deletePlayerLinkRequest', {
      teamId,
      playerId: player.id,
      userId,
    }),
  );
  const names = {memberName: displayName, playerName: getPlayerName(player)};
  return (
    <ListRow
      title={displayName}
      subtitle={t('roster.linkRequests.claim', {name: names.playerName})}
      leading={<Avatar name={displayName} />}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            label={t('roster.linkRequests.declineLabel', names)}
            icon={X}
            isLoading={isDeclining}
            isDisabled={isLinking}
            onPress={declineRequest}
          />
          <IconButton
            label={t('roster.linkRequests.confirmLabel', names)}
            icon={Check}
            variant="primary"
            isLoading={isLinking}
            isDisabled={isDeclining}
            onPress={() => linkFamily(member)}
          />
        </View>
      }
    />
  );
}

/** The link requests that a coach or manager confirms or declines. */
export function LinkRequestsCard({requests}: {requests: PlayerLinkRequest[]}) {
  const {t} = useTranslation();
  const {playerById} = usePlayers();
  const {memberByUserId} = useMembers();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = requests.flatMap(({id, playerId, submittedBy}) => {
    const player = playerById.get(playerId);
    const member = memberByUserId.get(submittedBy);
    return player && member ? (
      <LinkRequestRow key={id} player={player} member={member} />
    ) : (
      []
    );
  });
  if (rows.length === 0) {
    return null;
  }

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      <Typography role="heading" variant="heading" style={styles.title}>
        {t('roster.linkRequests.reviewTitle', {count: rows.length})}
      </Typography>
      {visibleRows}
      {visibleRows.length < rows.length && (
        <Button
          label={t('roster.linkRequests.showAll')}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  buttons: {flexDirection: 'row', gap: spacing.sm},
});
