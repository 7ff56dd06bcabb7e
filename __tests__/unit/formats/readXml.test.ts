import {
  createFileFixes,
  encodeText,
  FILE_START_T,
  formatGpx,
  formatTcx,
} from '@/__tests__/helpers/rideFiles';
import { readRideFile } from '@/lib/formats/readRideFile';
import { readTrackFile } from '@/lib/formats/readTrackFile';

const readXml = (xml) => readRideFile(encodeText(xml));
const fixes = createFileFixes(6);

const EQUIVALENT_FORMS = {
  'CRLF line ends': (xml) => xml.replaceAll('\n', '\r\n'),
  'CR line ends': (xml) => xml.replaceAll('\n', '\r'),
  'no white space': (xml) => xml.replace(/>\s+/g, '>'),
  'a byte order mark': (xml) => `\ufeff${xml}`,
  'leading blank lines': (xml) => `\n  \n${xml}`,
  'another extension prefix': (xml) => xml.replaceAll('ns3', 'ext'),
  'no extension prefix': (xml) => xml.replaceAll('ns3:', ''),
  'a prefix on every element': (xml) =>
    xml.replace(/<(\/?)(\w+[ >])/g, '<$1g:$2'),
  'spaces around "="': (xml) => xml.replaceAll('="', ' = "'),
  'single quotes': (xml) => xml.replaceAll('"', "'"),
  'padded values': (xml) => xml.replace(/>([\d-][^<]*)</g, '>\n $1 <'),
  'CDATA values': (xml) => xml.replace(/>([\d-][^<]*)</g, '><![CDATA[ $1 ]]><'),
  'decimal commas': (xml) => xml.replace(/(\d)\.(\d+["<])/g, '$1,$2'),
  'times without a zone': (xml) => xml.replaceAll('.000Z', ''),
  'times with a space and "+00:00"': (xml) =>
    xml.replace(/T(\d\d:.*?)Z/g, ' $1+00:00'),
  'tags in comments': (xml) =>
    xml.replaceAll('\n', '\n<!-- <trk><Activity> -->'),
  'trailing NUL bytes': (xml) => `${xml}\0\0\0`,
};

describe.each([
  ['GPX', formatGpx],
  ['TCX', formatTcx],
])('%s', (_format, formatXml) => {
  const xml = formatXml({ name: 'Café &amp; col', segments: [fixes] });

  test.each(Object.entries(EQUIVALENT_FORMS))(
    'gives the same ride with %s',
    (_form, rewriteXml) => {
      expect(readXml(rewriteXml(xml))).toEqual({
        name: 'Café & col',
        utcOffsetMinutes: null,
        fixes,
      });
    },
  );

  test.each([
    ['+05:45', 345],
    ['-0330', -210],
    ['+02', 120],
  ])('reads the zone %s', (zone, utcOffsetMinutes) => {
    const ride = readXml(xml.replaceAll('.000Z', zone));
    expect(ride.utcOffsetMinutes).toBe(utcOffsetMinutes);
    expect(ride.fixes[0].t).toBe(FILE_START_T - utcOffsetMinutes * 60_000);
  });

  test('leaves out a point whose zone does not exist', () => {
    expect(readXml(xml.replace('.000Z', '-99:99'))).toMatchObject({
      utcOffsetMinutes: null,
      fixes: fixes.slice(1),
    });
  });

  test.each([
    { intervalS: 1, breakS: 1, isAfterPause: false },
    { intervalS: 1, breakS: 11, isAfterPause: true },
    { intervalS: 30, breakS: 35, isAfterPause: false },
    { intervalS: 30, breakS: 300, isAfterPause: true },
  ])(
    'sets isAfterPause $isAfterPause for a segment break of $breakS s between samples $intervalS s apart',
    ({ intervalS, breakS, isAfterPause }) => {
      const timesS = [0, intervalS, intervalS + breakS, 2 * intervalS + breakS];
      const points = createFileFixes(4, (index) => ({
        t: FILE_START_T + timesS[index] * 1000,
      }));
      const ride = readXml(
        formatXml({ segments: [points.slice(0, 2), [], points.slice(2)] }),
      );
      expect(ride.fixes.map((fix) => fix.isAfterPause)).toEqual([
        false,
        false,
        isAfterPause,
        false,
      ]);
    },
  );

  test('joins the cycling legs of a multisport file with a pause', () => {
    const points = createFileFixes(80);
    const legs = ['Other', 'Biking', 'Running', 'Biking'].map(
      (sport, index) => ({
        sport,
        segments: [points.slice(index * 20, index * 20 + 20)],
      }),
    );
    expect(readXml(formatXml(...legs)).fixes).toEqual([
      ...points.slice(20, 40),
      { ...points[60], isAfterPause: true },
      ...points.slice(61),
    ]);
  });

  test('joins tracks in order of time', () => {
    expect(
      readXml(
        formatXml(
          { segments: [fixes.slice(3)] },
          { segments: [fixes.slice(0, 3)] },
        ),
      ).fixes,
    ).toEqual(fixes);
  });

  test('names the sport of a file that is not a ride', () => {
    expect(() =>
      readXml(formatXml({ sport: 'Running', segments: [fixes] })),
    ).toThrow('sport is running');
  });

  test.each(['', '01/02/2026 08:00:00'])(
    'rejects points whose time is %j',
    (time) => {
      expect(() => readXml(xml.replace(/2026-[^<]+/g, time))).toThrow(
        'timestamps',
      );
    },
  );

  test('names the line of an element that is not closed', () => {
    expect(() => readXml(xml.replace(/<\/time>/i, ''))).toThrow('line 4');
  });
});

describe('GPX', () => {
  const xml = formatGpx({ segments: [fixes] });

  test("takes the document's name, not an author's or a waypoint's", () => {
    const header =
      '<metadata><name>Sunday</name><author><name>Author</name></author><link href="x"><text>x</text></link></metadata><wpt lat="1" lon="1"><name>Summit</name></wpt>';
    expect(readXml(xml.replace('<trk>', `${header}<trk>`))).toMatchObject({
      name: 'Sunday',
      fixes,
    });
  });

  test("reads numeric sports only in Strava's files", () => {
    const numbered = formatGpx({ sport: 9, segments: [fixes] });
    expect(readXml(numbered).fixes).toEqual(fixes);
    expect(() => readXml(numbered.replace('"test"', '"StravaGPX"'))).toThrow(
      'running',
    );
  });

  test('leaves out a position that rounds to 0, 0', () => {
    const edited = xml.replace('lat="45" lon="-5.5"', 'lat="0" lon="1e-9"');
    expect(readXml(edited).fixes).toEqual(fixes.slice(1));
  });

  test('shortens a long sport in its error', () => {
    const sport = 'run '.repeat(1000);
    expect(() => readXml(formatGpx({ sport, segments: [fixes] }))).toThrow(
      /^.{1,100}$/,
    );
  });

  test('ignores a route beside the track', () => {
    expect(
      readXml(xml.replace('<trk>', '<rte><rtept lat="1" lon="2"/></rte><trk>'))
        .fixes,
    ).toEqual(fixes);
  });
});

test.each([
  [
    'GPX route',
    '<gpx><rte><name>Loop</name><rtept lat="45" lon="-5.5"/></rte></gpx>',
  ],
  [
    'TCX course',
    formatTcx({ segments: [[fixes[0]]] })
      .replace(/<Activity .*?>/, '<Course><Name>Loop</Name>')
      .replace('</Activity>', '</Course>')
      .replaceAll('Activities', 'Courses'),
  ],
])('reads a %s as a planned track, and rejects it as a ride', (_kind, xml) => {
  expect(readTrackFile(encodeText(xml), jest.fn()).tracks).toMatchObject([
    { name: 'Loop', isPlanned: true, points: [{ lat: 45, lon: -5.5 }] },
  ]);
  expect(() => readXml(xml)).toThrow('planned route');
});
