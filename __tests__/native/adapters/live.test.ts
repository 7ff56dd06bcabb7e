import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform, Share } from 'react-native';

import { createBackend } from '@/lib/firebase/createBackend';
import { createNativeBackend } from '@/lib/native/createNativeBackend';
import { localNotifier } from '@/lib/native/localNotifier';
import { networkService } from '@/lib/native/networkService';
import { shareService } from '@/lib/native/shareService';
import { defineUploadTask } from '@/lib/native/uploadTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: () => 'persistence',
}));
jest.mock('@/lib/firebase/createBackend', () => ({ createBackend: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('localNotifier', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
    // Android 13's answer before the first prompt.
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  });

  it('neither asks nor posts in the background without permission', async () => {
    AppState.currentState = 'background';
    await localNotifier.send('entry', 'Hello');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('asks for permission once, in the foreground, and posts on its Android channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await localNotifier.send('entry', 'Hello');
    await localNotifier.send('entry', 'Again');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'entry',
      content: { body: 'Hello' },
      trigger: { channelId },
    });
  });

  it('never rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.scheduleNotificationAsync.mockRejectedValue(
      new Error('Failed to schedule'),
    );
    await expect(localNotifier.send('entry', 'Hello')).resolves.toBeUndefined();

    Notifications.getPermissionsAsync.mockRejectedValue(
      new Error('Permissions module not found'),
    );
    await expect(localNotifier.requestPermission()).resolves.toBeUndefined();
  });
});

it('shares the URL inside the message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });
  await shareService.shareLink({
    message: 'Follow me:',
    url: 'https://example.com/#s=1',
  });
  expect(share).toHaveBeenCalledWith({
    message: 'Follow me:\nhttps://example.com/#s=1',
  });
});

it('reports an unknown network state as disconnected', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = networkService.subscribe(listener);
  [{}, { isConnected: true }].forEach(addNetworkStateListener.mock.calls[0][0]);
  unsubscribe();
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(remove).toHaveBeenCalled();
});

it('registers the upload task only while there is work, and flushes when it runs', async () => {
  const uploader = { flushUploadQueue: jest.fn(), subscribe: jest.fn() };
  defineUploadTask(uploader);
  const [taskName, runTask] = defineTask.mock.calls[0];
  for (const hasWork of [true, true, false])
    uploader.subscribe.mock.calls[0][0]({ hasWork });
  await runTask();
  await new Promise((resolve) => setTimeout(resolve));

  expect(uploader.flushUploadQueue).toHaveBeenCalledTimes(1);
  expect(registerTaskAsync.mock.calls).toEqual([
    [taskName, { minimumInterval: 15 }],
  ]);
  expect(unregisterTaskAsync.mock.calls).toEqual([[taskName]]);
});

it('registers the upload task again after a failed registration', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  registerTaskAsync.mockRejectedValueOnce(new Error('TaskManager not found'));
  const subscribe = jest.fn();
  defineUploadTask({ subscribe });
  for (let count = 0; count < 3; count++) {
    subscribe.mock.calls[0][0]({ hasWork: true });
    await new Promise((resolve) => setTimeout(resolve));
  }
  expect(registerTaskAsync).toHaveBeenCalledTimes(2);
});

it('creates a backend only when the build has every setting', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_SITE_URL = '';
  expect(createNativeBackend()).toBeNull();

  process.env.EXPO_PUBLIC_SITE_URL = 'https://example.com';
  createNativeBackend();
  expect(createBackend).toHaveBeenCalledWith({
    options: { apiKey: 'key', projectId: 'project' },
    siteUrl: 'https://example.com',
    persistence: 'persistence',
  });
});
