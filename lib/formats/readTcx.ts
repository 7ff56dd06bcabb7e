import { mapResult, type StreamParser } from '@/lib/formats/streamParser';
import type { TrackFile } from '@/lib/formats/trackFile';
import { getText, XmlParser } from '@/lib/formats/xml';
import {
  type PointFields,
  XmlTrackBuilder,
} from '@/lib/formats/XmlTrackBuilder';

// A multisport <Transition> is not listed, so its points are skipped with it.
const CONTAINER_NAMES = new Set([
  'TrainingCenterDatabase',
  'Activities',
  'MultiSportSession',
  'FirstSport',
  'NextSport',
  'Activity',
  'Courses',
  'Course',
  'Lap',
  'Track',
]);

const POINT_FIELDS: PointFields = new Map([
  ['time', 't'],
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lon'],
  ['altitudemeters', 'altM'],
  // The only <Value> of a track point is the one in <HeartRateBpm>.
  ['value', 'hr'],
  ['cadence', 'cadence'],
  ['speed', 'speedMps'],
  ['watts', 'powerW'],
]);

export function createTcxParser(): StreamParser<TrackFile> {
  const builder = new XmlTrackBuilder(POINT_FIELDS);

  const parser = new XmlParser(CONTAINER_NAMES, (localName, element) => {
    switch (localName) {
      case 'Trackpoint':
        builder.addPoint(element);
        break;
      case 'Track':
        builder.startSegment();
        break;
      case 'Activity':
      case 'Course':
        builder.startTrack({
          name: null,
          sport: element.attributes.Sport ?? null,
          isPlanned: localName === 'Course',
        });
        break;
      // An activity has no name of its own; its notes are the nearest thing to a title.
      case 'Name':
      case 'Notes':
        if (builder.track) {
          builder.track.name ??=
            getText(element)?.split(/[\r\n]/, 1)[0] ?? null;
        }
    }
  });
  return mapResult(parser, (result) => ({ ...builder.file, ...result }));
}
