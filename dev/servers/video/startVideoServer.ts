import path from 'node:path';
import express from 'express';
import {RECORDINGS_DIRECTORY} from '../../config';
import {listenOnLoopback} from '../listenOnLoopback';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');

/** Serves the embed pages and player APIs of both platforms, at their paths, over the local recordings. */
export async function startVideoServer(): Promise<void> {
  const server = express();
  server.get(['/iframe_api', '/en_US/sdk.js'], (_request, response) =>
    response.sendFile('playerApis.js', {root: PUBLIC_DIRECTORY}),
  );
  server.get(['/embed/:videoId', '/plugins/video.php'], (_request, response) =>
    response.sendFile('embed.html', {root: PUBLIC_DIRECTORY}),
  );
  server.use('/recordings', express.static(RECORDINGS_DIRECTORY));
  await listenOnLoopback('video', server);
}
