import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import type {QueryStatus} from '../../../hooks/useQuery';
import {EmptyState} from '../../ui/EmptyState';
import {FormScreen} from '../../ui/FormScreen';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {PlayerProfileSkeleton} from './PlayerProfileSkeleton';

/** Replaces a player's screen while the roster loads, and after the player has been removed. */
export function MissingPlayer({
  title,
  playersQuery,
}: {
  title: string;
  playersQuery: QueryStatus;
}) {
  const {t} = useTranslation();
  return (
    <FormScreen title={title}>
      <QueryBoundary query={playersQuery} skeleton={<PlayerProfileSkeleton />}>
        <EmptyState
          icon={UserRoundX}
          title={t('roster.removed.title')}
          message={t('roster.removed.message')}
        />
      </QueryBoundary>
    </FormScreen>
  );
}
