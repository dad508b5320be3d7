import {startEncoderServer} from './encoderServer';
import {startRtmpIngest} from './rtmpIngest';
import {startYouTubeServer} from './youtubeServer';

export async function startStreamingServers(): Promise<void> {
  const ingest = await startRtmpIngest();
  await Promise.all([startYouTubeServer(ingest), startEncoderServer(ingest)]);
}
