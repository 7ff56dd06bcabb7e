import { isTable } from 'drizzle-orm';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { createNodeServices } from '@/dev/node/createNodeServices';
import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { createDatabase } from '@/lib/database/database';
import { migrateDatabase, MIGRATIONS } from '@/lib/database/migrations';
import * as schema from '@/lib/database/schema';

let connection;

beforeEach(async () => {
  connection = await openNodeConnection();
});

/** Sorted, with each row's values joined by commas. */
const queryRows = async (sql, ...parameters) =>
  Array.from(await connection.executeQuery(sql, parameters), String).sort();

const formatRows = (rows) => rows.map(String).sort();

describe('migrations', () => {
  it('create the tables of the Drizzle schema', async () => {
    await migrateDatabase(connection);
    const tables = Object.values(schema).filter(isTable).map(getTableConfig);
    expect(
      await queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'"),
    ).toEqual(formatRows(tables.map(({ name }) => name)));

    for (const { name, columns, primaryKeys } of tables) {
      const keyNames = primaryKeys.flatMap((key) =>
        key.columns.map((column) => column.name),
      );
      expect(
        await queryRows(
          'SELECT name, lower(type), "notnull", pk > 0 FROM pragma_table_info(?)',
          name,
        ),
      ).toEqual(
        formatRows(
          columns.map((column) => [
            column.name,
            column.getSQLType(),
            Number(column.notNull),
            Number(column.primary || keyNames.includes(column.name)),
          ]),
        ),
      );
    }
  });

  it('delete the fixes and results of a ride with it', async () => {
    await migrateDatabase(connection);
    expect(
      await queryRows(
        `SELECT name FROM sqlite_schema, pragma_foreign_key_list(name) WHERE "table" = 'rides' AND on_delete = 'CASCADE'`,
      ),
    ).toEqual(
      expect.arrayContaining([
        'attempts',
        'bestEfforts',
        'fixBatches',
        'ghostComparisons',
        'rideCells',
        'rideReports',
      ]),
    );
  });

  it('roll a failed migration back and continue from it', async () => {
    const first = 'CREATE TABLE a (x)';
    await expect(
      migrateDatabase(connection, [first, 'CREATE TABLE b (x); INVALID']),
    ).rejects.toMatchObject({
      message: expect.stringContaining('syntax error'),
    });
    expect(await queryRows('SELECT name FROM sqlite_schema')).toEqual(['a']);
    await migrateDatabase(connection, [first, 'CREATE TABLE b (x)']);
    expect(await queryRows('PRAGMA user_version')).toEqual(['2']);
  });

  it('refuse a database from a newer app', async () => {
    await connection.executeScript(
      `PRAGMA user_version = ${MIGRATIONS.length + 1}`,
    );
    await expect(migrateDatabase(connection)).rejects.toThrow(
      'newer version of the app',
    );
  });
});

describe('the connection', () => {
  it('opens on first use, and again only after a failure', async () => {
    const openConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('locked'))
      .mockResolvedValue(connection);
    const { rides } = createNodeServices({ openConnection }).services;
    expect(openConnection).not.toHaveBeenCalled();
    await expect(rides.countRides()).rejects.toThrow('locked');
    expect(await Promise.all([rides.countRides(), rides.countRides()])).toEqual(
      [0, 0],
    );
    expect(openConnection).toHaveBeenCalledTimes(2);
  });

  it("keeps a write out of another caller's failing transaction", async () => {
    const { runTransaction } = createDatabase(async () => connection);
    const insertRow = (tx, id) =>
      tx.insert(schema.deletedRides).values({ id, deletedAt: 0 });
    await Promise.allSettled([
      runTransaction(async (tx) => {
        await insertRow(tx, 'duplicate');
        await insertRow(tx, 'duplicate');
      }),
      runTransaction((tx) => insertRow(tx, 'committed')),
    ]);
    expect(await queryRows('SELECT id FROM deletedRides')).toEqual([
      'committed',
    ]);
  });

  it('commits to a file in WAL mode', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'wheelwake-'));
    const databasePath = join(directory, 'test.db');
    try {
      await createNodeServices({ databasePath }).services.recorder.startRide();
      connection = await openNodeConnection(databasePath);
      expect(await queryRows('PRAGMA journal_mode')).toEqual(['wal']);
      expect(await queryRows('SELECT id FROM activeRides')).toHaveLength(1);
    } finally {
      rmSync(directory, { recursive: true });
    }
  });
});
