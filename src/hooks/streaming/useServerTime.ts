import {SECOND_MS, type EpochMs} from '../../../domain/common/time';
import {useRuntime} from '../contexts';
import {useCurrentTime} from '../useCurrentTime';

/** The current server time. The caller renders again each second. */
export function useServerTime(): EpochMs {
  useCurrentTime(SECOND_MS);
  return useRuntime().serverClock.getTime();
}
