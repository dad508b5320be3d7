import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {
  getAvailabilityId,
  listPlayerAnswers,
} from '../../../../domain/availability/availability';
import type {Player} from '../../../../domain/roster/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useTeam} from '../../../hooks/contexts';
import {useCachedAnswers} from '../../../hooks/schedule/useCachedAnswers';
import {useLatestAnswers} from '../../../hooks/schedule/useLatestAnswers';
import {useQueriesError} from '../../../hooks/useQueriesError';
import {useQueries, type QueryStatus} from '../../../hooks/useQuery';
import {createEventAvailabilityQuery} from '../../../services/queries/scheduleQueries';
import {spacing} from '../../../styles/tokens';
import {GroupedRow} from '../../ui/Card';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {QueryBoundary} from '../../ui/QueryBoundary';
import type {AnswerTarget} from './AnswerSheet';
import {GridHeader} from './GridHeader';
import {GridRow} from './GridRow';
import {GridSkeleton} from './GridSkeleton';

interface AvailabilityGridProps {
  roster: QueryStatus & {players: Player[]};
  events: TeamEvent[];
  nameColumnWidth: number;
  onPressCell(target: AnswerTarget): void;
}

export function AvailabilityGrid({
  roster,
  events,
  ...rowProps
}: AvailabilityGridProps) {
  const {team} = useTeam();
  const {players} = roster;
  const descriptors = events.map(({id}) =>
    createEventAvailabilityQuery(team.id, id),
  );
  const {isLoading} = useQueries(descriptors);
  const answersFailure = useQueriesError(descriptors);
  const answerById = useLatestAnswers(
    useCachedAnswers(events.map(({id}) => id)),
  );
  const columns = events.map(event => ({
    event,
    goingCount: listPlayerAnswers(event.id, players, answerById).filter(
      ({answer}) => answer?.status === 'going',
    ).length,
  }));

  function renderPlayer({item: player, index}: {item: Player; index: number}) {
    const cells = events.map(event => ({
      event,
      answer: answerById.get(getAvailabilityId(event.id, player.id)),
    }));
    return (
      <GroupedRow isFirst={false} isLast={index === players.length - 1}>
        <GridRow player={player} cells={cells} {...rowProps} />
      </GroupedRow>
    );
  }

  return (
    <QueryBoundary
      query={{
        ...roster,
        ...answersFailure,
        isLoading: roster.isLoading || isLoading,
      }}
      skeleton={
        <GridSkeleton
          columnCount={events.length}
          nameColumnWidth={rowProps.nameColumnWidth}
        />
      }>
      <FontScaleLimit>
        <GridHeader
          columns={columns}
          nameColumnWidth={rowProps.nameColumnWidth}
        />
      </FontScaleLimit>
      <FlashList
        data={players}
        renderItem={renderPlayer}
        keyExtractor={player => player.id}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xxl},
});
