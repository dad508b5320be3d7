import {mkdirSync, writeFileSync} from 'node:fs';
import cors from 'cors';
import express from 'express';
import {isProgramInstalled} from '../../backend/prerequisites';
import type {
  EncoderRequest,
  EncoderStatus,
} from '../../fakes/streaming/encoderProtocol';
import {listenOnLoopback} from '../listenOnLoopback';
import {
  BALL_PATH,
  PITCH_PATH,
  startEncoderSession,
  type EncoderSession,
} from './encoderSession';
import {INGEST_DIRECTORY} from './ingestAddress';
import {drawBall, drawPitch} from './pitchPictures';
import type {Ingest} from './rtmpIngest';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** The camera and encoder of the dev StreamPublisher. */
export function startEncoderServer(ingest: Ingest): Promise<void> {
  mkdirSync(INGEST_DIRECTORY, {recursive: true});
  writeFileSync(PITCH_PATH, drawPitch(1));
  writeFileSync(BALL_PATH, drawBall());
  const sessionById = new Map<string, EncoderSession>();
  let previewPng: Buffer | undefined;

  function stopSession(sessionId: string) {
    sessionById.get(sessionId)?.stopEncoder();
    sessionById.delete(sessionId);
  }

  function startSession(sessionId: string, request: EncoderRequest) {
    // An app that was offline could not stop its previous session.
    for (const [previousId, {streamKey}] of sessionById) {
      if (streamKey === request.streamKey) {
        stopSession(previousId);
      }
    }
    const session = startEncoderSession(ingest, request);
    sessionById.set(sessionId, session);
    return session;
  }

  const app = express().use(
    cors({origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 600}),
    express.json({limit: '10mb'}),
  );
  app.get('/status', (_request, response) => {
    const status: EncoderStatus = {hasFfmpeg: isProgramInstalled('ffmpeg')};
    response.json(status);
  });
  app.get('/preview.png', (_request, response) => {
    previewPng ??= drawPitch(3);
    response.type('png').send(previewPng);
  });
  app.put('/sessions/:sessionId', ({params: {sessionId}, body}, response) => {
    const session = sessionById.get(sessionId) ?? startSession(sessionId, body);
    response.json(session.handlePoll(body));
  });
  app.delete('/sessions/:sessionId', ({params}, response) => {
    stopSession(params.sessionId);
    response.sendStatus(204);
  });
  return listenOnLoopback('encoder', app);
}
