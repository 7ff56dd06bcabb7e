import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeSensorStatus, SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorStatuses } from '@/app/sensors/useSensorStatuses';
import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import { SENSOR_KINDS } from '@/lib/sensors/sensorProfiles';

export function SensorChips() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const statuses = useSensorStatuses();
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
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
              <View style={styles.titleRow}>
                <Icon
                  name={icon}
                  color={
                    isConnected ? METRIC_COLORS[kind] : colors.onScreenMuted
                  }
                  size={16}
                />
                <AppText
                  variant="label"
                  color={isConnected ? 'textMuted' : 'onScreenMuted'}
                >
                  {title}
                </AppText>
              </View>
              <AppText
                variant="small"
                color={isConnected ? 'text' : 'onScreen'}
              >
                {statusText}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  chip: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
