import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  FIREBASE_OPTIONS,
} from '@/dev/firebase/emulatorSettings';

export function createEmulatorApp() {
  const app = initializeApp(FIREBASE_OPTIONS);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  return { app, functions };
}
