import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import { createDatabase } from '@/lib/database/database';
import { saveEvent, selectCourse } from '@/lib/database/eventQueries';
import { migrateDatabase, MIGRATIONS } from '@/lib/database/migrations';
import { eventRides } from '@/lib/database/schema';

// An organiser who gets no reply can submit the same form again with another code and course.
it('keeps apart the courses of two events that share an id', async () => {
  const { runTransaction } = createDatabase(() =>
    openNodeConnection(':memory:'),
  );
  for (const [code, lat] of Object.entries({ SHORT1: 45, LONG01: 46 })) {
    const course = encodeCourse([6, 7].map((lon) => ({ lat, lon, altM: 0 })));
    const event = { id: 'form', code, courseVersion: 1, course };
    await runTransaction((tx) => saveEvent(tx, event));
    const storedCourse = await runTransaction((tx) => selectCourse(tx, event));
    expect(storedCourse.lat[0]).toBe(lat);
  }
});

it('marks as a repeat only an unsent ride of migration 8 that continued to the finish', async () => {
  const connection = await openNodeConnection();
  await migrateDatabase(connection, MIGRATIONS.slice(0, 8));
  await connection.executeScript(`
    INSERT INTO events VALUES ('AB12CD', '{}', '{}');
    INSERT INTO eventEntries (id, eventCode, entry, state, isTeamRefused)
      VALUES ('entry', 'AB12CD', '{}', 'active', 0);
    INSERT INTO eventRides (rideId, entryId, startedAt, state, notifiedDistanceM, endReason, resumeDistanceM)
      VALUES ('race', 'entry', 0, 'starting', 0, 'completed', NULL), ('home', 'entry', 1, 'starting', 0, 'completed', 5000);`);
  const { runTransaction } = createDatabase(async () => connection);
  expect(
    await runTransaction((tx) => tx.select().from(eventRides)),
  ).toMatchObject([
    { rideId: 'race', isRepeat: false },
    { rideId: 'home', isRepeat: true },
  ]);
});
