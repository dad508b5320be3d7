import {FlashList} from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getReplyStatus,
  groupPlayersByReply,
  isAvailabilityLocked,
} from '../../../../domain/availability/availability';
import {REPLY_STATUSES} from '../../../../domain/availability/models';
import type {Player} from '../../../../domain/roster/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useEventAvailability} from '../../../hooks/schedule/useEventAvailability';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {NotificationPermissionCard} from '../../notifications/NotificationPermissionCard';
import {GroupedRow} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {AvailabilitySummary} from './AvailabilitySummary';
import {OwnAnswersCard} from './OwnAnswersCard';
import {PlayerAnswerRow, type EditNote} from './PlayerAnswerRow';
import {ReplyGroupLabel} from './ReplyGroupLabel';

interface AvailabilityListProps {
  event: TeamEvent;
  /** Scrolls with the list, above the availability. */
  header: ReactNode;
  onEditNote: EditNote;
}

/** An event's totals and players. Staff get a control for every player, and families see names by answer. */
export function AvailabilityList({
  event,
  header,
  onEditNote,
}: AvailabilityListProps) {
  const {t} = useTranslation();
  const isStaff = usePermission('manageTeam');
  const isOnline = useIsOnline();
  const roster = usePlayers();
  const availability = useEventAvailability(event.id);
  const [isGroupingChosen, setIsGroupingChosen] = useState(false);

  const answerByPlayerId = availability.availabilityByPlayerId;
  const query = roster.isLoading || roster.error ? roster : availability;
  const isLoaded = !query.isLoading && !query.error;
  const isOpen = !isAvailabilityLocked(event);
  const canAnswerForAll = isStaff && isOpen;
  const hasOwnAnswer = roster.ownPlayers.some(({id}) =>
    answerByPlayerId.has(id),
  );
  const isGrouped = isGroupingChosen || !canAnswerForAll;
  const playersByReply = groupPlayersByReply(roster.players, answerByPlayerId);
  const players = isGrouped
    ? REPLY_STATUSES.flatMap(status => playersByReply[status])
    : roster.players;

  // Staff can answer offline, even if the device has none of this event's answers.
  const isMissingOffline = availability.isLoading && !isOnline;
  const hasRows =
    players.length > 0 && (isLoaded || (isMissingOffline && canAnswerForAll));

  function renderSummary() {
    if (isMissingOffline || (isLoaded && !hasRows)) {
      return (
        <GroupedRow isFirst isLast={!hasRows}>
          <ListRow
            icon={Users}
            title={t('availability.title')}
            subtitle={t(
              isMissingOffline
                ? 'availability.missingOffline'
                : 'availability.noPlayers',
            )}
          />
        </GroupedRow>
      );
    }
    return (
      <QueryBoundary query={query}>
        <AvailabilitySummary
          event={event}
          playersByReply={playersByReply}
          hasStaffTools={canAnswerForAll}
          isGrouped={isGrouped}
          onToggleGrouping={() => setIsGroupingChosen(!isGrouped)}
        />
      </QueryBoundary>
    );
  }

  function renderPlayer({item: player, index}: {item: Player; index: number}) {
    const answer = answerByPlayerId.get(player.id);
    const status = getReplyStatus(answer);
    return (
      <GroupedRow isFirst={false} isLast={index === players.length - 1}>
        {isGrouped && playersByReply[status][0] === player && (
          <ReplyGroupLabel status={status} />
        )}
        <PlayerAnswerRow
          player={player}
          answer={answer}
          eventId={event.id}
          isEditable={canAnswerForAll}
          onEditNote={onEditNote}
        />
      </GroupedRow>
    );
  }

  return (
    <FlashList
      data={hasRows ? players : []}
      renderItem={renderPlayer}
      keyExtractor={player => player.id}
      maintainVisibleContentPosition={{disabled: true}}
      showsVerticalScrollIndicator={false}
      ListFooterComponent={
        <View style={styles.footer}>
          {canAnswerForAll && hasOwnAnswer && <NotificationPermissionCard />}
        </View>
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isOpen && !isStaff && (
            <OwnAnswersCard event={event} onEditNote={onEditNote} />
          )}
          {renderSummary()}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingVertical: spacing.md},
  header: {gap: spacing.md},
});
