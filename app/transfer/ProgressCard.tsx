import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { formatPercentage } from '@/app/transfer/describeTransfer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  cancelTransfer,
  selectIsCancelled,
  type TransferKind,
  type TransferRootState,
} from '@/lib/store/transferSlice';
import type { TransferProgress } from '@/types/files';

const HEADERS = {
  import: { title: 'Importing', icon: 'tray-arrow-down' },
  export: { title: 'Exporting', icon: 'tray-arrow-up' },
} as const;

interface ProgressCardProps {
  kind: TransferKind;
  progress: TransferProgress;
  children: ReactNode;
}

export function ProgressCard({ kind, progress, children }: ProgressCardProps) {
  const dispatch = useDispatch();
  const isCancelled = useSelector((state: TransferRootState) =>
    selectIsCancelled(state, kind),
  );
  // The system suspends the job when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <TitledCard
      {...HEADERS[kind]}
      accessory={
        <AppText variant="heading">{formatPercentage(progress)}</AppText>
      }
    >
      <ProgressBar
        label={HEADERS[kind].title}
        fraction={progress.completedFraction}
      />
      {children}
      <AppText variant="small" color="textMuted">
        Keep Wheelwake open. You can use the rest of the app meanwhile.
      </AppText>
      <Button
        label="Cancel"
        isBusy={isCancelled}
        variant="secondary"
        onPress={() => dispatch(cancelTransfer(kind))}
      />
    </TitledCard>
  );
}
