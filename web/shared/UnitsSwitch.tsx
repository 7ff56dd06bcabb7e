import * as z from 'zod/mini';

import { getDefaultUnits } from '@/lib/text/defaultUnits';
import { QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import { useStoredState } from '@/web/shared/useStoredState';

const unitsSchema = z.enum(['metric', 'imperial']);

export function useUnits() {
  const [units, setUnits] = useStoredState('units', unitsSchema);
  const regionCode = /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null;
  return [
    units ?? getDefaultUnits({ measurementSystem: null, regionCode }),
    setUnits,
  ] as const;
}

interface Props {
  units: Units;
  onChange: (units: Units) => void;
}

export function UnitsSwitch({ units, onChange }: Props) {
  return (
    <div className="units-switch" role="group" aria-label="Units">
      {unitsSchema.options.map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === units}
          onClick={() => onChange(option)}
        >
          {QUANTITIES.distance[option].unit}
        </button>
      ))}
    </div>
  );
}
