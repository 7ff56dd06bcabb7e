import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { MapBackground } from '@/components/map/MapBackground';
import { NativeRouteMap } from '@/lib/native/NativeRouteMap';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('@/components/ui/Icon', () => ({ Icon: 'Icon' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const createPoint = (lon, distanceM) => ({
  lat: 0,
  lon,
  distanceM,
  gradePct: 0,
});
const PAUSED_ROUTE = [
  [createPoint(179.98, 0), createPoint(179.99, 1000)],
  [createPoint(-179.99, 1000), createPoint(-179.98, 2000)],
];

function renderMap(props = {}, os = 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  render(
    <NativeRouteMap
      route={PAUSED_ROUTE}
      units="metric"
      height={240}
      accessibilityLabel="Route"
      {...props}
    />,
  );
  fireEvent(screen.getByLabelText('Route'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
}

const getPropsByType = (type) =>
  screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

it.each([
  ['ios', null, 1],
  ['android', null, 0],
  ['android', { extra: { hasGoogleMapsKey: false } }, 0],
  ['android', { extra: { hasGoogleMapsKey: true } }, 1],
])('on %s with config %j mounts %d MapView', (os, config, expectedCount) => {
  Constants.expoConfig = config;
  renderMap({}, os);
  expect(getPropsByType('MapView')).toHaveLength(expectedCount);
  expect(getPropsByType(MapBackground.type)).toHaveLength(1 - expectedCount);
});

it('frames a route that crosses the antimeridian', () => {
  renderMap();
  const [{ region }] = getPropsByType('MapView');
  expect(Math.abs(region.longitude)).toBeCloseTo(180);
  expect(region.longitudeDelta).toBeGreaterThan(0.04);
  expect(region.longitudeDelta).toBeLessThan(0.08);
});

it('colours only highlightRange, with no line across the pause', () => {
  renderMap({ highlightRange: { startDistanceM: 500, endDistanceM: 2000 } });
  const longitudes = getPropsByType('Polyline')
    .filter(({ zIndex }) => zIndex > 0)
    .map(({ coordinates }) => coordinates.map(({ longitude }) => longitude));
  expect(longitudes).toEqual([
    [expect.closeTo(179.985, 6), 179.99],
    [-179.99, -179.98],
  ]);
});

it('puts a marker at its coordinates', () => {
  renderMap({
    markers: [{ id: 'cursor', lat: 0, lon: 179.987, color: 'red' }],
  });
  expect(getPropsByType('Marker').at(-1).coordinate).toEqual({
    latitude: 0,
    longitude: 179.987,
  });
});

it('shows the empty state, and no tiles, for an empty route', () => {
  renderMap({ route: [] });
  expect(screen.getByText('No route to draw')).toBeOnTheScreen();
  expect(getPropsByType('MapView')).toEqual([]);
});
