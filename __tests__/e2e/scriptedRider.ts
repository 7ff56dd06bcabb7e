import { createCourse, getCoursePointAt } from '@/lib/analysis/course/course';
import { decodeCourse } from '@/lib/contracts/courseCodec';
import * as calls from '@/lib/contracts/riderCalls';
import { buildShareLink } from '@/lib/contracts/shareLink';

import { createPosition, createRider } from '../helpers/emulatorRider';

/** A rider without the app, who sends exactly the positions on the course that a test gives. */
export async function createScriptedRider(event, siteUrl: string, claim = {}) {
  const course = createCourse(decodeCourse(event.course));
  const rider = await createRider(event.code, { bib: 214, ...claim });

  function createCoursePosition({ courseDistanceM = 0, ageS = 0, ...fields }) {
    const { lat, lon } = getCoursePointAt(course, courseDistanceM);
    const position = createPosition(
      rider.positionCount++,
      Date.now() - ageS * 1000,
    );
    return { ...position, lat, lon, courseDistanceM, ...fields };
  }

  return {
    getEntry: () => rider.entry,
    getLink: () => buildShareLink(siteUrl, rider.entry),
    setShareMode: (shareMode, team?) => rider.setShareMode(shareMode, { team }),
    revokeShareKey: () => rider.updateEntry(calls.revokeShareKey),
    startRide: rider.startRide,
    finishRide: () => rider.updateEntry(calls.finishEventRide),
    eraseTrack: () => rider.updateEntry(calls.eraseRideTrack),
    leaveEvent: () => rider.call(calls.leaveEvent),
    /** Each argument holds `courseDistanceM`, `ageS` or other fields of a LivePosition. */
    async sendPositions(...partialPositions) {
      const positions = partialPositions.map(createCoursePosition);
      await rider.writeHistory(positions, rider.entry);
      await rider.writeFeed(positions.at(-1), rider.entry);
    },
  };
}
