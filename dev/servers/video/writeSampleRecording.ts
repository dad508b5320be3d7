import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {RECORDINGS_DIRECTORY} from '../../config';
import {PITCH_PATH} from '../streaming/encoderSession';

/** Has ffmpeg write a still picture of the dev pitch as the recording of `videoId`, without streaming it. */
export async function writeSampleRecording(
  videoId: string,
  durationSec: number,
): Promise<void> {
  const options = [
    `-v error -y -framerate 1 -i ${PITCH_PATH} -vf format=yuv420p,loop=-1:1 -t ${durationSec}`,
    '-c:v libx264 -preset ultrafast -g 60 -movflags faststart',
  ];
  await promisify(execFile)('ffmpeg', [
    ...options.join(' ').split(' '),
    `${RECORDINGS_DIRECTORY}/${videoId}.mp4`,
  ]);
}
