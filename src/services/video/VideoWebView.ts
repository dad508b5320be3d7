import type {Ref} from 'react';
import * as z from 'zod';
import type {StreamPlatform} from '../../../domain/destinations/models';
import {EMBED_ERRORS} from '../../../domain/media/playback';

const embedEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({
    type: z.literal('progress'),
    positionSec: z.number(),
    durationSec: z.number(),
  }),
  z.object({type: z.literal('ended')}),
  z.object({type: z.literal('error'), error: z.enum(EMBED_ERRORS)}),
  z.object({type: z.literal('linkPressed')}),
]);

export type EmbedEvent = z.output<typeof embedEventSchema>;

export type EmbedCommand =
  {type: 'playFrom'; positionSec: number} | {type: 'pause'};

export interface EmbedSource {
  platform: StreamPlatform;
  embedUrl: string;
}

export interface VideoWebViewHandle {
  sendCommand(command: EmbedCommand): void;
}

/** A web view that fills its parent with a platform's embedded player, which starts by itself. */
export interface VideoWebViewProps extends EmbedSource {
  /** The accessible name. */
  label: string;
  onEvent(embedEvent: EmbedEvent): void;
  ref?: Ref<VideoWebViewHandle>;
}

/** Returns `null` for any other message, since the platform's frames can post their own. */
export function parseEmbedEvent(message: string): EmbedEvent | null {
  try {
    return embedEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
