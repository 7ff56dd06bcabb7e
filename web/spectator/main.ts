import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { mountConfiguredPage } from '@/web/shared/mountConfiguredPage';
import { mountSpectatorPage } from '@/web/spectator/mountSpectatorPage';

mountConfiguredPage((app) =>
  mountSpectatorPage({
    firestore: getFirestore(app),
    functions: getFunctions(app),
  }),
);
