import type { ComponentType } from 'react';

import type { LocationService } from '@/types/location';
import type { RouteMapProps } from '@/types/map';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Minutes east of UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection: expo-sqlite in the app, a Node binding in tests and the command line. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** What differs between a phone, the browser and a test. Each entry point supplies its own. */
export interface Adapters {
  clock: Clock;
  location: LocationService;
  openConnection(): Promise<SqlConnection>;
  createId(): string;
  RouteMap: ComponentType<RouteMapProps>;
}
