import { mdiBike } from '@mdi/js';
import { memo } from 'react';

import type { LatLon } from '@/types/track';
import { MapLines, MapMarker } from '@/web/map/LeafletMap';
import { Icon } from '@/web/shared/Icon';
import type { RiderStatus } from '@/web/spectator/riderStatus';
import type { Track } from '@/web/spectator/track';

const TrackLine = memo(function TrackLine({ line }: { line: LatLon[] }) {
  return <MapLines lines={[line]} pane="track" weight={5} />;
});

const ClosedLines = memo(function ClosedLines(props: { lines: LatLon[][] }) {
  return props.lines.map((line, index) => (
    <TrackLine key={index} line={line} />
  ));
});

/** A new position redraws the dot and the open line only, however long the ride. */
export function RiderLayer(props: { track: Track; status: RiderStatus }) {
  const { coordinates, areCoordinatesCurrent } = props.status;
  return (
    <>
      <ClosedLines lines={props.track.closedLines} />
      <TrackLine line={props.track.openLine} />
      {coordinates && (
        <MapMarker position={coordinates} level={3}>
          <span
            className="rider-dot"
            role="img"
            aria-label={
              areCoordinatesCurrent ? 'Rider' : 'Rider’s last known position'
            }
            data-current={areCoordinatesCurrent}
          >
            <Icon path={mdiBike} />
          </span>
        </MapMarker>
      )}
    </>
  );
}
