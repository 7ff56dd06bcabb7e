import { useState } from 'react';
import { View } from 'react-native';

import { ChartCard } from '@/app/report/ChartCard';
import { ClimbMetrics } from '@/app/report/ClimbMetrics';
import { MapCard } from '@/components/map/MapCard';
import { getCursorMarkers } from '@/components/map/routeMarkers';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { useProfile } from '@/hooks/useProfile';
import { formatCount, getQuantityParts } from '@/lib/text/quantities';
import { formatSegmentName } from '@/lib/text/segments';
import { formatStopwatch } from '@/lib/text/time';
import type { SegmentDetail } from '@/types/log';

/** A climb's figures, map and elevation chart. A touch on the chart shows on the map. */
export function ClimbProfile({ climb }: { climb: SegmentDetail }) {
  const { units } = useProfile();
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);
  const { geometry, view, attemptCount, bestDurationS } = climb;
  return (
    <>
      <Card role="region" aria-label="Climb summary">
        <View>
          <AppText variant="heading" role="heading">
            {formatSegmentName(climb, units)}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatCount(attemptCount, 'attempt')}
            {bestDurationS !== null &&
              ` · best ${formatStopwatch(bestDurationS)}`}
          </AppText>
        </View>
        <ClimbMetrics {...geometry}>
          <Metric
            size="small"
            label="Height"
            {...getQuantityParts('elevation', geometry.gainM, units)}
          />
        </ClimbMetrics>
      </Card>
      <MapCard
        route={view.route}
        height={220}
        accessibilityLabel="Map of the climb"
        markers={getCursorMarkers(view.route, cursorDistanceM)}
      />
      {view.elevationSeries && (
        <ChartCard
          title="Profile"
          icon="image-filter-hdr"
          kind="elevation"
          series={view.elevationSeries}
          totalDistanceM={geometry.lengthM}
          cursorDistanceM={cursorDistanceM}
          onCursorChange={setCursorDistanceM}
        />
      )}
    </>
  );
}
