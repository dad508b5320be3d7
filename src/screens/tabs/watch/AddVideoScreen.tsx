import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {DAY_MS} from '../../../../domain/common/time';
import {AddVideoForm} from '../../../components/tabs/watch/review/AddVideoForm';
import {Button} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {FormScreen} from '../../../components/ui/FormScreen';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {ListSkeleton} from '../../../components/ui/Skeleton';
import {useTeam} from '../../../hooks/contexts';
import {useStartOfToday} from '../../../hooks/useCurrentTime';
import {useQuery} from '../../../hooks/useQuery';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {createGamesBeforeQuery} from '../../../services/queries/mediaQueries';

export function AddVideoScreen({navigation}: ScreenProps<'AddVideo'>) {
  const {t} = useTranslation();
  const gamesQuery = useQuery(
    createGamesBeforeQuery(useTeam().team.id, useStartOfToday() + DAY_MS),
  );
  const [latestGame] = gamesQuery.documents;
  if (latestGame) {
    return <AddVideoForm gamesQuery={gamesQuery} latestGame={latestGame} />;
  }
  return (
    <FormScreen title={t('media.addVideo.title')}>
      <QueryBoundary
        query={gamesQuery}
        skeleton={<ListSkeleton rowCount={3} />}>
        <EmptyState
          icon={CalendarDays}
          title={t('media.addVideo.noGamesTitle')}
          message={t('media.addVideo.noGamesMessage')}>
          <Button
            label={t('media.addVideo.addGame')}
            onPress={() => navigation.navigate('EventForm')}
          />
        </EmptyState>
      </QueryBoundary>
    </FormScreen>
  );
}
