import { formatCourseDistance } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import { formatElapsedTime } from '@/web/spectator/eventClock';
import type { LiveRide } from '@/web/spectator/FeedFollower';
import type { RiderStatus } from '@/web/spectator/riderStatus';

export function describeStatus(
  { feed, isConnected }: LiveRide,
  status: RiderStatus,
  units: Units,
): { title: string; detail?: string } {
  switch (status.state) {
    case 'notStarted':
      return {
        title: 'Rider has not started',
        detail: 'This page updates when they set off.',
      };
    case 'awaitingPosition':
      return { title: 'Started', detail: 'Waiting for the first position.' };
    case 'riding':
      return { title: 'Riding' };
    case 'stopped':
      return {
        title:
          status.stationaryTimeS < 60
            ? 'Stopped'
            : `Stopped for ${formatElapsedTime(status.stationaryTimeS)}`,
      };
    case 'paused':
      return {
        title: 'Paused',
        detail: 'Their position is hidden until they ride on.',
      };
    case 'offCourse':
      return {
        title: 'Off course',
        detail: !status.areCoordinatesCurrent
          ? 'Their position shows once they are at the course.'
          : status.distanceM > 0
            ? 'Times count from where they left the course.'
            : 'They haven’t started the course yet.',
      };
    case 'stale':
      return {
        title: `Last update ${formatElapsedTime(status.ageS)} ago`,
        detail: feed.position?.isPaused
          ? 'The ride was paused then.'
          : isConnected
            ? 'Their phone may have no signal.'
            : undefined,
      };
    case 'finished':
      return { title: 'Finished' };
    case 'endedEarly': {
      const ridden = formatCourseDistance(status.distanceM, units);
      const left = formatCourseDistance(
        status.courseLengthM - status.distanceM,
        units,
      );
      return {
        title: 'Finished early',
        detail: `The ride ended at ${ridden}, ${left} short of the finish.`,
      };
    }
  }
}
