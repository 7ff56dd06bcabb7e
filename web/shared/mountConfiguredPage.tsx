import { mdiCogOffOutline } from '@mdi/js';
import { initializeApp, type FirebaseApp } from 'firebase/app';

import { MessageCard } from '@/web/shared/Card';
import { mountPage } from '@/web/shared/mountPage';
import { Page } from '@/web/shared/Page';

/** Calls `mount` with the Firebase project that the site was built for, or says that there is none. */
export function mountConfiguredPage(mount: (app: FirebaseApp) => void): void {
  const apiKey = import.meta.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = import.meta.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (apiKey && projectId) return mount(initializeApp({ apiKey, projectId }));

  console.error(
    'The site was built without EXPO_PUBLIC_FIREBASE_API_KEY or EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  );
  mountPage(
    <Page>
      <MessageCard
        icon={mdiCogOffOutline}
        title="This site isn’t set up yet"
        message="Live events are unavailable here. Let the site’s owner know."
      />
    </Page>,
  );
}
