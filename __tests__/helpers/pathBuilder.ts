import { pairs } from 'd3-array';

import { buildTrack, createLeg, NOISE } from '@/__tests__/helpers/trackBuilder';
import { offsetPosition } from '@/dev/routes/offsetPosition';
import type { CoursePoint } from '@/types/course';
import type { Fix } from '@/types/track';

const ORIGIN = { lat: 46.5, lon: 11.3 };

/** Metres east and north of the origin, then optionally the seconds of a stop there. */
export type Waypoint = number[];

export const toPosition = ([eastM, northM]: Waypoint, origin = ORIGIN) =>
  offsetPosition(origin, eastM, northM);

export function buildCoursePoints(
  path: Waypoint[],
  origin = ORIGIN,
): CoursePoint[] {
  return path.map((waypoint) => ({
    ...toPosition(waypoint, origin),
    altM: 100,
  }));
}

/** One fix a second along straight lines, so a fix's index is its time in seconds. */
export function buildPathTrack(
  path: Waypoint[],
  { speedMps = 10, seed = 1, noise = NOISE.good, origin = ORIGIN } = {},
): Fix[] {
  const samples = [
    {
      eastM: path[0][0],
      northM: path[0][1],
      speedMps: path[0][2] ? 0 : speedMps,
    },
  ];
  const addStop = ([eastM, northM, stopS = 0]: Waypoint) => {
    for (let second = 0; second < stopS; second++)
      samples.push({ eastM, northM, speedMps: 0 });
  };
  addStop(path[0]);
  for (const [from, to] of pairs(path)) {
    const [eastM, northM] = [to[0] - from[0], to[1] - from[1]];
    const durationS = Math.round(Math.hypot(eastM, northM) / speedMps);
    for (let second = 1; second <= durationS; second++) {
      samples.push({
        eastM: from[0] + (eastM * second) / durationS,
        northM: from[1] + (northM * second) / durationS,
        speedMps,
      });
    }
    addStop(to);
  }
  // A stationary track supplies the noise.
  return buildTrack([createLeg(samples.length - 1, 0)], {
    noise,
    seed,
    origin,
  }).map((fix, idx) => ({
    ...fix,
    ...offsetPosition(fix, samples[idx].eastM, samples[idx].northM),
    speedMps: samples[idx].speedMps || fix.speedMps,
  }));
}

/** Parses waypoints written as in an SVG polyline: "0,0 1000,0". */
export const parsePath = (text: string): Waypoint[] =>
  text
    .trim()
    .split(/\s+/)
    .map((waypoint) => waypoint.split(',').map(Number));
