export {failStaleBroadcasts} from './failStaleBroadcasts';
export {endBroadcast, setBroadcastVideoLink} from './manageBroadcast';
export {sendBroadcastHeartbeat} from './sendBroadcastHeartbeat';
export {startBroadcast} from './startBroadcast';
