import { SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Metric } from '@/components/ui/Metric';
import { METRIC_COLORS } from '@/constants/themes';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { formatNumber } from '@/lib/text/quantities';
import type { SensorKind, SensorStatus } from '@/types/sensors';

function getHint(
  kind: SensorKind,
  { isConnected, value }: SensorStatus,
): string {
  if (!isConnected)
    return `It connects by itself when it’s awake and in range. ${SENSOR_TEXTS[kind].wakeHint}`;
  return value === null
    ? SENSOR_TEXTS[kind].noValueHint
    : 'It’s recorded with every ride, also while your phone is locked.';
}

export function PairedSensorCard({
  kind,
  status,
}: {
  kind: SensorKind;
  status: SensorStatus;
}) {
  const { sensors } = useServices();
  const { runAction, isBusy, failureMessage } = useAction();
  const { title, icon, unit, unnamedDevice } = SENSOR_TEXTS[kind];
  return (
    <TitledCard
      title={status.device.name || unnamedDevice}
      icon={icon}
      color={METRIC_COLORS[kind]}
      accessory={
        status.isConnected ? (
          <Chip label="Connected" tone="success" />
        ) : (
          <Chip label="Disconnected" tone="warning" />
        )
      }
    >
      <Metric
        label={title}
        value={formatNumber(status.value)}
        unit={unit}
        color={METRIC_COLORS[kind]}
      />
      <AppText color="textMuted">{getHint(kind, status)}</AppText>
      <ErrorText message={failureMessage} />
      <Button
        label="Forget this sensor"
        variant="secondary"
        isBusy={isBusy}
        onPress={() => runAction(() => sensors.forgetSensor(kind))}
      />
    </TitledCard>
  );
}
