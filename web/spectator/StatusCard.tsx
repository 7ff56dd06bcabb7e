import {
  mdiBike,
  mdiBikeFast,
  mdiClockOutline,
  mdiCrosshairsQuestion,
  mdiFlagCheckered,
  mdiFlagOutline,
  mdiMapMarkerAlertOutline,
  mdiPause,
  mdiSignalOff,
} from '@mdi/js';

import { formatCourseDistance, formatQuantity } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import { IconBadge, type Tone } from '@/web/shared/Icon';
import { describeStatus } from '@/web/spectator/describeStatus';
import type { LiveRide } from '@/web/spectator/FeedFollower';
import type { RiderState, RiderStatus } from '@/web/spectator/riderStatus';

const BADGES: Record<RiderState, { path: string; tone?: Tone }> = {
  notStarted: { path: mdiClockOutline },
  awaitingPosition: { path: mdiCrosshairsQuestion },
  riding: { path: mdiBikeFast, tone: 'success' },
  stopped: { path: mdiBike },
  paused: { path: mdiPause },
  offCourse: { path: mdiMapMarkerAlertOutline, tone: 'warning' },
  stale: { path: mdiSignalOff, tone: 'warning' },
  finished: { path: mdiFlagCheckered, tone: 'success' },
  endedEarly: { path: mdiFlagOutline },
};

interface Props {
  ride: LiveRide;
  status: RiderStatus;
  units: Units;
}

export function StatusCard({ ride, status, units }: Props) {
  const { title, detail } = describeStatus(ride, status, units);
  const { percent, distanceM, courseLengthM, speedMps } = status;
  return (
    <section className="card status-card" aria-label="Progress">
      <div className="row">
        <IconBadge {...BADGES[status.state]} />
        <div className="grow" role="status">
          <h2>{title}</h2>
        </div>
        <span className="figure">
          {percent}
          <small>%</small>
        </span>
      </div>
      {detail && <p className="hint">{detail}</p>}
      <progress aria-label="Course done" max={100} value={percent} />
      <div className="row wrap status-figures">
        <p>
          <strong>{formatCourseDistance(distanceM, units)}</strong> of{' '}
          {formatCourseDistance(courseLengthM, units)}
        </p>
        {speedMps !== null && (
          <strong>{formatQuantity('speed', speedMps, units)}</strong>
        )}
      </div>
    </section>
  );
}
