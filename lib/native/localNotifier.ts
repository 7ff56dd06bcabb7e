import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { Notifier } from '@/types/services';

const CHANNEL_ID = 'event-rides';

const logFailure = (error: unknown) => console.warn('Notifier:', error);

/** Android allows a second prompt, which would otherwise interrupt the ride at a rest stop. */
let hasPrompted = false;

async function ensurePermission(): Promise<boolean> {
  // Android shows its prompt only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Ride updates',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // Android reports "denied" before it has ever asked, so `status` cannot decide.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const canPrompt =
    canAskAgain && !hasPrompted && AppState.currentState === 'active';
  if (granted || !canPrompt) return granted;
  hasPrompted = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Local notifications only: no push token is ever requested. */
export const localNotifier: Notifier = {
  async requestPermission() {
    await ensurePermission().catch(logFailure);
  },

  async send(entryId, message) {
    try {
      if (!(await ensurePermission())) return;
      // Without a handler, nothing is shown while Live Ride is on the screen.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
      });
      await Notifications.scheduleNotificationAsync({
        // Each message replaces the entry's previous one.
        identifier: entryId,
        content: { body: message },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    } catch (error) {
      logFailure(error);
    }
  },
};
