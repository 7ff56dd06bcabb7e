import { MAX_UTC_OFFSET_MINUTES } from '@/lib/formats/limits';
import {
  appendSegmentStart,
  createFilePoint,
  type FileTrack,
  type TrackFile,
  type FilePoint,
} from '@/lib/formats/trackFile';
import { visitTexts, type XmlElement } from '@/lib/formats/xml';

/** The point field that each lower-case element or attribute name supplies. */
export type PointFields = ReadonlyMap<
  string,
  Exclude<keyof FilePoint, 'isAfterPause'>
>;

const ISO_TIME =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?\s*$/i;

/** Some apps write their locale's decimal comma. No writer groups thousands. */
function parseNumber(text: string): number | null {
  const value = Number(text) || Number(text.replace(',', '.'));
  return Number.isFinite(value) && (value !== 0 || text.trim()) ? value : null;
}

/** Collects the tracks of a GPX or TCX document from its elements, in document order. */
export class XmlTrackBuilder {
  readonly file: TrackFile = { tracks: [], utcOffsetMinutes: null };
  track: FileTrack | null = null;
  private isSegmentStart = false;

  constructor(private readonly pointFields: PointFields) {}

  startTrack({
    name,
    sport,
    isPlanned,
  }: Pick<FileTrack, 'name' | 'sport' | 'isPlanned'>): void {
    this.track = { name, sport, isPlanned, points: [] };
    this.file.tracks.push(this.track);
  }

  startSegment(): void {
    this.isSegmentStart = true;
  }

  addPoint(element: XmlElement): void {
    if (!this.track) return;
    const point = createFilePoint();
    const setField = (name: string, text: string) => {
      const field =
        this.pointFields.get(name) ?? this.pointFields.get(name.toLowerCase());
      if (field) {
        point[field] ??=
          field === 't' ? this.parseTime(text) : parseNumber(text);
      }
    };
    for (const name in element.attributes) {
      setField(name, element.attributes[name] ?? '');
    }
    visitTexts(element, setField);

    // Wheelwake starts a segment only after a pause, however short.
    if (this.track.settingsAttributes) point.isAfterPause = this.isSegmentStart;
    if (this.isSegmentStart) appendSegmentStart(this.track.points, point);
    else this.track.points.push(point);
    this.isSegmentStart = false;
  }

  /** A time without a zone is UTC in both formats; `Date.parse` alone would take it as local. */
  private parseTime(text: string): number | null {
    const match = ISO_TIME.exec(text);
    if (!match) return null;
    const wallClockMs = Date.parse(`${match[1]}T${match[2]}Z`);
    if (Number.isNaN(wallClockMs)) return null;
    if (!match[3]) return wallClockMs;

    const [sign, hours, minutes = '0'] = match.slice(3);
    const offsetMinutes = 60 * Number(sign + hours) + Number(sign + minutes);
    if (Math.abs(offsetMinutes) > MAX_UTC_OFFSET_MINUTES) return null;
    // "+00:00" is how many libraries spell "Z", so it says nothing of the rider's zone.
    if (offsetMinutes !== 0) this.file.utcOffsetMinutes ??= offsetMinutes;
    return wallClockMs - offsetMinutes * 60_000;
  }
}
