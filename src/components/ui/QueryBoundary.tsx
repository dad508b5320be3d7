import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {QueryStatus} from '../../hooks/useQuery';
import {formatErrorDetails} from '../../i18n/errorText';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ListSkeleton} from './Skeleton';

interface QueryBoundaryProps {
  query: QueryStatus;
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Shows the loading, offline or error state of `query`, and `children` once it has a result. */
export function QueryBoundary({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('common.loadError.title')}
        message={formatErrorDetails(t, query.error.details)}>
        <Button label={t('common.tryAgain')} onPress={query.retryQuery} />
      </EmptyState>
    );
  }
  if (query.isLoading && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.offlineState.title')}
        message={t('common.offlineState.message')}
      />
    );
  }
  return query.isLoading ? skeleton : children;
}
