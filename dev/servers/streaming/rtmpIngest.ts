import {fork} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import path from 'node:path';
import {startRecording, type Recording} from './recording';
import type {RtmpMessage} from './rtmpProcess';
import {findBoundBroadcast} from './youtubeState';

/** The ingest accepts any key in Live Producer's format, and records it under the key's first number. */
const FACEBOOK_KEY_PATTERN = /^FB-(\d+)-[\w-]+$/;

export interface Ingest {
  /** Emits `publish:<streamKey>` for each publish request, with whether it was accepted. */
  publishResults: EventEmitter<Record<string, [isAccepted: boolean]>>;
  /** Disconnects the publisher, and resolves when the recording is seekable. */
  endStream(streamKey: string): Promise<void>;
}

/** Applies auto-start, and returns the stream's video ID, or `undefined` for a wrong key. */
function acceptStream(streamKey: string): string | undefined {
  const broadcast = findBoundBroadcast(streamKey);
  if (!broadcast) {
    return FACEBOOK_KEY_PATTERN.exec(streamKey)?.[1];
  }
  const {id, snippet, status, contentDetails} = broadcast;
  if (status.lifeCycleStatus === 'ready' && contentDetails.enableAutoStart) {
    status.lifeCycleStatus = 'live';
    snippet.actualStartTime = new Date().toISOString();
  }
  return status.lifeCycleStatus === 'complete' ? undefined : id;
}

function applyAutoStop(streamKey: string) {
  const broadcast = findBoundBroadcast(streamKey);
  if (
    broadcast?.status.lifeCycleStatus === 'live' &&
    broadcast.contentDetails.enableAutoStop
  ) {
    broadcast.status.lifeCycleStatus = 'complete';
  }
}

/** The RTMP server of both dev platforms. It rejects a wrong key and records each accepted stream. */
export async function startRtmpIngest(): Promise<Ingest> {
  // Its standard output is dropped, because it logs stream keys.
  const rtmpProcess = fork(path.join(__dirname, 'rtmpProcess.ts'), {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const publishResults: Ingest['publishResults'] = new EventEmitter();
  const recordingByStreamKey = new Map<string, Recording>();

  function handlePublishRequest(streamKey: string) {
    const videoId = acceptStream(streamKey);
    if (!videoId) {
      rtmpProcess.send(streamKey);
    } else if (!recordingByStreamKey.has(streamKey)) {
      recordingByStreamKey.set(streamKey, startRecording(streamKey, videoId));
    }
    publishResults.emit(`publish:${streamKey}`, videoId !== undefined);
  }

  async function endStream(streamKey: string) {
    const recording = recordingByStreamKey.get(streamKey);
    recordingByStreamKey.delete(streamKey);
    rtmpProcess.send(streamKey);
    await recording?.finishRecording();
  }

  rtmpProcess.on('message', (message: RtmpMessage) => {
    if (message.type === 'publishRequested') {
      handlePublishRequest(message.streamKey);
    } else if (message.type === 'publishEnded') {
      applyAutoStop(message.streamKey);
      void endStream(message.streamKey);
    }
  });
  await once(rtmpProcess, 'message');
  return {publishResults, endStream};
}
