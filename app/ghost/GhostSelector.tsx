import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui/RowGroup';
import { METRIC_COLORS } from '@/constants/themes';
import { formatStopwatch } from '@/lib/text/time';
import type { Ride } from '@/types/ride';

/** The ghost of the next ride, on the Ride tab. */
export function GhostSelector({ ghost }: { ghost: Ride | undefined }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="ghost"
        color={METRIC_COLORS.ghost}
        label="Race a ghost"
        value={
          ghost
            ? `${formatStopwatch(ghost.summary.elapsedTimeS)} · ${ghost.name}`
            : 'Off'
        }
        onPress={() =>
          navigation.navigate('GhostPicker', { hasGhost: ghost !== undefined })
        }
      />
    </RowGroup>
  );
}
