import { readStravaActivities } from '@/lib/formats/readStravaActivities';

const HEADER = 'Activity ID,Activity Date,Activity Name,Activity Type,Filename';
const ROW = '1,2026-06-14,Loop,Ride,activities/1.fit.gz';

test.each([
  ['English headers', `${HEADER}\n${ROW}\n`],
  [
    'translated headers',
    `Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Dateiname\n${ROW}`,
  ],
  ['mixed line ends', `${HEADER}\r\n0,,Manual entry,Run,\n${ROW}\r\n`],
  ['semicolons and CRLF', `${HEADER}\r\n\r\n${ROW}\r\n`.replaceAll(',', ';')],
  [
    'reordered columns under a title',
    'My rides,,\nFilename,Activity Type,Activity Name\nactivities/1.fit.gz, Ride , Loop',
  ],
  [
    'multisport legs that share a file',
    `${HEADER}\n0,,Lake,Swim,activities/1.fit.gz\n${ROW}\n2,,Park,Run,activities/1.fit.gz`,
  ],
])('reads a list with %s', (_title, text) => {
  expect([...readStravaActivities(text)]).toEqual([
    ['activities/1.fit.gz', { name: 'Loop', sport: 'Ride' }],
  ]);
});
