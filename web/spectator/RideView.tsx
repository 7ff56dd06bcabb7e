import {
  mdiFlagCheckered,
  mdiMapMarkerOutline,
  mdiTerrain,
  mdiWifiOff,
} from '@mdi/js';
import { useMemo, useSyncExternalStore } from 'react';

import { getCoursePointAt } from '@/lib/analysis/course/course';
import { formatCourseDistance, formatQuantity } from '@/lib/text/quantities';
import { CourseMap } from '@/web/map/CourseMap';
import { ElevationProfile } from '@/web/map/ElevationProfile';
import { loadCourse } from '@/web/map/loadCourse';
import { mapViewSchema, WHOLE_COURSE_VIEW } from '@/web/map/useMapView';
import { Card } from '@/web/shared/Card';
import { SelectField } from '@/web/shared/Field';
import { Icon } from '@/web/shared/Icon';
import { Page } from '@/web/shared/Page';
import { UnitsSwitch, useUnits } from '@/web/shared/UnitsSwitch';
import { useStoredState } from '@/web/shared/useStoredState';
import { getArrival } from '@/web/spectator/arrival';
import { ArrivalTimes } from '@/web/spectator/ArrivalTimes';
import { createEventClock } from '@/web/spectator/eventClock';
import type { LiveRide } from '@/web/spectator/FeedFollower';
import { buildMapsLink } from '@/web/spectator/mapsLink';
import { RiderLayer } from '@/web/spectator/RiderLayer';
import { getRiderStatus } from '@/web/spectator/riderStatus';
import { StatusCard } from '@/web/spectator/StatusCard';
import { useSelectedStop } from '@/web/spectator/useSelectedStop';
import { getLinkStorageKey } from '@/web/spectator/viewerStorage';

/** `<bdi>` for an `<option>`: a right-to-left name would separate the next number from its unit. */
const isolateDirection = (text: string) => `\u2068${text}\u2069`;

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

const getTickTime = () =>
  Math.round(Date.now() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;

interface Props {
  shareId: string;
  ride: LiveRide;
}

export function RideView({ shareId, ride }: Props) {
  const { event, rider } = ride;
  const { restStops, lengthM, timeZone } = event;
  const now =
    useSyncExternalStore(subscribeToTicks, getTickTime) + ride.clockOffsetMs;
  const status = getRiderStatus(ride, now);
  const clock = useMemo(() => createEventClock(timeZone), [timeZone]);
  const { course, route, elevationSeries } = useMemo(
    () => loadCourse(event.course),
    [event.course],
  );

  const [units, setUnits] = useUnits();
  const [mapView, setMapView] = useStoredState(
    getLinkStorageKey(shareId, 'mapView'),
    mapViewSchema,
  );
  const [stop, selectStop] = useSelectedStop(
    shareId,
    restStops,
    status.distanceM,
  );
  const mapStops = useMemo(
    () => restStops.map((item) => ({ ...item, isSelected: item === stop })),
    [restStops, stop],
  );

  const renderArrival = (distanceM: number) => (
    <ArrivalTimes
      arrival={getArrival(ride, status, course, distanceM)}
      clock={clock}
      now={now}
    />
  );
  const finishCard = (
    <Card
      icon={mdiFlagCheckered}
      tone="time"
      title="Finish"
      detail={
        ride.feed.liveState === 'live' &&
        `${formatCourseDistance(lengthM - status.distanceM, units)} to go`
      }
    >
      {renderArrival(lengthM)}
    </Card>
  );
  const stopCard = stop && (
    <section className="card stop-card" aria-label="Rest stop">
      <SelectField
        label="Your stop"
        value={restStops.indexOf(stop)}
        onChange={({ target }) => selectStop(restStops[Number(target.value)])}
      >
        {restStops.map(({ name, distanceM }, index) => (
          <option key={index} value={index}>
            {isolateDirection(name)} · {formatCourseDistance(distanceM, units)}
          </option>
        ))}
      </SelectField>
      {renderArrival(stop.distanceM)}
      <a
        className="button"
        data-variant="text"
        target="_blank"
        rel="noreferrer"
        href={buildMapsLink(
          getCoursePointAt(course, stop.distanceM),
          stop.name,
          navigator.userAgent,
        )}
      >
        <Icon path={mdiMapMarkerOutline} />
        Open this stop in Maps
      </a>
    </section>
  );

  const bibLabel = `Bib ${rider.bib}`;
  return (
    <Page
      isWide
      title={rider.displayName || bibLabel}
      subtitle={rider.displayName ? `${bibLabel} · ${event.name}` : event.name}
      actions={<UnitsSwitch units={units} onChange={setUnits} />}
    >
      {!ride.isConnected && (
        <p className="row offline-banner" role="alert">
          <Icon path={mdiWifiOff} />
          You’re offline. Reconnecting…
        </p>
      )}
      <div className="columns ride-columns">
        <div className="stack">
          <StatusCard ride={ride} status={status} units={units} />
          {stopCard ?? finishCard}
        </div>
        <CourseMap
          route={route}
          restStops={mapStops}
          units={units}
          view={mapView ?? WHOLE_COURSE_VIEW}
          onViewChange={setMapView}
          focus={status.coordinates}
        >
          <RiderLayer track={ride.track} status={status} />
        </CourseMap>
        {stopCard && finishCard}
        {elevationSeries && (
          <Card
            icon={mdiTerrain}
            tone="elevation"
            title="Elevation"
            detail={`${formatQuantity('elevation', course.elevGainM, units)} of climbing`}
          >
            <ElevationProfile
              series={elevationSeries}
              lengthM={lengthM}
              restStops={mapStops}
              units={units}
              riderDistanceM={status.profileDistanceM}
            />
          </Card>
        )}
      </div>
      <p className="footnote">
        Times don’t include stops still to come.
        {!clock.isViewerZone(now) &&
          ` They are in the event’s time zone, ${timeZone.replaceAll('_', ' ')}.`}
      </p>
    </Page>
  );
}
