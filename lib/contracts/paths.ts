export const ENTRIES_PATH = 'entries';

export const getEventPath = (code: string) => `events/${code}`;

export const getEntryPath = (entryId: string) => `${ENTRIES_PATH}/${entryId}`;

export const getHistoryPath = (entryId: string) =>
  `${getEntryPath(entryId)}/livePositions`;

export const getFeedPath = (feedId: string) => `feeds/${feedId}`;
