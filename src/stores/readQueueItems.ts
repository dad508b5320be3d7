import * as z from 'zod';
import type {CrashReporter} from '../services/deviceServices';
import type {WriteKind} from '../services/queuedWrites';
import type {RecordStorage} from '../services/recordStorage';
import type {QueueItem} from './writeQueue';

/** Only the shape is checked. The server judges the values, and its refusal keeps the user's text. */
const payloadByKindSchema = z.object({
  availability: z.object({
    eventId: z.string(),
    playerId: z.string(),
    status: z.string(),
    changedAt: z.number(),
  }),
  message: z.object({clientId: z.string(), body: z.string()}),
  photo: z.object({
    playerId: z.string(),
    photoKey: z.string(),
    imageBase64: z.string(),
  }),
  preferences: z.object({}),
} satisfies Record<WriteKind, z.ZodType>);

const itemSchema = z
  .object({
    id: z.string(),
    kind: payloadByKindSchema.keyof(),
    teamId: z.string(),
    payload: z.unknown(),
    sequence: z.number(),
    enqueuedAt: z.number(),
    status: z.enum(['pending', 'delivered', 'rejected']),
  })
  .refine(
    ({kind, payload}) =>
      payloadByKindSchema.shape[kind].safeParse(payload).success,
  );

/** The stored items, oldest first. A malformed record is skipped, so that it affects no other item. */
export async function readQueueItems(
  storage: RecordStorage,
  crashReporter: CrashReporter,
): Promise<QueueItem[]> {
  const records = [...(await storage.readAllRecords<QueueItem>()).values()];
  const items = records.filter(record => itemSchema.safeParse(record).success);
  if (items.length < records.length) {
    crashReporter.recordError(
      new Error(
        `${records.length - items.length} of ${records.length} write queue records are malformed`,
      ),
    );
  }
  return items.sort((first, second) => first.sequence - second.sequence);
}
