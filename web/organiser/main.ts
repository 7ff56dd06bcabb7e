import { getFunctions } from 'firebase/functions';

import { createOrganiserAuth } from '@/web/organiser/account';
import { mountOrganiserPage } from '@/web/organiser/mountOrganiserPage';
import { mountConfiguredPage } from '@/web/shared/mountConfiguredPage';

mountConfiguredPage((app) =>
  mountOrganiserPage({
    auth: createOrganiserAuth(app),
    functions: getFunctions(app),
  }),
);
