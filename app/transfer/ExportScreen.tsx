import { skipToken } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';

import { describePartialExport } from '@/app/account/accountTexts';
import { ExportResult } from '@/app/transfer/ExportResult';
import { ProgressCard } from '@/app/transfer/ProgressCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Metric } from '@/components/ui/Metric';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGetBackupStatusQuery } from '@/lib/store/accountEndpoints';
import { useCountRidesQuery } from '@/lib/store/rideEndpoints';
import {
  useExportRidesMutation,
  useValidateArchiveQuery,
} from '@/lib/store/transferEndpoints';
import { selectExportProgress } from '@/lib/store/transferSlice';
import type { StackScreenProps } from '@/types/navigation';

export function ExportScreen({ navigation }: StackScreenProps<'Export'>) {
  const progress = useSelector(selectExportProgress);
  const { data: rideCount } = useCountRidesQuery();
  const { data: backupStatus } = useGetBackupStatusQuery();
  const partialExportText = backupStatus && describePartialExport(backupStatus);
  const [exportRides] = useExportRidesMutation();
  const isRunning = progress?.status === 'running';
  const archiveKey = progress?.archives.at(0)?.key;
  const { currentData: isValid, isLoading: isValidating } =
    useValidateArchiveQuery(archiveKey ?? skipToken);
  const isOutdated = isValid === false;
  const isCompleted = progress?.status === 'completed' && !isOutdated;

  function renderContent() {
    if (isRunning) {
      return (
        <ProgressCard kind="export" progress={progress}>
          <Metric
            label="Exported"
            value={progress.exportedCount.toLocaleString('en')}
          />
        </ProgressCard>
      );
    }
    if (rideCount === 0) {
      return (
        <EmptyState
          icon="bike"
          title="No rides to export"
          message="Record or import a ride first, then come back for a copy."
        />
      );
    }
    if (isValidating) return <Skeleton heights={[110, 60]} />;
    if (isCompleted) return <ExportResult progress={progress} />;
    return (
      <EmptyState
        icon="tray-arrow-up"
        title="Take everything with you"
        message="Each ride becomes a GPX file that other apps can read, packed in ZIP files. Back in Wheelwake, rides keep their names, trims, sensor data and ghosts, and climbs keep their names."
      />
    );
  }

  return (
    <Screen
      title="Export rides"
      onBack={navigation.goBack}
      footer={
        !isRunning &&
        rideCount !== 0 && (
          <Button
            label={isCompleted ? 'Export again' : 'Start export'}
            variant={isCompleted ? 'onScreen' : 'main'}
            onPress={exportRides}
            style={{ flex: 1 }}
          />
        )
      }
    >
      <FailureNotice
        title="The export stopped"
        message={progress?.failureMessage}
      />
      {partialExportText && <Notice {...partialExportText} />}
      {isOutdated && rideCount !== 0 && (
        <Notice
          icon="history"
          tone="accent"
          title="Your rides have changed"
          message="The last export is out of date. Start a new one for a current copy."
        />
      )}
      {renderContent()}
    </Screen>
  );
}
