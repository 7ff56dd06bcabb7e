import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import type { RouteMapProps } from '@/types/map';

/** The entry point's map, on a card and in the rider's units. */
export function MapCard(mapProps: Omit<RouteMapProps, 'units'>) {
  const { RouteMap } = useServices();
  const { units } = useProfile();
  return (
    <Card style={styles.card}>
      <RouteMap {...mapProps} units={units} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
