import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {renameSync, rmSync, writeFileSync} from 'node:fs';
import type {PublisherEvent} from '../../../src/services/streaming/StreamPublisher';
import type {
  EncoderRequest,
  EncoderResponse,
} from '../../fakes/streaming/encoderProtocol';
import {INGEST_DIRECTORY, INGEST_URL} from './ingestAddress';
import {drawEmptyOverlay, FRAME_SIZE} from './pitchPictures';
import type {Ingest} from './rtmpIngest';

export const PITCH_PATH = `${INGEST_DIRECTORY}/pitch.png`;
export const BALL_PATH = `${INGEST_DIRECTORY}/ball.png`;

/** An app that stops polling has lost its network or was closed, so its video stops too. */
const POLL_TIMEOUT_MS = 5000;

const FILTER_GRAPH = [
  "[0][1]overlay=x='W*(0.5+0.35*sin(t/2))':y='H*(0.62+0.2*sin(t*0.8))'[camera]",
  `[2]scale=${FRAME_SIZE.width}:${FRAME_SIZE.height}:flags=area[score]`,
  '[camera][score]overlay,format=yuv420p',
].join(';');

export interface EncoderSession {
  streamKey: string;
  handlePoll(request: EncoderRequest): EncoderResponse;
  stopEncoder(): void;
}

function listFfmpegArguments(overlayPath: string, streamName: string) {
  return [
    `-nostdin -re -loop 1 -framerate 15 -probesize 32 -i ${PITCH_PATH}`,
    `-i ${BALL_PATH}`,
    // image2 reads the file again for each frame, so replacing the file changes the video.
    `-re -f image2 -loop 1 -framerate 5 -probesize 32 -threads 1 -i ${overlayPath}`,
    '-f lavfi -i anullsrc=r=44100:cl=stereo',
    `-filter_complex ${FILTER_GRAPH} -filter_complex_threads 1`,
    '-c:v libx264 -preset ultrafast -tune zerolatency -g 15 -threads 1 -c:a aac',
    `-f flv ${INGEST_URL}/${streamName}`,
  ].flatMap(options => options.split(' '));
}

/** Has ffmpeg publish the pitch and the overlay. It connects only to the loopback ingest. */
export function startEncoderSession(
  ingest: Ingest,
  firstRequest: EncoderRequest,
): EncoderSession {
  const {streamKey, width, height} = firstRequest;
  // The ingest supports only these characters in a stream name.
  const streamName = streamKey.replace(/[^\w-]/g, '_').slice(0, 100);
  const overlayPath = `${INGEST_DIRECTORY}/overlay-${randomUUID()}.png`;
  const pendingEvents: PublisherEvent[] = [];

  function writeOverlay(pngBase64?: string | null) {
    writeFileSync(
      `${overlayPath}.next`,
      pngBase64
        ? Buffer.from(pngBase64, 'base64')
        : drawEmptyOverlay(width, height),
    );
    renameSync(`${overlayPath}.next`, overlayPath);
  }

  function reportPublishResult(isAccepted: boolean) {
    pendingEvents.push({type: isAccepted ? 'connected' : 'rejected'});
  }

  writeOverlay(firstRequest.overlayPngBase64);
  ingest.publishResults.once(`publish:${streamName}`, reportPublishResult);
  const ffmpeg = spawn('ffmpeg', listFfmpegArguments(overlayPath, streamName), {
    stdio: 'ignore',
  });
  const stopEncoder = () => ffmpeg.kill('SIGKILL');
  let pollTimer = setTimeout(stopEncoder, POLL_TIMEOUT_MS);

  ffmpeg.on('error', () => pendingEvents.push({type: 'encoderFailed'}));
  ffmpeg.on('close', () => {
    clearTimeout(pollTimer);
    ingest.publishResults.off(`publish:${streamName}`, reportPublishResult);
    rmSync(overlayPath, {force: true});
    pendingEvents.push({type: 'disconnected'});
  });

  return {
    streamKey,
    stopEncoder,
    handlePoll({overlayPngBase64}) {
      clearTimeout(pollTimer);
      pollTimer = setTimeout(stopEncoder, POLL_TIMEOUT_MS);
      if (overlayPngBase64 !== undefined) {
        writeOverlay(overlayPngBase64);
      }
      return pendingEvents.splice(0);
    },
  };
}
