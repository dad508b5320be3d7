// node-media-server has a process of its own, because it swallows the process's uncaught exceptions.
import NodeMediaServer, {type Session} from 'node-media-server';
import {HOST, PORTS} from '../../config';
import {INGEST_DIRECTORY} from './ingestAddress';

/** Sent to the parent. `publishEnded` follows a disconnect by 30 seconds, unless the publisher returns. */
export type RtmpMessage =
  | {type: 'ready'}
  | {type: 'publishRequested' | 'publishEnded'; streamKey: string};

function sendMessage(message: RtmpMessage) {
  process.send?.(message);
}

// Without `http`, `https`, `rtmps` and `notify` settings, it opens no other port and sends no request.
const server = new NodeMediaServer({
  bind: HOST,
  rtmp: {port: PORTS.rtmp},
  record: {path: INGEST_DIRECTORY},
  store: {path: `${INGEST_DIRECTORY}/store`},
  webadmin: {enable: false},
});
const sessionByStreamKey = new Map<string, Session>();

server.on('prePublish', session => {
  sessionByStreamKey.set(session.streamName, session);
  sendMessage({type: 'publishRequested', streamKey: session.streamName});
});
server.on('donePublish', ({streamName}) => {
  sessionByStreamKey.delete(streamName);
  sendMessage({type: 'publishEnded', streamKey: streamName});
});

// The parent's only message is the stream key of a publisher to disconnect.
process.on('message', streamKey =>
  sessionByStreamKey.get(String(streamKey))?.close(),
);
process.on('disconnect', () => process.exit());
// The parent can exit while this module is still loading.
if (!process.connected) {
  process.exit();
}

void server.run().then(() => sendMessage({type: 'ready'}));
