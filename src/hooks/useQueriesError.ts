import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {QueryDescriptor} from '../services/firebase/queryDescriptor';
import {useSession} from './contexts';
import type {QueryStatus} from './useQuery';

/** The first error of several queries, with a retry for each failed one, or `null` if none has failed. */
export function useQueriesError(
  descriptors: readonly QueryDescriptor[],
): Pick<QueryStatus, 'error' | 'retryQuery'> | null {
  const {queryCache} = useSession();
  const errors = useStore(
    queryCache,
    useShallow(entries => descriptors.map(({key}) => entries[key]?.error)),
  );
  const error = errors.find(Boolean);
  const retryQuery = () =>
    descriptors
      .filter((_descriptor, index) => errors[index])
      .forEach(({key}) => queryCache.retryQuery(key));
  return error ? {error, retryQuery} : null;
}
