import * as z from 'zod';

const requiredValueSchema = z.string().min(1, 'The value is empty');

const releaseConfigurationSchema = z.object({
  firebase: z.object({
    apiKey: requiredValueSchema,
    projectId: requiredValueSchema,
    appId: requiredValueSchema,
  }),
  supportEmail: z.email(),
  /** A platform without a key does not offer the camera-only publisher. */
  nodeMediaLicenseKeys: z
    .object({android: z.string().optional(), ios: z.string().optional()})
    .default({}),
});

export type ReleaseConfiguration = z.output<typeof releaseConfigurationSchema>;

export function parseReleaseConfiguration(json: unknown): ReleaseConfiguration {
  const result = releaseConfigurationSchema.safeParse(json);
  if (!result.success) {
    throw new Error(
      `release.config.json is invalid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
