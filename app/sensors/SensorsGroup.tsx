import { useNavigation } from '@react-navigation/native';

import { describeSensorStatus, SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorStatuses } from '@/app/sensors/useSensorStatuses';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { METRIC_COLORS } from '@/constants/themes';
import { SENSOR_KINDS } from '@/lib/sensors/sensorProfiles';

export function SensorsGroup() {
  const navigation = useNavigation();
  const statuses = useSensorStatuses();
  return (
    <RowGroup title="Watch and sensors">
      {SENSOR_KINDS.map((kind) => (
        <Row
          key={kind}
          icon={SENSOR_TEXTS[kind].icon}
          color={METRIC_COLORS[kind]}
          label={SENSOR_TEXTS[kind].title}
          value={statuses && describeSensorStatus(kind, statuses[kind])}
          onPress={() => navigation.navigate('Sensor', { kind })}
        />
      ))}
    </RowGroup>
  );
}
