import { Section, Select, Switch } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

export function SensorSection({ world }: { world: World }) {
  return (
    <Section title="Sensors" hint="Pair them on the Ride tab.">
      <Select
        label="Bluetooth"
        options={[
          ['ready', 'On'],
          ['poweredOff', 'Off'],
          ['unauthorized', 'Permission refused'],
          ['unsupported', 'Not supported'],
        ]}
        {...useWorldField(world, 'bluetoothState')}
      />
      <Switch
        label="Heart-rate strap in range"
        {...useWorldField(world, 'isHeartRateInRange')}
      />
      <Switch
        label="Cadence sensor in range"
        {...useWorldField(world, 'isCadenceInRange')}
      />
    </Section>
  );
}
