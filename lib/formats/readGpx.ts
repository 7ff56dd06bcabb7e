import { mapResult, type StreamParser } from '@/lib/formats/streamParser';
import type { TrackFile } from '@/lib/formats/trackFile';
import { findChild, getText, XmlParser } from '@/lib/formats/xml';
import {
  type PointFields,
  XmlTrackBuilder,
} from '@/lib/formats/XmlTrackBuilder';

const CONTAINER_NAMES = new Set(['gpx', 'metadata', 'trk', 'trkseg', 'rte']);

// GPX 1.0 and 1.1, then the extensions of Garmin, Strava, Cluetrust and Wheelwake.
const POINT_FIELDS: PointFields = new Map([
  ['lat', 'lat'],
  ['lon', 'lon'],
  ['time', 't'],
  ['ele', 'altM'],
  ['speed', 'speedMps'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['power', 'powerW'],
  ['powerinwatts', 'powerW'],
  ['accuracym', 'accuracyM'],
]);

// Older Strava exports give the sport as a number.
const STRAVA_SPORTS = new Map([
  ['4', 'hiking'],
  ['9', 'running'],
  ['10', 'walking'],
]);

export function createGpxParser(): StreamParser<TrackFile> {
  const builder = new XmlTrackBuilder(POINT_FIELDS);
  let documentName: string | null = null;
  let isFromStrava = false;

  const parser = new XmlParser(CONTAINER_NAMES, (localName, element) => {
    switch (localName) {
      case 'trkpt':
      case 'rtept':
        builder.addPoint(element);
        break;
      case 'trkseg':
        builder.startSegment();
        break;
      case 'trk':
      case 'rte':
        builder.startTrack({
          name: documentName,
          sport: null,
          isPlanned: localName === 'rte',
        });
        break;
      case 'name':
        if (builder.track)
          builder.track.name = getText(element) ?? documentName;
        else documentName = getText(element);
        break;
      case 'type':
        if (builder.track) {
          const sport = getText(element);
          builder.track.sport =
            (isFromStrava && sport && STRAVA_SPORTS.get(sport)) || sport;
        }
        break;
      case 'extensions':
        if (builder.track) {
          builder.track.settingsAttributes ??= findChild(
            element,
            'rideSettings',
          )?.attributes;
        }
        break;
      case 'gpx':
        isFromStrava = /strava/i.test(element.attributes.creator ?? '');
    }
  });
  return mapResult(parser, (result) => ({ ...builder.file, ...result }));
}
