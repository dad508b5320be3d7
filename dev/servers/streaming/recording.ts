import {execFile} from 'node:child_process';
import {readdir, rename, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {RECORDINGS_DIRECTORY} from '../../config';
import {INGEST_APPLICATION_NAME, INGEST_DIRECTORY} from './ingestAddress';

const MIN_REFRESH_INTERVAL_MS = 2000;

/** Each longer copy of a fragmented MP4 keeps the earlier fragments' offsets, so a player can keep reading. */
const LIVE_MP4_FLAGS = 'frag_keyframe+empty_moov';
const SEEKABLE_MP4_FLAGS = 'faststart';

export interface Recording {
  finishRecording(): Promise<void>;
}

/** Joins the FLV files received for `streamKey` into `<videoId>.mp4`, without encoding. */
async function remuxToMp4(
  streamKey: string,
  videoId: string,
  mp4Flags: string,
) {
  const inputDirectory = `${INGEST_DIRECTORY}/${INGEST_APPLICATION_NAME}/${streamKey}`;
  const fileNames = (await readdir(inputDirectory))
    .filter(fileName => fileName.endsWith('.flv'))
    .sort();
  await writeFile(
    `${inputDirectory}/parts.txt`,
    fileNames.map(fileName => `file ${fileName}\n`).join(''),
  );
  await promisify(execFile)(
    'ffmpeg',
    `-v error -y -f concat -i parts.txt -c copy -movflags ${mp4Flags} joined.mp4`.split(
      ' ',
    ),
    {cwd: inputDirectory},
  );
  await rename(
    `${inputDirectory}/joined.mp4`,
    `${RECORDINGS_DIRECTORY}/${videoId}.mp4`,
  );
}

/** Keeps `<videoId>.mp4` up to date while the stream is live. */
export function startRecording(streamKey: string, videoId: string): Recording {
  const startedAt = Date.now();
  let isFinished = false;
  let lastWrite = Promise.resolve();
  let refreshTimer = setTimeout(refreshRecording, MIN_REFRESH_INTERVAL_MS);

  function enqueueWrite(mp4Flags: string) {
    lastWrite = lastWrite
      .then(() => remuxToMp4(streamKey, videoId, mp4Flags))
      .catch(error =>
        console.warn(
          `recording of videoId ${videoId} was not written: code ${error.code}`,
        ),
      );
    return lastWrite;
  }

  async function refreshRecording() {
    await enqueueWrite(LIVE_MP4_FLAGS);
    if (!isFinished) {
      // Each refresh copies the whole recording, so the interval grows with its length.
      refreshTimer = setTimeout(
        refreshRecording,
        Math.max(MIN_REFRESH_INTERVAL_MS, (Date.now() - startedAt) / 20),
      );
    }
  }

  return {
    finishRecording() {
      isFinished = true;
      clearTimeout(refreshTimer);
      return enqueueWrite(SEEKABLE_MP4_FLAGS);
    },
  };
}
