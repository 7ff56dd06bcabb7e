import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createFirebaseApp } from '@/web/shared/createFirebaseApp';
import { mountSpectatorPage } from '@/web/spectator/mountSpectatorPage';

const app = createFirebaseApp();
mountSpectatorPage({
  firestore: getFirestore(app),
  functions: getFunctions(app),
});
