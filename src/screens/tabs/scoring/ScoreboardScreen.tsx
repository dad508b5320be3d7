import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {isScorableGame} from '../../../../domain/scoring/results';
import {Scoreboard} from '../../../components/tabs/scoring/Scoreboard';
import {ScoreboardSkeleton} from '../../../components/tabs/scoring/ScoreboardSkeleton';
import {Button} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {useServices} from '../../../hooks/contexts';
import {useEvent} from '../../../hooks/schedule/useEvent';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function ScoreboardScreen({
  route,
  navigation,
}: ScreenProps<'Scoreboard'>) {
  const {t} = useTranslation();
  const {display} = useServices();
  const {data: event, ...eventQuery} = useEvent(route.params.eventId);
  useEffect(() => display.keepAwake(), [display]);

  if (event && isScorableGame(event)) {
    return (
      <Screen>
        <Scoreboard event={event} />
      </Screen>
    );
  }
  const isCancelled = event?.status === 'cancelled';
  return (
    <Screen>
      <ScreenHeader
        title={t('scoring.scoreboard.title')}
        subtitle={event?.title}
      />
      <QueryBoundary query={eventQuery} skeleton={<ScoreboardSkeleton />}>
        <EmptyState
          icon={CalendarX}
          title={t(
            isCancelled
              ? 'scoring.scoreboard.cancelledTitle'
              : 'scoring.scoreboard.deletedTitle',
          )}
          message={
            isCancelled ? t('scoring.scoreboard.cancelledMessage') : undefined
          }>
          <Button
            label={t('scoring.scoreboard.backToSchedule')}
            onPress={() => navigation.popTo('TeamTabs', {screen: 'Schedule'})}
          />
        </EmptyState>
      </QueryBoundary>
    </Screen>
  );
}
