import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeImport } from '@/app/transfer/describeTransfer';
import { SkippedCard } from '@/app/transfer/SkippedCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MetricLabel } from '@/components/ui/Metric';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/design';
import type { ImportProgress } from '@/types/files';

const COUNT_LABELS = [
  ['importedCount', 'Imported'],
  ['duplicateCount', 'Already there'],
  ['skippedCount', 'Skipped'],
] as const;

export function ImportCounts({ progress }: { progress: ImportProgress }) {
  return (
    <View style={styles.counts}>
      {COUNT_LABELS.map(([key, label]) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label}: ${progress[key]}`}
        >
          <AppText variant="metric">
            {progress[key].toLocaleString('en')}
          </AppText>
          <MetricLabel label={label} />
        </View>
      ))}
    </View>
  );
}

export function ImportResult({ progress }: { progress: ImportProgress }) {
  const navigation = useNavigation();
  const { lastRideId, importedCount, duplicateCount, skippedGroups } = progress;
  const action =
    lastRideId && importedCount === 1
      ? {
          label: 'Open the ride',
          onPress: () => navigation.navigate('Report', { rideId: lastRideId }),
        }
      : {
          label: 'Open the log',
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Log' }, { pop: true }),
        };
  return (
    <>
      <Notice
        {...describeImport(progress)}
        action={importedCount + duplicateCount > 0 ? action : undefined}
      />
      <Card>
        <ImportCounts progress={progress} />
      </Card>
      {skippedGroups.length > 0 && <SectionTitle title="Skipped" />}
      {skippedGroups.map((group) => (
        <SkippedCard key={group.reason} group={group} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
