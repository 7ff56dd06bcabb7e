import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ImportCounts, ImportResult } from '@/app/transfer/ImportResult';
import { ProgressCard } from '@/app/transfer/ProgressCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useImportFilesMutation } from '@/lib/store/transferEndpoints';
import { resetTransfer, selectImportProgress } from '@/lib/store/transferSlice';
import { describeFailure } from '@/lib/text/failures';
import type { StackScreenProps } from '@/types/navigation';

function ImportGuide() {
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        title="Bring your history"
        message="Choose GPX, TCX or FIT files, or a whole ZIP archive. Rides already in your log aren’t added twice."
      />
      <SectionTitle title="Getting your archive" />
      <Notice
        icon="folder-zip-outline"
        tone="accent"
        title="From Strava"
        message="Request it in your account settings on Strava’s website. No need to unzip it."
      />
      <Notice
        icon="folder-zip-outline"
        tone="accent"
        title="From Garmin"
        message="Request a data export in your Garmin account on the web. No need to unzip it."
      />
    </>
  );
}

export function ImportScreen({ navigation }: StackScreenProps<'Import'>) {
  const latestProgress = useSelector(selectImportProgress);
  const [importFiles, { isLoading, error }] = useImportFilesMutation();
  // Below the picker's error, an earlier result would seem to describe the new files.
  const progress = error ? undefined : latestProgress;
  const isRunning = progress?.status === 'running';
  const dispatch = useDispatch();
  // A result that has been seen gives way to the guide.
  useEffect(() => () => void dispatch(resetTransfer('import')), [dispatch]);
  return (
    <Screen
      title="Import rides"
      onBack={navigation.goBack}
      footer={
        !isRunning && (
          <Button
            label="Choose files"
            icon="folder-open-outline"
            variant="main"
            isBusy={isLoading}
            onPress={importFiles}
            style={{ flex: 1 }}
          />
        )
      }
    >
      <FailureNotice
        title="Couldn’t open your files"
        message={error && describeFailure(error)}
      />
      {!progress && <ImportGuide />}
      {isRunning && (
        <ProgressCard kind="import" progress={progress}>
          <ImportCounts progress={progress} />
        </ProgressCard>
      )}
      {progress && !isRunning && <ImportResult progress={progress} />}
    </Screen>
  );
}
