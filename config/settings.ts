import * as z from 'zod';

const FINGERPRINT_PATTERN = /^([\dA-F]{2}:){31}[\dA-F]{2}$/;

const textSchema = z.string('is missing');
// The bundlers inline the raw value, so trimming it here would not help.
const tokenSchema = textSchema.regex(/^\S+$/, 'must contain no whitespace');

const sharedSettingsSchema = z.object({
  APPLICATION_ID: textSchema.regex(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'must be letters and digits in reverse-DNS form, such as com.example.wheelwake',
  ),
  EXPO_PUBLIC_FIREBASE_API_KEY: tokenSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: tokenSchema,
});

export const appSettingsSchema = sharedSettingsSchema.extend({
  EXPO_PUBLIC_SITE_URL: textSchema.regex(
    /^https:\/\/[a-z\d.-]+\/?$/i,
    'must be an https origin, such as https://example.web.app',
  ),
  EXPO_PUBLIC_APPLE_SERVICES_ID: tokenSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: tokenSchema,
  GOOGLE_MAPS_ANDROID_API_KEY: tokenSchema,
  EAS_PROJECT_ID: tokenSchema,
});

export const siteSettingsSchema = sharedSettingsSchema.extend({
  ANDROID_CERT_FINGERPRINTS: textSchema
    .toUpperCase()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine(
      (items) =>
        items.length > 0 &&
        items.every((item) => FINGERPRINT_PATTERN.test(item)),
      'must be comma-separated SHA-256 fingerprints, each 32 bytes in the form AB:CD:…',
    ),
  SITE_OPERATOR_NAME: textSchema,
  SITE_OPERATOR_EMAIL: textSchema.pipe(z.email('must be an email address')),
});

/** A blank variable counts as unset. The error names every variable that is missing or malformed. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value?.trim()),
    ),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `  ${String(path[0])} ${message}`,
  );
  throw new Error(
    ['Invalid build settings (see .env.example):', ...lines].join('\n'),
  );
}
