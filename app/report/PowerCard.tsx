import { BIKE_TYPE_OPTIONS } from '@/app/settings/options';
import { getWeightFormProps } from '@/app/settings/weightForm';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { SingleFieldForm } from '@/components/ui/SingleFieldForm';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { useUpdateProfileMutation } from '@/lib/store/settingsEndpoints';
import { formatNumber, formatQuantity } from '@/lib/text/quantities';
import type { Ride } from '@/types/ride';

export const POWER_SOURCE_LABELS = {
  estimated: 'Estimated',
  measured: 'Measured',
};

export function PowerCard({ ride }: { ride: Ride }) {
  const { units } = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const { avgPowerW, normalizedPowerW, wattsPerKg, powerSource } = ride.summary;
  const hasWeight = ride.riderWeightKg !== null;
  const isMeasured = powerSource === 'measured';

  return (
    <TitledCard
      title="Power"
      icon="lightning-bolt"
      color={METRIC_COLORS.power}
      accessory={<Chip label={POWER_SOURCE_LABELS[powerSource]} />}
    >
      {(hasWeight || isMeasured) && (
        <MetricGrid>
          <Metric
            label="Average power"
            value={formatNumber(avgPowerW)}
            unit="W"
          />
          <Metric
            label="Normalised"
            value={formatNumber(normalizedPowerW)}
            unit="W"
          />
          {hasWeight && (
            <Metric
              label="Power to weight"
              value={formatNumber(wattsPerKg, 2)}
              unit="W/kg"
            />
          )}
        </MetricGrid>
      )}
      {!hasWeight && (
        <>
          <AppText>
            Enter your weight to see {isMeasured ? 'W/kg' : 'power and W/kg'}{' '}
            for your rides.
          </AppText>
          <SingleFieldForm
            {...getWeightFormProps('riderWeightKg', units)}
            submitLabel="Save weight"
            onSubmit={(riderWeightKg) =>
              updateProfile({ riderWeightKg }).unwrap()
            }
          />
        </>
      )}
      {hasWeight && !isMeasured && (
        <AppText variant="small" color="textMuted">
          For {formatQuantity('weight', ride.riderWeightKg, units)} on a{' '}
          {BIKE_TYPE_OPTIONS[ride.bikeType].label.toLowerCase()} bike of{' '}
          {formatQuantity('weight', ride.bikeWeightKg, units)}, riding alone in
          still air. Wind and drafting can’t be seen from GPS.
        </AppText>
      )}
    </TitledCard>
  );
}
