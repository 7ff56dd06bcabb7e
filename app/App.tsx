import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { AppRoot } from '@/app/AppRoot';
import { subscribeToAppState } from '@/hooks/appState';
import { useAutoBackup } from '@/hooks/useAutoBackup';
import { useForegroundUploads } from '@/hooks/useForegroundUploads';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services';
import { connectStore, createAppStore } from '@/lib/store/createAppStore';

interface AppProps {
  services: Services;
  /** Called when the first screen can be drawn. */
  onReady?: () => void;
}

/** The entry point supplies the services and the safe-area contexts. */
export function App({ services, onReady }: AppProps) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => connectStore(store, services), [store, services]);
  useForegroundUploads(services.uploader);
  useAutoBackup(services.backup);
  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost }) =>
        subscribeToAppState((state) =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        ),
      ),
    [store],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppRoot onReady={onReady} />
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
