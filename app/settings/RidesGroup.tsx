import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { AutoSaveRow } from '@/app/health/AutoSaveRow';
import { formatPercentage } from '@/app/transfer/describeTransfer';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import {
  selectExportProgress,
  selectImportProgress,
} from '@/lib/store/transferSlice';
import type { TransferProgress } from '@/types/files';

const formatStatus = (progress?: TransferProgress) =>
  progress?.status === 'running'
    ? formatPercentage(progress)
    : progress?.status === 'failed'
      ? 'Stopped'
      : undefined;

export function RidesGroup() {
  const navigation = useNavigation();
  const importProgress = useSelector(selectImportProgress);
  const exportProgress = useSelector(selectExportProgress);
  return (
    <RowGroup
      title="Your rides"
      footnote="With the switch on, each ride that you record becomes a workout, with its route and heart rate. Save any other ride from its report."
    >
      <Row
        icon="tray-arrow-down"
        label="Import rides"
        value={formatStatus(importProgress)}
        onPress={() => navigation.navigate('Import')}
      />
      <Row
        icon="tray-arrow-up"
        label="Export all rides"
        value={formatStatus(exportProgress)}
        onPress={() => navigation.navigate('Export')}
      />
      <AutoSaveRow />
    </RowGroup>
  );
}
