import { useState } from 'react';

import { ChartCard } from '@/app/report/ChartCard';
import { MapCard } from '@/components/map/MapCard';
import { getCursorMarkers } from '@/components/map/routeMarkers';
import { TitledCard } from '@/components/ui/Card';
import { Table } from '@/components/ui/Table';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { MIN_ELEVATION_SPAN_M } from '@/lib/drawing/chartLayout';
import { getRoutePointAt } from '@/lib/drawing/route';
import { formatQuantity } from '@/lib/text/quantities';
import type { CourseView } from '@/types/course';
import type { EventDetails } from '@/types/live';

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

  const stopMarkers = event.restStops.flatMap(({ name, distanceM }, index) => {
    const point = getRoutePointAt(view.route, distanceM);
    return point
      ? { ...point, id: `stop-${index}`, color: colors.accent, label: name }
      : [];
  });

  return (
    <>
      <MapCard
        route={view.route}
        height={280}
        accessibilityLabel="Map of the course"
        markers={[
          ...stopMarkers,
          ...getCursorMarkers(view.route, cursorDistanceM),
        ]}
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
