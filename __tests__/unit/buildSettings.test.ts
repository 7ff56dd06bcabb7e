import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import {
  FINGERPRINTS,
  RELEASE_SETTINGS,
} from '@/__tests__/helpers/releaseBuild';
import {
  appSettingsSchema,
  parseSettings,
  siteSettingsSchema,
} from '@/config/settings';

const schema = appSettingsSchema.extend(siteSettingsSchema.shape);
const parseWith = (name, value) =>
  parseSettings(schema, { ...RELEASE_SETTINGS, [name]: value });

it.each([
  ['SITE_OPERATOR_NAME', '  ', 'is missing'],
  ['SITE_OPERATOR_EMAIL', 'example.com', 'must be an email address'],
  ['EXPO_PUBLIC_FIREBASE_API_KEY', 'key\n', 'must contain no whitespace'],
  ['EXPO_PUBLIC_SITE_URL', 'example.com', 'must be an https origin'],
  ['EXPO_PUBLIC_SITE_URL', 'http://example.com', 'must be an https origin'],
  [
    'EXPO_PUBLIC_SITE_URL',
    'https://example.com/app',
    'must be an https origin',
  ],
  // Android refuses a hyphen, and iOS an underscore.
  ['APPLICATION_ID', 'com.my-club.app', 'must be letters and digits'],
  ['APPLICATION_ID', 'com.my_club.app', 'must be letters and digits'],
  // The length of a SHA-1 fingerprint.
  ['ANDROID_CERT_FINGERPRINTS', FINGERPRINTS[0].slice(0, 59), 'must be'],
])('rejects %s=%j', (name, value, message) => {
  expect(() => parseWith(name, value)).toThrow(`${name} ${message}`);
});

it('accepts fingerprints in lower case, with spaces and a trailing comma', () => {
  const name = 'ANDROID_CERT_FINGERPRINTS';
  const value = ` ${FINGERPRINTS.join(', ').toLowerCase()},`;
  expect(parseWith(name, value)[name]).toEqual(FINGERPRINTS);
});

it('lists every setting in .env.example', () => {
  expect(Object.keys(parseEnv(readFileSync('.env.example', 'utf8')))).toEqual(
    expect.arrayContaining(Object.keys(schema.shape)),
  );
});
