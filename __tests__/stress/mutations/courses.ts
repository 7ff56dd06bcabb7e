import { encodeText } from '@/__tests__/helpers/rideFiles';
import {
  assertFiniteNumbers,
  assertMessageLength,
  createMutatedFile,
  TRACK_ENCODERS,
} from '@/__tests__/stress/mutations/files';
import { createCourse } from '@/lib/analysis/course/course';
import { decodeCourse, encodeCourse } from '@/lib/contracts/courseCodec';
import { courseInputSchema } from '@/lib/contracts/eventInput';
import { parseInput } from '@/lib/contracts/failures';
import { readCourseFile } from '@/lib/formats/readCourseFile';
import { ExplainedError } from '@/lib/text/failures';

const encodeGeoJson = (fixes) =>
  encodeText(
    JSON.stringify({
      type: 'Feature',
      properties: { name: 'Long route' },
      geometry: {
        type: 'LineString',
        coordinates: fixes.map(({ lon, lat, altM }) => [lon, lat, altM]),
      },
    }),
  );

const formatRoutePoint = ({ lat, lon, altM }) =>
  `<rtept lat="${lat}" lon="${lon}"><ele>${altM}</ele></rtept>`;

const encodeGpxRoute = (fixes) =>
  encodeText(`<gpx><rte>${fixes.map(formatRoutePoint).join('')}</rte></gpx>`);

const ENCODERS = [...TRACK_ENCODERS, encodeGeoJson, encodeGpxRoute];

export async function runCase(random) {
  const bytes = createMutatedFile(random, ENCODERS);
  try {
    const { points } = readCourseFile('course.gpx', bytes);
    const course = parseInput(courseInputSchema, encodeCourse(points));
    assertFiniteNumbers(createCourse(decodeCourse(course)));
    return ['accepted'];
  } catch (error) {
    if (!(error instanceof ExplainedError)) throw error;
    assertMessageLength(error.userMessage);
    return [`refused: ${error.code ?? error.reason}`];
  }
}
