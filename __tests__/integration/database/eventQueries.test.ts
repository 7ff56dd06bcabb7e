import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import { createDatabase } from '@/lib/database/database';
import { saveEvent, selectCourse } from '@/lib/database/eventQueries';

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
