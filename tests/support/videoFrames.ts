import {spawnSync} from 'node:child_process';
import {RECORDINGS_DIRECTORY} from '../../dev/config';
import {FRAME_SIZE} from '../../dev/servers/streaming/pitchPictures';

const BYTES_PER_PIXEL = 4;

/** Compression moves a pixel's green value by less than this, and a changed digit by more. */
const PIXEL_TOLERANCE = 100;

/** The first frame of the input as RGBA bytes at 360p. It is empty if the input has no frame. */
function decodeFrame(inputArguments: string[], input?: Buffer): Buffer {
  const outputOptions = `-frames:v 1 -vf scale=${FRAME_SIZE.width}:${FRAME_SIZE.height}:flags=area -pix_fmt rgba -f rawvideo -`;
  return spawnSync('ffmpeg', [...inputArguments, ...outputOptions.split(' ')], {
    input,
    stdio: ['pipe', 'pipe', 'ignore'],
  }).stdout;
}

/** A negative `offsetSec` counts from the end of what the RTMP ingest has recorded so far. */
export function decodeRecordedFrame(
  videoId: string,
  offsetSec: number,
): Buffer {
  return decodeFrame([
    offsetSec < 0 ? '-sseof' : '-ss',
    String(offsetSec),
    '-i',
    `${RECORDINGS_DIRECTORY}/${videoId}.mp4`,
  ]);
}

export function decodePng(pngBase64: string): Buffer {
  return decodeFrame(
    ['-f', 'png_pipe', '-i', '-'],
    Buffer.from(pngBase64, 'base64'),
  );
}

/** Whether `frame` has the colour of every opaque pixel of `overlay`. An empty overlay never matches. */
export function containsOverlay(frame: Buffer, overlay: Buffer): boolean {
  const opaqueOffsets = Array.from(
    {length: overlay.length / BYTES_PER_PIXEL},
    (_, index) => index * BYTES_PER_PIXEL,
  ).filter(offset => overlay[offset + 3] === 255);
  return (
    frame.length === overlay.length &&
    opaqueOffsets.length > 0 &&
    opaqueOffsets.every(
      offset =>
        Math.abs(frame.readUInt8(offset + 1) - overlay.readUInt8(offset + 1)) <
        PIXEL_TOLERANCE,
    )
  );
}
