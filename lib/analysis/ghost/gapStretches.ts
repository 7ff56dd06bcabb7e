import { greatest } from 'd3-array';

import { createWindowDelta, getTotal, roundTo } from '@/lib/analysis/numeric';
import type { GapStretch } from '@/types/ghost';

const MAX_STRETCH_COUNT = 3;
const STRETCH_SHARE = 1 / 10;
const MAX_STRETCH_M = 2000;
const STEPS_PER_STRETCH = 10;
/** Position noise alone changes the gap by less. */
const MIN_GAP_CHANGE_S = 2;

function selectLargest(windows: GapStretch[], sign: 1 | -1): GapStretch[] {
  const selected: GapStretch[] = [];
  let remaining = windows.filter(
    ({ gapChangeS }) => sign * gapChangeS >= MIN_GAP_CHANGE_S,
  );
  while (remaining.length > 0 && selected.length < MAX_STRETCH_COUNT) {
    const largest = greatest(remaining, ({ gapChangeS }) => sign * gapChangeS)!;
    selected.push(largest);
    remaining = remaining.filter(
      ({ startDistanceM, endDistanceM }) =>
        endDistanceM <= largest.startDistanceM ||
        startDistanceM >= largest.endDistanceM,
    );
  }
  return selected;
}

/** The stretches of equal length over which the gap fell and rose most. Those of one kind do not overlap. */
export function findGapStretches(
  distancesM: Float64Array,
  gapsS: Float64Array,
) {
  const lengthM = getTotal(distancesM) - distancesM[0];
  const stretchM = Math.min(STRETCH_SHARE * lengthM, MAX_STRETCH_M);
  const stepCount = Math.round(
    (STEPS_PER_STRETCH * (lengthM - stretchM)) / stretchM,
  );
  const getGapChangeS = createWindowDelta(distancesM, gapsS);
  const windows: GapStretch[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const startM = distancesM[0] + (step * (lengthM - stretchM)) / stepCount;
    windows.push({
      startDistanceM: roundTo(startM, 0),
      endDistanceM: roundTo(startM + stretchM, 0),
      gapChangeS: roundTo(getGapChangeS(startM, startM + stretchM), 1),
    });
  }
  return {
    gainedStretches: selectLargest(windows, -1),
    lostStretches: selectLargest(windows, 1),
  };
}
