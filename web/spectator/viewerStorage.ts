import { idSchema } from '@/lib/contracts/callable';
import { readStoredValue, writeStoredValue } from '@/web/shared/storage';

const LINK_ITEMS = ['teamToken', 'stop', 'mapView'] as const;

export const getLinkStorageKey = (
  shareId: string,
  item: (typeof LINK_ITEMS)[number],
) => `link.${shareId}.${item}`;

export const readTeamToken = (shareId: string) =>
  readStoredValue(getLinkStorageKey(shareId, 'teamToken'), idSchema);

export const writeTeamToken = (shareId: string, teamToken: string | null) =>
  writeStoredValue(getLinkStorageKey(shareId, 'teamToken'), teamToken);

export function clearLinkStorage(shareId: string): void {
  for (const item of LINK_ITEMS)
    writeStoredValue(getLinkStorageKey(shareId, item), null);
}

/** The same after a reload, so that one browser counts as one viewer. */
export function getViewerId(): string {
  const viewerId = readStoredValue('viewerId', idSchema) ?? crypto.randomUUID();
  writeStoredValue('viewerId', viewerId);
  return viewerId;
}
