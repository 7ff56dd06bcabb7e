import { useMemo, useState } from 'react';

import { GhostRaceCard } from '@/app/ghost/GhostRaceCard';
import { ChartCard } from '@/app/report/ChartCard';
import { SensorChartCard } from '@/app/sensors/SensorChartCard';
import { MapCard } from '@/components/map/MapCard';
import { getCursorMarkers } from '@/components/map/routeMarkers';
import { MIN_ELEVATION_SPAN_M } from '@/lib/drawing/chartLayout';
import { SENSOR_KINDS } from '@/lib/sensors/sensorProfiles';
import type { RideWithReport } from '@/types/ride';

/** The map and the charts, which share one cursor. They are adjacent so that a touch on a chart shows on the map. */
export function RouteExplorer({ ride, report }: RideWithReport) {
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);
  const climbRanges = useMemo(
    () =>
      report.climbs.map(({ startDistanceM, lengthM }) => ({
        startDistanceM,
        endDistanceM: startDistanceM + lengthM,
      })),
    [report.climbs],
  );
  const sharedProps = {
    totalDistanceM: report.summary.distanceM,
    cursorDistanceM,
    onCursorChange: setCursorDistanceM,
  };

  return (
    <>
      <MapCard
        route={report.route}
        height={250}
        accessibilityLabel="Map of the route"
        markers={getCursorMarkers(report.route, cursorDistanceM)}
      />
      {report.summary.distanceM > 0 && (
        <>
          <ChartCard
            title="Speed"
            icon="speedometer"
            kind="speed"
            series={report.speedSeries}
            startsAtZero
            {...sharedProps}
          />
          {report.elevationSeries && (
            <ChartCard
              title="Elevation"
              icon="image-filter-hdr"
              kind="elevation"
              series={report.elevationSeries}
              minSiSpan={MIN_ELEVATION_SPAN_M}
              highlights={climbRanges}
              {...sharedProps}
            />
          )}
          {SENSOR_KINDS.map((kind) => (
            <SensorChartCard
              key={kind}
              kind={kind}
              report={report[kind]}
              {...sharedProps}
            />
          ))}
          {ride.ghostRideId && (
            <GhostRaceCard
              rideId={ride.id}
              ghostRideId={ride.ghostRideId}
              {...sharedProps}
            />
          )}
        </>
      )}
    </>
  );
}
