import { getFunctions } from 'firebase/functions';

import { createOrganiserAuth } from '@/web/organiser/account';
import { mountOrganiserPage } from '@/web/organiser/mountOrganiserPage';
import { createFirebaseApp } from '@/web/shared/createFirebaseApp';

const app = createFirebaseApp();
mountOrganiserPage({
  auth: createOrganiserAuth(app),
  functions: getFunctions(app),
});
