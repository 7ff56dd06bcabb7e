import { Section, Select, Switch } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import type { Simulator } from '@/dev/simulator/startSimulator';

/** Long enough for the app to ask what to do with an active ride. */
const POWER_OFF_HOURS = 7;

export function DeviceSection({ simulator }: { simulator: Simulator }) {
  const { world } = simulator;

  function confirmErase() {
    if (window.confirm('Erase every ride and setting in the app?')) {
      simulator.eraseAppData();
    }
  }

  return (
    <Section title="Phone" hint="Try these during a ride.">
      <Select
        label="Screen width"
        options={[
          [320, 'Small, 320'],
          [390, 'Medium, 390'],
          [430, 'Large, 430'],
        ]}
        {...useWorldField(world, 'frameWidth')}
      />
      <Switch label="Screen locked" {...useWorldField(world, 'isLocked')} />
      <Switch label="Network" {...useWorldField(world, 'isOnline')} />
      <Switch label="Storage full" {...useWorldField(world, 'isStorageFull')} />
      <div className="row">
        <button className="button" onClick={simulator.killApp}>
          Kill the app
        </button>
        <button
          className="button"
          onClick={() => simulator.powerOff(POWER_OFF_HOURS * 3_600_000)}
        >
          Power off for {POWER_OFF_HOURS} h
        </button>
      </div>
      <button className="button destructive" onClick={confirmErase}>
        Erase app data
      </button>
    </Section>
  );
}
