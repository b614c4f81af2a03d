import { z } from 'zod';

const settingSchema = z.string().trim().min(1);

/** The variables of `.env` that the app reads. `.env.example` says where each comes from. */
const releaseSettingsSchema = z.object({
  FIREBASE_API_KEY: settingSchema,
  FIREBASE_APP_ID: settingSchema,
  FIREBASE_PROJECT_ID: settingSchema,
  GOOGLE_WEB_CLIENT_ID: settingSchema.endsWith('.apps.googleusercontent.com'),
  GOOGLE_IOS_URL_SCHEME: settingSchema.startsWith('com.googleusercontent.apps.'),
  APPLE_SERVICES_ID: settingSchema,
});
export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

export function parseReleaseSettings(
  variables: Record<string, string | undefined>,
): { ok: true; settings: ReleaseSettings } | { ok: false; invalidNames: string[] } {
  const { data, error } = releaseSettingsSchema.safeParse(variables);
  if (!error) return { ok: true, settings: data };
  return { ok: false, invalidNames: Object.keys(z.flattenError(error).fieldErrors) };
}
