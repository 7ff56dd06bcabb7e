import type { PortableRide } from '@/types/files';
import type { Fix } from '@/types/track';

const WHEELWAKE_NAMESPACE = 'urn:wheelwake:gpx:1';
const FIXES_PER_CHUNK = 256;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wheelwake"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
 xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1"
 xmlns:ww="${WHEELWAKE_NAMESPACE}">`;

/** XML 1.0 cannot hold control characters, even as references. */
const escapeText = (text: string) =>
  text
    .replace(/[^\u0020-\ufffd]/g, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');

const formatElement = (name: string, content: string | number | null) =>
  content === null || content === '' ? '' : `<${name}>${content}</${name}>`;

function formatSettings({
  fixes,
  utcOffsetMinutes,
  isExcluded,
  setup,
  trimRange,
}: PortableRide): string {
  const attributes = Object.entries({
    fixCount: fixes.length,
    utcOffsetMinutes,
    isExcluded,
    ...trimRange,
    ...setup,
  })
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}="${value}"`);
  return `<ww:rideSettings ${attributes.join(' ')}/>`;
}

function formatPoint(fix: Fix): string {
  const extensions =
    formatElement(
      'gpxtpx:TrackPointExtension',
      formatElement('gpxtpx:hr', fix.hr) +
        formatElement('gpxtpx:cad', fix.cadence),
    ) +
    formatElement('gpxpx:PowerInWatts', fix.powerW) +
    // Strava's tag has no prefix, and the GPX schema requires a foreign namespace.
    (fix.powerW === null
      ? ''
      : `<power xmlns="${WHEELWAKE_NAMESPACE}">${fix.powerW}</power>`) +
    formatElement('ww:speed', fix.speedMps) +
    formatElement('ww:accuracyM', fix.accuracyM);
  const content =
    formatElement('ele', fix.altM) +
    formatElement('time', new Date(fix.t).toISOString().replace('.000', '')) +
    formatElement('extensions', extensions);
  // toFixed, because xsd:decimal has no exponent.
  return `<trkpt lat="${fix.lat.toFixed(7)}" lon="${fix.lon.toFixed(7)}">${content}</trkpt>\n`;
}

/** Yields a GPX 1.1 document in UTF-8 chunks. `readRideFile` restores `ride` from it. */
export function* writeGpx(ride: PortableRide): Generator<Uint8Array, void> {
  const encoder = new TextEncoder();
  let text = `${DOCUMENT_START}
<trk>${formatElement('name', escapeText(ride.name ?? ''))}<type>cycling</type>
<extensions>${formatSettings(ride)}</extensions>
<trkseg>\n`;
  for (const [index, fix] of ride.fixes.entries()) {
    if (fix.isAfterPause && index > 0) text += '</trkseg>\n<trkseg>\n';
    text += formatPoint(fix);
    if ((index + 1) % FIXES_PER_CHUNK === 0) {
      yield encoder.encode(text);
      text = '';
    }
  }
  yield encoder.encode(`${text}</trkseg></trk>\n</gpx>\n`);
}
