import type { HealthAccess, HealthStore, Workout } from '@/types/health';

const summarizeWorkout = ({
  segments,
  distances,
  route,
  heartRates,
  ...totals
}: Workout) => ({
  ...totals,
  pauseCount: segments.filter(({ isPause }) => isPause).length,
  locationCount: route.length,
  heartRateCount: heartRates.length,
});

export interface HealthEnvironment {
  /** 'undetermined' becomes 'granted' at the first prompt. */
  healthAccess: HealthAccess | 'undetermined';
  isHealthStoreFailing: boolean;
  healthWorkouts: ReturnType<typeof summarizeWorkout>[];
}

export const DEFAULT_HEALTH_ENVIRONMENT: HealthEnvironment = {
  healthAccess: 'undetermined',
  isHealthStoreFailing: false,
  healthWorkouts: [],
};

interface EnvironmentStore {
  state: HealthEnvironment;
  update(changes: Partial<HealthEnvironment>): void;
}

const createMemoryEnvironment = (): EnvironmentStore => ({
  state: DEFAULT_HEALTH_ENVIRONMENT,
  update(changes) {
    this.state = { ...this.state, ...changes };
  },
});

/** Like Health Connect, it keeps the highest version of each ride's workout. */
export class FakeHealthStore implements HealthStore {
  readonly name = 'Health Connect';

  constructor(
    readonly environment = createMemoryEnvironment(),
    private readonly onOpenSettings?: () => void,
  ) {}

  async getAccess(): Promise<HealthAccess> {
    const { healthAccess } = this.environment.state;
    return healthAccess === 'undetermined' ? 'denied' : healthAccess;
  }

  async requestAccess(): Promise<HealthAccess> {
    if (this.environment.state.healthAccess === 'undetermined')
      this.environment.update({ healthAccess: 'granted' });
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    this.onOpenSettings?.();
  }

  async saveWorkout(workout: Workout): Promise<void> {
    const { healthAccess, isHealthStoreFailing, healthWorkouts } =
      this.environment.state;
    if (healthAccess !== 'granted')
      throw new Error(`healthAccess (${healthAccess}) must be 'granted'`);
    if (isHealthStoreFailing) throw new Error('Simulated write failure');
    const previous = healthWorkouts.find(
      ({ rideId }) => rideId === workout.rideId,
    );
    if (previous && previous.version >= workout.version) return;
    this.environment.update({
      healthWorkouts: [
        ...healthWorkouts.filter((saved) => saved !== previous),
        summarizeWorkout(workout),
      ],
    });
  }
}
