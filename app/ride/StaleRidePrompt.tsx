import { useEndRide } from '@/app/ride/useEndRide';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { Screen } from '@/components/ui/Screen';
import { METRIC_COLORS } from '@/constants/themes';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { getQuantityParts } from '@/lib/text/quantities';
import { formatStartTime, formatStopwatch } from '@/lib/text/time';
import type { ActiveRide } from '@/types/ride';

export function StaleRidePrompt({
  ride: { startedAt, stats },
}: {
  ride: ActiveRide;
}) {
  const { recorder, clock } = useServices();
  const { units } = useProfile();
  const { stopRide, confirmDiscard } = useEndRide();
  const { runAction, isBusy, failureMessage } = useAction();
  const startText = formatStartTime({
    startedAt,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(startedAt),
  });
  return (
    <Screen title="Unfinished ride">
      <TitledCard title="Still riding?" icon="clock-alert-outline">
        <AppText color="textMuted">
          You started this ride on {startText}. Nothing has been recorded for
          more than 6 hours.
        </AppText>
        <MetricGrid>
          <Metric
            label="Distance"
            color={METRIC_COLORS.distance}
            {...getQuantityParts('distance', stats.distanceM, units)}
          />
          <Metric
            label="Moving time"
            color={METRIC_COLORS.time}
            value={formatStopwatch(stats.movingTimeS)}
          />
        </MetricGrid>
        <ErrorText message={failureMessage} />
        <Button
          label="Finish ride"
          isDisabled={isBusy}
          onPress={() => runAction(() => stopRide({ isConfirmed: true }))}
        />
        <Button
          label="Resume ride"
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => runAction(() => recorder.resumeRide())}
        />
        <Button
          label="Discard ride"
          variant="secondary"
          isDisabled={isBusy}
          onPress={confirmDiscard}
        />
      </TitledCard>
    </Screen>
  );
}
