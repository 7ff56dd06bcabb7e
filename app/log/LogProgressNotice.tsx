import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/design';
import { useUpdateLogQuery } from '@/lib/store/logEndpoints';

const LABEL = 'Updating bests and climbs';

/** Keeps the log up to date while it is mounted. It shows only a long update or a failed one. */
export function LogProgressNotice() {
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
  const fraction = completedTaskCount / (completedTaskCount + pendingTaskCount);
  return (
    <Card style={styles.card}>
      <AppText variant="small">
        {LABEL}… {Math.floor(100 * fraction)} %
      </AppText>
      <ProgressBar label={LABEL} fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
