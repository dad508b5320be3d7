import * as z from 'zod';

/** An error response of the YouTube API. `message` is its `errors[0].reason`. */
export class ApiError extends Error {
  readonly httpStatus: number;

  constructor(httpStatus: number, reason: string) {
    super(reason);
    this.httpStatus = httpStatus;
  }
}

/** Gives a zod issue the API's reason for a missing or an invalid value as its message. */
function createReasonOptions(missingReason: string, invalidReason: string) {
  return {
    error: ({input}: {input?: unknown}) =>
      input === undefined ? missingReason : invalidReason,
  };
}

function createTitleSchema(maxLength: number) {
  return z
    .string('titleRequired')
    .max(maxLength, 'invalidTitle')
    .regex(/^[^<>]+$/, 'invalidTitle');
}

export const broadcastBodySchema = z.object({
  snippet: z.object(
    {
      title: createTitleSchema(100),
      scheduledStartTime: z
        .string('scheduledStartTimeRequired')
        .refine(
          time => Date.parse(time) > Date.now(),
          'invalidScheduledStartTime',
        ),
    },
    'titleRequired',
  ),
  status: z.object(
    {
      privacyStatus: z.enum(
        ['public', 'unlisted', 'private'],
        createReasonOptions('privacyStatusRequired', 'invalidPrivacyStatus'),
      ),
      selfDeclaredMadeForKids: z.boolean('invalidValue').optional(),
    },
    'privacyStatusRequired',
  ),
  contentDetails: z
    .object({
      enableAutoStart: z.boolean('invalidAutoStart').optional(),
      enableAutoStop: z.boolean('invalidAutoStop').optional(),
      enableEmbed: z.boolean('invalidEmbedSetting').optional(),
    })
    .default({}),
});

export const streamBodySchema = z.object({
  snippet: z.object({title: createTitleSchema(128)}, 'titleRequired'),
  cdn: z
    .object(
      {
        ingestionType: z.enum(
          ['rtmp', 'dash', 'hls'],
          createReasonOptions('ingestionTypeRequired', 'invalidValue'),
        ),
        resolution: z.enum(
          [
            '240p',
            '360p',
            '480p',
            '720p',
            '1080p',
            '1440p',
            '2160p',
            'variable',
          ],
          createReasonOptions('resolutionRequired', 'invalidResolution'),
        ),
        frameRate: z.enum(
          ['30fps', '60fps', 'variable'],
          createReasonOptions('frameRateRequired', 'invalidFrameRate'),
        ),
      },
      'cdnRequired',
    )
    .refine(
      ({resolution, frameRate}) =>
        (resolution === 'variable') === (frameRate === 'variable'),
      'invalidFrameRate',
    ),
});

/** Validates a write. Each top-level property of `body` must be named in the `part` parameter. */
export function parseBody<Body>(
  schema: z.ZodType<Body>,
  body: object,
  parts: string[],
): Body {
  if (Object.keys(body).some(propertyName => !parts.includes(propertyName))) {
    throw new ApiError(400, 'unexpectedPart');
  }
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError(400, result.error.issues[0]?.message ?? 'invalidValue');
  }
  return result.data;
}
