import {Component, type ReactNode} from 'react';
import type {ConnectionStore} from '../../stores/connectionStore';
import type {QueryCache} from '../../stores/queryCache';

interface CacheResetBoundaryProps {
  queryCache: QueryCache;
  connectionStore: ConnectionStore;
  children: ReactNode;
}

/**
 * Removes the unconfirmed query results after a render error, and passes the error on. A stored document
 * that makes a screen throw would otherwise do so at each start, before its listener can replace it.
 */
export class CacheResetBoundary extends Component<
  CacheResetBoundaryProps,
  {hasError: boolean}
> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: Error) {
    const {queryCache, connectionStore} = this.props;
    // An offline device could not rebuild the results, and the other screens still need them.
    if (connectionStore.getState().isOnline) {
      queryCache.removeEntries(key => !queryCache.getState()[key]?.isSynced);
    }
    throw error;
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}
