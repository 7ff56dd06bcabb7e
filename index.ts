import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { openExpoConnection } from '@/lib/database/openExpoConnection';
import { bluetoothService } from '@/lib/native/bluetoothService';
import { createNativeBackend } from '@/lib/native/createNativeBackend';
import { filePicker } from '@/lib/native/filePicker';
import { healthConnectStore } from '@/lib/native/healthConnectStore';
import { healthKitStore } from '@/lib/native/healthKitStore';
import { localNotifier } from '@/lib/native/localNotifier';
import { locationService } from '@/lib/native/locationService';
import { defineLocationTask } from '@/lib/native/locationTask';
import {
  clearMediaStore,
  fileSharer,
  mediaStore,
} from '@/lib/native/mediaStore';
import { NativeRouteMap } from '@/lib/native/NativeRouteMap';
import { networkService } from '@/lib/native/networkService';
import { shareService } from '@/lib/native/shareService';
import { createSignInProviders } from '@/lib/native/signInProviders';
import { systemClock } from '@/lib/native/systemClock';
import { defineUploadTask } from '@/lib/native/uploadTask';
import { createServices } from '@/lib/services';

const backend = createNativeBackend();
const services = createServices({
  clock: systemClock,
  location: locationService,
  bluetooth: bluetoothService,
  openConnection: openExpoConnection,
  createId: randomUUID,
  RouteMap: NativeRouteMap,
  filePicker,
  mediaStore,
  fileSharer,
  notifier: localNotifier,
  share: shareService,
  network: networkService,
  healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
  backend,
  signInProviders: createSignInProviders(backend),
});

// The system can start this bundle for a task alone, with no React tree.
defineLocationTask(services.recorder.handleLocations);
defineUploadTask(services.uploader);

clearMediaStore();
void SplashScreen.preventAutoHideAsync();

function Root() {
  return createElement(
    SafeAreaProvider,
    null,
    createElement(App, { services, onReady: SplashScreen.hide }),
  );
}

registerRootComponent(Root);
