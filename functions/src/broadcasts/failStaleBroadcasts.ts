import {error as logError} from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';
import {STREAMING_SECRETS} from '../destinations/youtubeClient';
import {failStaleBroadcast} from './finishBroadcast';
import {getHeartbeatCollection} from './heartbeats';

const MAX_BROADCASTS_PER_RUN = 200;

/** Fails each broadcast whose device stopped reporting, and retries each pending release on YouTube. */
export const failStaleBroadcasts = onSchedule(
  {schedule: 'every 1 minutes', secrets: STREAMING_SECRETS},
  async () => {
    const {docs} = await getHeartbeatCollection()
      .where('staleAt', '<=', Date.now())
      .limit(MAX_BROADCASTS_PER_RUN)
      .get();
    await Promise.all(
      docs.map(snapshot =>
        failStaleBroadcast(snapshot.data()).catch(error =>
          logError(`heartbeat ${snapshot.id} was not processed`, error),
        ),
      ),
    );
  },
);
