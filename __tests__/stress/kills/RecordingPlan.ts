import assert from 'node:assert/strict';

import { range } from 'd3-array';

import {
  createFix,
  createLocation,
  START_TIME,
} from '@/__tests__/helpers/testPhone';
import { assertTracks, loadTracks } from '@/__tests__/stress/kills/storedRides';

/** Builds the steps of consecutive rides, with the fixes that must be stored after each step. */
export class RecordingPlan {
  steps = [];
  tracks = [];
  elapsedS = 0;
  /** Indexed by the number of completed steps. */
  fixCounts = [0];
  isAfterPause = false;

  addStep(action) {
    const { elapsedS } = this;
    this.fixCounts.push(this.tracks.flat().length);
    this.steps.push((phone) => {
      phone.setElapsed(elapsedS);
      return action(phone);
    });
  }

  startRide(options = {}) {
    this.tracks.push([]);
    this.isAfterPause = false;
    this.addStep(({ recorder }) => recorder.startRide(options));
  }

  /** Like a phone after a restart, it first repeats the last location that was stored. */
  deliverLocations(locationCount, { isPaused = false } = {}) {
    const repeatedTimesS = this.tracks
      .at(-1)
      .slice(-1)
      .map(({ t }) => (t - START_TIME) / 1000);
    const timesS = range(locationCount).map(() => ++this.elapsedS);
    for (const timeS of isPaused ? [] : timesS) {
      const { isAfterPause } = this;
      this.tracks.at(-1).push({ ...createFix(timeS), isAfterPause });
      this.isAfterPause = false;
    }
    this.addStep(({ location }) =>
      location.deliverLocations(
        [...repeatedTimesS, ...timesS].map((timeS) => createLocation(timeS)),
      ),
    );
  }

  pauseRide(durationS) {
    this.addStep(({ recorder }) => recorder.pauseRide());
    this.deliverLocations(durationS, { isPaused: true });
    this.addStep(({ recorder }) => recorder.resumeRide());
    this.isAfterPause = true;
  }

  finishRide() {
    this.addStep(async ({ recorder }) => {
      if (await recorder.restoreRide()) await recorder.finishRide();
    });
  }

  /** The interrupted step may have stored some of its fixes. */
  verifyState = async (phone, completedStepCount) => {
    const activeRide = await phone.recorder.restoreRide();
    const activeRows = await phone.connection.executeQuery(
      'SELECT t FROM activeFixes ORDER BY idx',
      [],
    );
    const getTimes = (tracks) => tracks.flat().map(({ t }) => t);
    const times = [...getTimes(await loadTracks(phone)), ...activeRows.flat()];
    const fixCount = Math.max(times.length, this.fixCounts[completedStepCount]);
    assert.deepEqual(times, getTimes(this.tracks).slice(0, fixCount));

    assert.equal(activeRide?.fixCount ?? 0, activeRows.length);
    if (completedStepCount === this.steps.length)
      await assertTracks(phone, { required: this.tracks });
  };
}
