import type { RoadPlan } from '@/dev/routes/generateRoad';

const VALLEY_START = { lat: 45.32, lon: 5.61, altM: 310 };

export const HILLY_LOOP: RoadPlan = {
  seed: 11,
  start: VALLEY_START,
  gradeNoisePct: 1.2,
  gradeBlendM: 120,
  isLoop: true,
  sections: [
    { lengthM: 2200, gradePct: 0.3 },
    { lengthM: 1800, gradePct: 5 },
    { lengthM: 900, gradePct: -0.5 },
    { lengthM: 1600, gradePct: -4 },
    { lengthM: 1900, gradePct: 0 },
    { lengthM: 3200, gradePct: 6.8, hasSwitchbacks: true },
    { lengthM: 1000, gradePct: -0.5 },
    { lengthM: 3900, gradePct: -5 },
    { lengthM: 2200, gradePct: -0.4 },
    { lengthM: 1000, gradePct: 7.5 },
    { lengthM: 600, gradePct: -0.5 },
    { lengthM: 2500, gradePct: -4 },
    { lengthM: 2200, gradePct: -0.4 },
  ],
};

export const MOUNTAIN_LOOP: RoadPlan = {
  seed: 23,
  start: { lat: 45.12, lon: 6.05, altM: 720 },
  gradeNoisePct: 1.4,
  gradeBlendM: 500,
  isLoop: true,
  sections: [
    { lengthM: 12_000, gradePct: 0.5 },
    { lengthM: 6000, gradePct: 5.5 },
    { lengthM: 8000, gradePct: 7.5, hasSwitchbacks: true },
    { lengthM: 5000, gradePct: -7, hasSwitchbacks: true },
    { lengthM: 9000, gradePct: -5 },
    { lengthM: 14_000, gradePct: 0 },
    { lengthM: 9000, gradePct: 5 },
    { lengthM: 7000, gradePct: 8, hasSwitchbacks: true },
    { lengthM: 18_000, gradePct: -5.5 },
    { lengthM: 10_000, gradePct: -0.8 },
    { lengthM: 5000, gradePct: 7, hasSwitchbacks: true },
    { lengthM: 8000, gradePct: -5.5 },
    { lengthM: 9000, gradePct: -0.4 },
  ],
};

export const FLAT_ROAD: RoadPlan = {
  seed: 5,
  start: VALLEY_START,
  gradeNoisePct: 0.15,
  gradeBlendM: 0,
  isLoop: false,
  sections: [{ lengthM: 5000, gradePct: 0 }],
};

export const SINGLE_CLIMB: RoadPlan = {
  seed: 6,
  start: VALLEY_START,
  gradeNoisePct: 0,
  gradeBlendM: 0,
  isLoop: false,
  sections: [
    { lengthM: 1000, gradePct: 0 },
    { lengthM: 1000, gradePct: 6 },
    { lengthM: 1000, gradePct: 0 },
  ],
};

export const ROLLING_ROAD: RoadPlan = {
  seed: 8,
  start: VALLEY_START,
  gradeNoisePct: 0.5,
  gradeBlendM: 120,
  isLoop: false,
  sections: [
    { lengthM: 1500, gradePct: 1.8 },
    { lengthM: 1200, gradePct: -1.5 },
    { lengthM: 800, gradePct: 0.3 },
  ],
};
