import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SvgRouteMap } from '@/components/map/SvgRouteMap';
import { TiledRouteMap } from '@/lib/native/TiledRouteMap';
import type { RouteMapProps } from '@/types/map';

/** Google Maps crashes an Android app that has no API key. Apple Maps needs none. */
export function NativeRouteMap(props: RouteMapProps) {
  const hasTiles =
    Platform.OS === 'ios' ||
    Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return hasTiles ? <TiledRouteMap {...props} /> : <SvgRouteMap {...props} />;
}
