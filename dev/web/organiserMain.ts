import { connectAuthEmulator } from 'firebase/auth';

import { getEmulatorOrigin } from '@/dev/firebase/emulatorSettings';
import { ORGANISER_LOGIN } from '@/dev/firebase/testLogin';
import { createEmulatorApp } from '@/dev/web/createEmulatorApp';
import { createOrganiserAuth } from '@/web/organiser/account';
import { mountOrganiserPage } from '@/web/organiser/mountOrganiserPage';

const { app, functions } = createEmulatorApp();
const auth = createOrganiserAuth(app);
connectAuthEmulator(auth, getEmulatorOrigin('auth'), { disableWarnings: true });
mountOrganiserPage({ auth, functions, initialLogin: ORGANISER_LOGIN });
