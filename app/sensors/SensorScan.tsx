import { SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorScan } from '@/app/sensors/useSensorScan';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { METRIC_COLORS } from '@/constants/themes';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { SensorKind } from '@/types/sensors';

const SCAN_FAILURE_HINT =
  'Wait half a minute and search again. On Android 11 or older, Location must be switched on too.';

export function SensorScan({
  kind,
  onRescan,
}: {
  kind: SensorKind;
  onRescan: () => void;
}) {
  const { sensors } = useServices();
  const { devices, phase } = useSensorScan(kind);
  const { runAction, failureMessage } = useAction();
  const { icon, unnamedDevice, wakeHint } = SENSOR_TEXTS[kind];
  const titles = {
    scanning: 'Looking for sensors…',
    finished: devices.length > 0 ? 'Not in the list?' : 'Nothing found',
    failed: 'The search didn’t work',
  };
  return (
    <>
      <FailureNotice
        title="The sensor wasn’t paired"
        message={failureMessage}
      />
      {devices.length > 0 && (
        <RowGroup title="Nearby">
          {devices.map((device) => (
            <Row
              key={device.id}
              icon={icon}
              color={METRIC_COLORS[kind]}
              label={device.name || unnamedDevice}
              value="Pair"
              onPress={() => runAction(() => sensors.pairSensor(kind, device))}
            />
          ))}
        </RowGroup>
      )}
      <EmptyState
        icon="bluetooth-audio"
        title={titles[phase]}
        message={phase === 'failed' ? SCAN_FAILURE_HINT : wakeHint}
        action={{
          label: phase === 'scanning' ? 'Searching' : 'Search again',
          isBusy: phase === 'scanning',
          onPress: onRescan,
        }}
      />
    </>
  );
}
