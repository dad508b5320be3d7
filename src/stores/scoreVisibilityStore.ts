import {createStore, type StoreApi} from 'zustand/vanilla';

/** Live video is delayed, so the score of `hiddenEventId` is not shown or notified while it plays. */
export type ScoreVisibilityStore = StoreApi<{hiddenEventId: string | null}>;

export function createScoreVisibilityStore(): ScoreVisibilityStore {
  return createStore<{hiddenEventId: string | null}>(() => ({
    hiddenEventId: null,
  }));
}
