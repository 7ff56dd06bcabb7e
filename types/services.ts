import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { SignInProviders } from '@/types/account';
import type { FileAdapters } from '@/types/files';
import type { HealthStore } from '@/types/health';
import type { LocationService } from '@/types/location';
import type { RouteMapProps } from '@/types/map';
import type { BluetoothService } from '@/types/sensors';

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

/** Neither call ever rejects. */
export interface Notifier {
  /** The system asks only while the app is on screen, so call this before the phone is locked. */
  requestPermission(): Promise<void>;
  /** A message replaces the previous one with the same `entryId`. A ride's id serves too. */
  send(entryId: string, message: string): Promise<void>;
}

export interface ShareService {
  /** Opens the system share sheet. */
  shareLink(link: { message: string; url: string }): Promise<void>;
}

export interface NetworkService {
  /** Only a hint to retry early: a connected phone may still reach no server. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface FirebaseClients {
  auth: Auth;
  /** The lite client has no offline queue, so a write that fails is never replayed. */
  firestore: Firestore;
  functions: Functions;
}

export interface Backend {
  /** The origin of the web pages. */
  siteUrl: string;
  /** Creates the clients on the first call. Nothing is sent to Firebase before it. */
  getClients(): FirebaseClients;
}

/** What differs between a phone, the browser and a test. Each entry point supplies its own. */
export interface Adapters extends FileAdapters {
  clock: Clock;
  location: LocationService;
  bluetooth: BluetoothService;
  openConnection(): Promise<SqlConnection>;
  createId(): string;
  RouteMap: ComponentType<RouteMapProps>;
  notifier: Notifier;
  share: ShareService;
  network: NetworkService;
  healthStore: HealthStore;
  signInProviders: SignInProviders;
  /** Null in a build without Firebase settings. */
  backend: Backend | null;
}
