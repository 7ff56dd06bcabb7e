import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeSensorStatus, SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorStatuses } from '@/app/sensors/useSensorStatuses';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import { SENSOR_KINDS } from '@/lib/sensors/sensorProfiles';

export function SensorChips() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const statuses = useSensorStatuses();
  return (
    <View style={styles.row}>
      {SENSOR_KINDS.map((kind) => {
        const { title, icon } = SENSOR_TEXTS[kind];
        const statusText = statuses
          ? describeSensorStatus(kind, statuses[kind])
          : '…';
        const isConnected = statuses?.[kind]?.isConnected;
        return (
          <Touchable
            key={kind}
            aria-label={`${title}: ${statusText}`}
            onPress={() => navigation.navigate('Sensor', { kind })}
            style={[
              styles.chip,
              {
                backgroundColor: isConnected
                  ? colors.card
                  : colors.screenRaised,
              },
            ]}
          >
            <Icon
              name={icon}
              color={isConnected ? METRIC_COLORS[kind] : colors.onScreenMuted}
              size={24}
            />
            <View style={styles.text}>
              <AppText
                variant="label"
                color={isConnected ? 'textMuted' : 'onScreenMuted'}
              >
                {title}
              </AppText>
              <AppText
                variant="small"
                color={isConnected ? 'text' : 'onScreen'}
              >
                {statusText}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
