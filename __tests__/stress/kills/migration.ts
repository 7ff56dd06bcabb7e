import assert from 'node:assert/strict';

import { createTestPhone } from '@/__tests__/helpers/testPhone';
import { createGuestWorkload } from '@/__tests__/stress/kills/guestWorkload';
import { planRecording } from '@/__tests__/stress/kills/recording';
import { simulateKills } from '@/__tests__/stress/kills/simulateKills';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { migrateDatabase, MIGRATIONS } from '@/lib/database/migrations';

const selectSchema = (connection) =>
  connection.executeQuery('SELECT sql FROM sqlite_schema ORDER BY name', []);

/** Copies the tables and columns that `target` has. */
async function copyRows(source, target) {
  const tables = await target.executeQuery(
    `SELECT name, (SELECT group_concat(name) FROM pragma_table_info(tables.name))
     FROM sqlite_schema AS tables WHERE type = 'table'`,
    [],
  );
  for (const [table, columns] of tables) {
    const rows = await source.executeQuery(
      `SELECT ${columns} FROM ${table}`,
      [],
    );
    for (const row of rows) {
      await target.executeQuery(
        `INSERT INTO ${table} (${columns}) VALUES (${row.map(() => '?')})`,
        row,
      );
    }
  }
}

/** Updates the app in mid-ride, from a random earlier schema version, and finishes the ride. */
export function planMigration(random) {
  const recording = planRecording(random);
  const oldVersion = random.pickInteger(1, MIGRATIONS.length - 1);

  return {
    async preparePhone({ connection }) {
      const source = await createTestPhone();
      for (const runStep of recording.steps.slice(0, -1)) await runStep(source);
      await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
      await copyRows(source.connection, connection);
      await migrateDatabase(connection, MIGRATIONS.slice(0, oldVersion));
    },
    steps: [({ rides }) => rides.countRides()],
    async verifyState(phone, completedStepCount) {
      const version = await phone.queryValue('PRAGMA user_version');
      const reference = await openNodeConnection();
      await migrateDatabase(reference, MIGRATIONS.slice(0, version));
      assert.deepEqual(
        await selectSchema(phone.connection),
        await selectSchema(reference),
      );
      if (completedStepCount === 0) return;

      assert.equal(version, MIGRATIONS.length);
      await recording.steps.at(-1)(phone);
      await recording.verifyState(phone, recording.steps.length);
    },
  };
}

export const runCase = (random) =>
  simulateKills(random, () => createGuestWorkload(planMigration(random)), 20);
