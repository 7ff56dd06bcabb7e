import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { formatPercentage } from '@/app/transfer/describeTransfer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { RADIUS } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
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
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isCancelled = useSelector((state: TransferRootState) =>
    selectIsCancelled(state, kind),
  );
  // The system suspends the job when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percentage = progress.completedFraction * 100;
  return (
    <TitledCard
      {...HEADERS[kind]}
      accessory={
        <AppText variant="heading">{formatPercentage(progress)}</AppText>
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={HEADERS[kind].title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(percentage)}
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View
          style={{ width: `${percentage}%`, backgroundColor: colors.accent }}
        />
      </View>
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

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
