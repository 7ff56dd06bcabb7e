import type { LatLon } from '@/types/track';

/** Android opens a geo: URI in the chosen maps app. Apple's link opens Maps, or its site elsewhere. */
export function buildMapsLink(
  { lat, lon }: LatLon,
  name: string,
  userAgent: string,
): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Parentheses delimit the label of a geo: URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return /Android/.test(userAgent)
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?ll=${coordinates}&q=${label}`;
}
