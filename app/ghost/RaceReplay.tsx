import { bisector } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { COMPETITORS } from '@/app/ghost/CompetitorsCard';
import { GapChart } from '@/app/ghost/GapChart';
import { Scrubber } from '@/app/ghost/Scrubber';
import { useReplay } from '@/app/ghost/useReplay';
import { MapCard } from '@/components/map/MapCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/design';
import { divideOrZero } from '@/lib/analysis/numeric';
import { formatStopwatch } from '@/lib/text/time';
import type { GhostTimeline, TimelinePosition } from '@/types/ghost';
import type { RideReport, Series } from '@/types/report';

const distanceBisector = bisector(
  (position: TimelinePosition) => position.distanceM,
);

interface RaceReplayProps {
  report: RideReport;
  gapSeries: Series;
  timeline: GhostTimeline;
}

/** Both riders on the map, at a race time that the play button, the scrubber and the chart all move. */
export function RaceReplay({ report, gapSeries, timeline }: RaceReplayProps) {
  const { fraction, isPlaying, seekToFraction, togglePlayback } = useReplay();
  const lastIndex = timeline.rider.length - 1;
  const index = Math.round(fraction * lastIndex);
  const timeText = formatStopwatch(index * timeline.stepS);

  return (
    <>
      <MapCard
        route={report.route}
        height={250}
        accessibilityLabel="Map with you and the ghost"
        markers={(['ghost', 'rider'] as const).map((id) => ({
          id,
          color: COMPETITORS[id].color,
          ...timeline[id][index],
        }))}
      />
      <Card role="region" aria-label="Replay">
        <View style={styles.controls}>
          <Button
            label={isPlaying ? 'Pause' : 'Play'}
            icon={isPlaying ? 'pause' : 'play'}
            isLabelHidden
            onPress={togglePlayback}
          />
          <Scrubber
            label="Race time"
            valueText={timeText}
            fraction={fraction}
            onChange={seekToFraction}
          />
          <AppText variant="strong" style={styles.time}>
            {timeText}
          </AppText>
        </View>
        <GapChart
          series={gapSeries}
          totalDistanceM={report.summary.distanceM}
          cursorDistanceM={index > 0 ? timeline.rider[index].distanceM : null}
          onCursorChange={(distanceM) =>
            seekToFraction(
              divideOrZero(
                distanceBisector.center(timeline.rider, distanceM),
                lastIndex,
              ),
            )
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  time: { minWidth: 52, textAlign: 'right' },
});
