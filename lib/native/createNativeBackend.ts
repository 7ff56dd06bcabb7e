import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { createBackend } from '@/lib/firebase/createBackend';
import type { Backend } from '@/types/services';

// The package's public types omit what only its React Native build exports.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: typeof AsyncStorage,
  ): Persistence;
}

/** Null unless the build has every setting. Expo inlines only `process.env.NAME`, so none is destructured. */
export function createNativeBackend(): Backend | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const siteUrl = process.env.EXPO_PUBLIC_SITE_URL;
  if (!apiKey || !projectId || !siteUrl) return null;
  return createBackend({
    options: { apiKey, projectId },
    siteUrl,
    persistence: getReactNativePersistence(AsyncStorage),
  });
}
