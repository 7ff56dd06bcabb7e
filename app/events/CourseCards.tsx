import { useState } from 'react';

import { ChartCard } from '@/app/report/ChartCard';
import { MIN_ELEVATION_SPAN_M } from '@/app/report/RouteExplorer';
import { MapCard } from '@/components/map/MapCard';
import { TitledCard } from '@/components/ui/Card';
import { Table } from '@/components/ui/Table';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { getRoutePointAt } from '@/lib/drawing/route';
import { formatQuantity } from '@/lib/text/quantities';
import type { CourseView } from '@/types/course';
import type { EventDetails } from '@/types/live';
import type { MapMarker } from '@/types/map';

const STOP_COLUMNS = [
  { title: 'Stop', flex: 3 },
  { title: 'From start', flex: 2 },
];

export function CourseCards({
  event,
  view,
}: {
  event: EventDetails;
  view: CourseView;
}) {
  const { colors } = useTheme();
  const { units } = useProfile();
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);

  function locateMarker(
    distanceM: number | null,
    marker: Omit<MapMarker, 'lat' | 'lon'>,
  ): MapMarker[] {
    const point = distanceM !== null && getRoutePointAt(view.route, distanceM);
    return point ? [{ ...point, ...marker }] : [];
  }
  const markers = [
    ...event.restStops.flatMap(({ name, distanceM }, index) =>
      locateMarker(distanceM, {
        id: `stop-${index}`,
        color: colors.accent,
        label: name,
      }),
    ),
    ...locateMarker(cursorDistanceM, {
      id: 'cursor',
      color: METRIC_COLORS.time,
    }),
  ];

  return (
    <>
      <MapCard
        route={view.route}
        height={280}
        accessibilityLabel="Map of the course"
        markers={markers}
      />
      {view.elevationSeries && (
        <ChartCard
          title="Elevation"
          icon="image-filter-hdr"
          kind="elevation"
          series={view.elevationSeries}
          minSiSpan={MIN_ELEVATION_SPAN_M}
          totalDistanceM={event.lengthM}
          cursorDistanceM={cursorDistanceM}
          onCursorChange={setCursorDistanceM}
        />
      )}
      {event.restStops.length > 0 && (
        <TitledCard title="Rest stops" icon="coffee-outline">
          <Table
            label="Rest stops"
            columns={STOP_COLUMNS}
            rows={event.restStops.map(({ name, distanceM }) => [
              name,
              formatQuantity('distance', distanceM, units),
            ])}
          />
        </TitledCard>
      )}
    </>
  );
}
