import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS } from '@/dev/firebase/emulatorSettings';
import { createEmulatorApp } from '@/dev/web/createEmulatorApp';
import { mountSpectatorPage } from '@/web/spectator/mountSpectatorPage';

const { app, functions } = createEmulatorApp();
const firestore = getFirestore(app);
connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
mountSpectatorPage({ firestore, functions });
