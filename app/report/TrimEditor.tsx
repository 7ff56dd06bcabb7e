import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TotalsMetrics } from '@/app/report/TotalsMetrics';
import { isTrimmed, moveTrimHandle } from '@/app/report/trimRange';
import { TrimStrip } from '@/components/charts/TrimStrip';
import { MapCard } from '@/components/map/MapCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MetricGrid } from '@/components/ui/Metric';
import { FailureNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/design';
import { useAction } from '@/hooks/useAction';
import type { TrimPreview } from '@/lib/analysis/trimPreview';
import { playHaptic } from '@/lib/haptics';
import { useTrimRideMutation } from '@/lib/store/rideEndpoints';
import { formatCount } from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { TrimRange } from '@/types/report';
import type { Ride } from '@/types/ride';

/** How many steps of a screen reader or an arrow key cross the whole ride. */
const STEP_COUNT = 200;

interface TrimEditorProps {
  ride: Ride;
  preview: TrimPreview;
  onClose: () => void;
}

const describeCut = (durationS: number) =>
  Math.round(durationS) > 0
    ? `${formatStopwatch(durationS)} cut`
    : 'Nothing cut';

export function TrimEditor({ ride, preview, onClose }: TrimEditorProps) {
  const [range, setRange] = useState(
    isTrimmed(ride)
      ? { trimStartIdx: ride.trimStartIdx, trimEndIdx: ride.trimEndIdx }
      : preview.suggestedRange,
  );
  const [trimRide] = useTrimRideMutation();
  const { runAction, isBusy, failureMessage } = useAction();
  const { trimStartIdx, trimEndIdx } = range;
  const lastIdx = ride.fixCount - 1;
  const startText = describeCut(preview.getElapsedAtIdx(trimStartIdx));
  const endText = describeCut(
    preview.getElapsedAtIdx(lastIdx) - preview.getElapsedAtIdx(trimEndIdx),
  );

  const moveHandle = (handle: 'start' | 'end', idx: number) =>
    setRange((current) => moveTrimHandle(current, handle, idx, ride.fixCount));

  const saveRange = (savedRange: TrimRange) =>
    runAction(async () => {
      await trimRide({ rideId: ride.id, range: savedRange }).unwrap();
      playHaptic('success');
      onClose();
    });

  return (
    <Screen
      title="Trim"
      onBack={onClose}
      footer={
        <>
          {isTrimmed(ride) && (
            <Button
              label="Untrim"
              variant="onScreen"
              isDisabled={isBusy}
              style={styles.button}
              onPress={() =>
                saveRange({ trimStartIdx: 0, trimEndIdx: lastIdx })
              }
            />
          )}
          <Button
            label="Save"
            variant="main"
            isBusy={isBusy}
            style={styles.button}
            onPress={() => saveRange(range)}
          />
        </>
      }
    >
      <FailureNotice title="The trim wasn’t saved" message={failureMessage} />
      <MapCard
        route={preview.route}
        height={210}
        accessibilityLabel="Map of the part that is kept"
        highlightRange={{
          startDistanceM: preview.getDistanceAtIdx(trimStartIdx),
          endDistanceM: preview.getDistanceAtIdx(trimEndIdx),
        }}
      />
      <Card role="region" aria-label="Kept part">
        {!isTrimmed(ride) && (
          <AppText variant="small" color="textMuted">
            The handles start at your first and last movement. Drag them, then
            save.
          </AppText>
        )}
        <TrimStrip
          profile={preview.profile}
          startFraction={preview.getFractionAtIdx(trimStartIdx)}
          endFraction={preview.getFractionAtIdx(trimEndIdx)}
          startValueText={startText}
          endValueText={endText}
          onChange={(handle, fraction) =>
            moveHandle(handle, preview.getIdxAtFraction(fraction))
          }
          onStep={(handle, direction) =>
            moveHandle(
              handle,
              (handle === 'start' ? trimStartIdx : trimEndIdx) +
                direction * Math.ceil(ride.fixCount / STEP_COUNT),
            )
          }
        />
        <View aria-hidden style={styles.cuts}>
          <AppText variant="small" color="textMuted">
            {startText}
          </AppText>
          <AppText variant="small" color="textMuted">
            {endText}
          </AppText>
        </View>
        <MetricGrid>
          <TotalsMetrics
            totals={preview.getTotals(range)}
            hasElevation={ride.summary.hasElevation}
          />
        </MetricGrid>
      </Card>
      <AppText variant="small" color="onScreenMuted" style={styles.footnote}>
        All {formatCount(ride.fixCount, 'recorded point')} are kept, so you can
        untrim at any time.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  cuts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
  footnote: { textAlign: 'center' },
});
