import { compareFiles, sampleFixes } from '@/dev/cli/compareFiles';
import { loadFixes } from '@/dev/cli/loadFixes';
import { compareRides } from '@/lib/analysis/ghost/compareRides';
import { createGhostRacer } from '@/lib/analysis/ghost/ghostRacer';
import { createLiveAnalyzer } from '@/lib/analysis/liveAnalyzer';
import type { Fix } from '@/types/track';

function raceGhost(fixes: Fix[], ghostFixes: Fix[]) {
  const { isRouteMatch, overlapPct } = compareRides(fixes, ghostFixes);
  const analyzer = createLiveAnalyzer();
  const racer = createGhostRacer(ghostFixes);
  const gaps = sampleFixes(fixes, (fix) => {
    analyzer.addFix(fix);
    racer.addFix(fix);
    return { distanceM: analyzer.getStats().distanceM, ...racer.getGap() };
  });
  return { isRouteMatch, overlapPct, gaps };
}

export const runGhost = (args: string[]) =>
  compareFiles(args, loadFixes, raceGhost);
