import { createFixFilter } from '@/lib/analysis/fixFilter';
import { createLiveGrade } from '@/lib/analysis/liveGrade';
import { createOdometer } from '@/lib/analysis/odometer';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { LiveStats } from '@/types/report';
import type { Fix } from '@/types/track';

export interface LiveAnalyzer {
  addFix(fix: Fix): void;
  getStats(): LiveStats;
}

/** Runs the report's filter and odometer one fix at a time, each in constant time. */
export function createLiveAnalyzer(): LiveAnalyzer {
  const odometer = createOdometer();
  const grade = createLiveGrade();
  let last: TrackPoint | null = null;
  const { addFix } = createFixFilter((fix, idx, link, stepM) => {
    last = odometer.addFix(fix, idx, link, stepM);
    grade.addPoint(last);
  });

  return {
    addFix,
    getStats: () => ({
      distanceM: last?.distanceM ?? 0,
      elapsedTimeS: last?.elapsedS ?? 0,
      movingTimeS: last?.movingS ?? 0,
      speedMps: last && (last.isUnderway ? last.speedMps : 0),
      avgSpeedMps: last?.movingS ? last.movingDistanceM / last.movingS : null,
      gradePct: grade.getGradePct(),
      isAutoPaused: odometer.isAutoPaused(),
    }),
  };
}
