import * as z from 'zod/mini';

import { countSchema, idSchema } from '@/lib/contracts/callable';
import type { EventEntry } from '@/lib/contracts/entry';

export const shareLinkSchema = z.object({
  shareId: idSchema,
  invite: z.nullable(z.object({ key: idSchema, keyVersion: countSchema })),
});
export type ShareLink = z.output<typeof shareLinkSchema>;

/** Secrets go in the fragment, which browsers send to no server and in no referrer. */
export function buildShareLink(
  webOrigin: string,
  entry: Pick<EventEntry, 'shareMode' | 'shareId' | 'shareKey' | 'keyVersion'>,
): string {
  const invite =
    entry.shareMode === 'invite'
      ? `&v=${entry.keyVersion}&k=${entry.shareKey}`
      : '';
  return `${webOrigin.replace(/\/$/, '')}/watch#s=${entry.shareId}${invite}`;
}

/** Parses `location.hash`, ignoring punctuation copied with the link. Null if it is no link. */
export function parseShareLink(fragment: string): ShareLink | null {
  const parameters = new URLSearchParams(fragment.replace(/^#/, ''));
  const [shareId, key, version] = ['s', 'k', 'v'].map(
    (name) => parameters.get(name)?.match(/^[\w-]+/)?.[0],
  );
  const invite = key ? { key, keyVersion: Number(version) } : null;
  return shareLinkSchema.safeParse({ shareId, invite }).data ?? null;
}
