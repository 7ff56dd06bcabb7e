import { useState } from 'react';

import { formatFileSize } from '@/app/transfer/describeTransfer';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useShareArchiveMutation } from '@/lib/store/transferEndpoints';
import { formatCount } from '@/lib/text/quantities';
import type { ExportProgress } from '@/types/files';

const MAX_LISTED_NAME_COUNT = 10;

export function ExportResult({
  progress: { archives, exportedCount, unreadableRideNames },
}: {
  progress: ExportProgress;
}) {
  const [shareArchive] = useShareArchiveMutation();
  const { runAction, failureMessage } = useAction();
  const isSplit = archives.length > 1;
  // The share sheet does not say whether the rider saved the file.
  const [openedKeys, setOpenedKeys] = useState<string[]>([]);
  const isOpened = (key: string) => isSplit && openedKeys.includes(key);
  const openShareSheet = (key: string) =>
    runAction(async () => {
      await shareArchive(key).unwrap();
      setOpenedKeys((keys) => [...keys, key]);
    });
  return (
    <>
      {unreadableRideNames.length > 0 && (
        <Notice
          icon="file-alert-outline"
          tone="error"
          title={`${formatCount(unreadableRideNames.length, 'ride')} couldn’t be read`}
          message={`Not in this export: ${unreadableRideNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ')}`}
        />
      )}
      <Notice
        icon="check-circle-outline"
        tone="success"
        title={`${formatCount(exportedCount, 'ride')} ready to save`}
        message={`Save ${isSplit ? `all ${archives.length} parts` : 'the file'} somewhere safe. Wheelwake keeps an export only until it restarts.`}
      />
      <FailureNotice title="Couldn’t share the file" message={failureMessage} />
      <RowGroup footnote="Anyone with these files can see where and when you ride, and your weight.">
        {archives.map(({ key, byteCount, rideCount }, index) => (
          <Row
            key={key}
            icon={isOpened(key) ? 'check' : 'folder-zip-outline'}
            label={
              isSplit
                ? `Save part ${index + 1}${isOpened(key) ? ' again' : ''}`
                : 'Save ZIP file'
            }
            value={`${formatCount(rideCount, 'ride')}, ${formatFileSize(byteCount)}`}
            onPress={() => openShareSheet(key)}
          />
        ))}
      </RowGroup>
    </>
  );
}
