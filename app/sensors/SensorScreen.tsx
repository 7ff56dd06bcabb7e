import { useState } from 'react';

import { PairedSensorCard } from '@/app/sensors/PairedSensorCard';
import { SensorScan } from '@/app/sensors/SensorScan';
import { SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorStatuses } from '@/app/sensors/useSensorStatuses';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import {
  useGetBluetoothStateQuery,
  useRequestBluetoothPermissionQuery,
} from '@/lib/store/sensorEndpoints';
import type { StackScreenProps } from '@/types/navigation';

const PROBLEM_TEXTS = {
  poweredOff: {
    title: 'Bluetooth is off',
    message:
      'Switch Bluetooth on, and Wheelwake looks for your sensor by itself.',
  },
  unauthorized: {
    title: 'Wheelwake needs Bluetooth',
    message:
      'To find your sensor, allow Bluetooth or nearby devices for Wheelwake in your phone’s Settings. On Android 11 or older, allow location.',
  },
  unsupported: {
    title: 'Bluetooth isn’t available',
    message:
      'This phone can’t connect to sensors. Your rides are recorded without them.',
  },
};

export function SensorScreen({
  navigation,
  route,
}: StackScreenProps<'Sensor'>) {
  const { kind } = route.params;
  const { bluetooth } = useServices();
  const { runAction } = useAction();
  const [scanCount, setScanCount] = useState(0);
  const statuses = useSensorStatuses();
  const { isLoading: isPrompting } = useRequestBluetoothPermissionQuery();
  const stateQuery = useGetBluetoothStateQuery(undefined, {
    skip: isPrompting,
    pollingInterval: 1000,
    skipPollingIfUnfocused: true,
  });
  const state = stateQuery.isError ? 'unsupported' : stateQuery.data;
  const status = statuses?.[kind];

  function renderBluetooth() {
    if (!state || !statuses) return <Skeleton heights={[280]} />;
    if (state === 'ready')
      return (
        !status && (
          <SensorScan
            key={scanCount}
            kind={kind}
            onRescan={() => setScanCount(scanCount + 1)}
          />
        )
      );
    const action = {
      label: 'Open Settings',
      onPress: () => runAction(() => bluetooth.openSettings()),
    };
    return (
      <EmptyState
        icon="bluetooth-off"
        tone="warning"
        {...PROBLEM_TEXTS[state]}
        action={state === 'unsupported' ? undefined : action}
      />
    );
  }

  return (
    <Screen title={SENSOR_TEXTS[kind].title} onBack={navigation.goBack}>
      {renderBluetooth()}
      {status && <PairedSensorCard kind={kind} status={status} />}
    </Screen>
  );
}
