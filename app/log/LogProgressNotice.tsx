import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { useUpdateLogQuery } from '@/lib/store/logEndpoints';

const LABEL = 'Updating bests and climbs';

/** Keeps the log up to date while it is mounted. It shows only a long update or a failed one. */
export function LogProgressNotice() {
  const { colors } = useTheme();
  const { data: progress, refetch } = useUpdateLogQuery();
  if (progress?.hasFailure)
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title="Bests and climbs are incomplete"
        message="Your rides are safe. If your phone is out of storage, free some space."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  if (!progress?.pendingTaskCount) return null;

  const { completedTaskCount, pendingTaskCount } = progress;
  const percent = Math.floor(
    (100 * completedTaskCount) / (completedTaskCount + pendingTaskCount),
  );
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={LABEL}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <AppText variant="small">
        {LABEL}… {percent} %
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: colors.accent },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  bar: { height: 6, borderRadius: RADIUS.full },
});
