import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getAttemptBadge } from '@/app/log/badges';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { getLocalDay } from '@/lib/analysis/log/calendar';
import { formatDay } from '@/lib/text/days';
import { formatQuantity } from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { Attempt } from '@/types/log';

export function AttemptListItem({ attempt }: { attempt: Attempt }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { units } = useProfile();
  const badge = getAttemptBadge(attempt);
  const time = formatStopwatch(attempt.durationS);
  const description = `${formatDay(getLocalDay(attempt))} · ${formatQuantity('speed', attempt.avgSpeedMps, units)}`;
  return (
    <Touchable
      aria-label={[badge?.label, time, description].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Report', { rideId: attempt.rideId })}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="heading">{time}</AppText>
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        </View>
        {badge && <Chip {...badge} />}
        <Icon name="chevron-right" color={colors.textMuted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
