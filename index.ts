import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { openExpoConnection } from '@/lib/database/openExpoConnection';
import { locationService } from '@/lib/native/locationService';
import { defineLocationTask } from '@/lib/native/locationTask';
import { NativeRouteMap } from '@/lib/native/NativeRouteMap';
import { systemClock } from '@/lib/native/systemClock';
import { createServices } from '@/lib/services';

const services = createServices({
  clock: systemClock,
  location: locationService,
  openConnection: openExpoConnection,
  createId: randomUUID,
  RouteMap: NativeRouteMap,
});

// The system can start this bundle for the task alone, with no React tree.
defineLocationTask(services.recorder.handleLocations);

void SplashScreen.preventAutoHideAsync();

function Root() {
  return createElement(
    SafeAreaProvider,
    null,
    createElement(App, { services, onReady: SplashScreen.hide }),
  );
}

registerRootComponent(Root);
