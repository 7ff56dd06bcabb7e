import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold } from '@expo-google-fonts/barlow/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { RenderErrorScreen } from '@/app/RenderErrorScreen';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { ICON_FONT } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/hooks/useTheme';
import { useRestoreRideQuery } from '@/lib/store/recordingEndpoints';
import {
  useGetAppearanceQuery,
  useGetProfileQuery,
} from '@/lib/store/settingsEndpoints';

const FONTS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  Barlow_800ExtraBold,
  ...ICON_FONT,
};

/** Loads what every screen needs, including a ride that was in progress, before it shows the first one. */
export function AppRoot({ onReady }: { onReady?: () => void }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const appearanceQuery = useGetAppearanceQuery();
  const requiredQueries = [
    useGetProfileQuery(),
    useRestoreRideQuery(undefined, { refetchOnFocus: true }),
  ];
  const systemAppearance = useColorScheme();

  const isReady =
    (areFontsLoaded || fontError !== null) &&
    [appearanceQuery, ...requiredQueries].every((query) => !query.isLoading);
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);
  if (!isReady) return null;

  const appearance = appearanceQuery.data ?? 'system';
  const isDark =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style="light" />
      {requiredQueries.every((query) => query.data !== undefined) ? (
        // On a phone, an uncaught render error ends the process, and the recording with it.
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <RootNavigator />
        </ErrorBoundary>
      ) : (
        <Screen title="Wheelwake">
          <LoadErrorState
            title="Your rides couldn’t be opened"
            onRetry={() => requiredQueries.forEach((query) => query.refetch())}
          />
        </Screen>
      )}
    </ThemeContext>
  );
}
