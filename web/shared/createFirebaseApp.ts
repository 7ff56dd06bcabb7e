import { initializeApp } from 'firebase/app';

/** `releasePlugin` fails a build that lacks either setting. */
export const createFirebaseApp = () =>
  initializeApp({
    apiKey: import.meta.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: import.meta.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
