import type {PublisherEvent} from '../../../src/services/streaming/StreamPublisher';

export const ENCODER_POLL_INTERVAL_MS = 400;

/** The body of `PUT /sessions/<id>`. The first request starts the session, and later ones keep it alive. */
export interface EncoderRequest {
  streamKey: string;
  width: number;
  height: number;
  /** Present when it differs from that of the previous request. */
  overlayPngBase64?: string | null;
}

/** The events since the previous request. */
export type EncoderResponse = PublisherEvent[];

/** The response to `GET /status`. */
export interface EncoderStatus {
  hasFfmpeg: boolean;
}
