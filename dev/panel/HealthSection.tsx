import { Section, Select, Switch } from '@/dev/panel/controls';
import { useWorldField } from '@/dev/panel/useWorld';
import type { World } from '@/dev/simulator/World';

export function HealthSection({ world }: { world: World }) {
  const { value: workouts } = useWorldField(world, 'healthWorkouts');
  return (
    <Section
      title="Health store"
      hint="Workouts that the app saves are listed here."
    >
      <Select
        label="Health access"
        options={[
          ['undetermined', 'Grant when asked'],
          ['granted', 'Granted'],
          ['denied', 'Refused'],
          ['notInstalled', 'Not installed'],
          ['unsupported', 'Not supported'],
        ]}
        {...useWorldField(world, 'healthAccess')}
      />
      <Switch
        label="Health writes fail"
        {...useWorldField(world, 'isHealthStoreFailing')}
      />
      {workouts.length > 0 && (
        <ol aria-label="Saved workouts">
          {workouts.map((workout) => (
            <li key={workout.rideId} className="row">
              {workout.name}: {(workout.distanceM / 1000).toFixed(2)} km,{' '}
              {workout.locationCount} locations, {workout.heartRateCount} heart
              rates, {workout.pauseCount} pauses
            </li>
          ))}
        </ol>
      )}
    </Section>
  );
}
