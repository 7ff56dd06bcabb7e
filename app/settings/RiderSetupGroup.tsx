import { BIKE_TYPE_OPTIONS } from '@/app/settings/options';
import {
  getWeightFormProps,
  WEIGHT_FIELDS,
  type WeightKey,
} from '@/app/settings/weightForm';
import { ActionDialog } from '@/components/ui/ActionDialog';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { InputDialog } from '@/components/ui/InputDialog';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { METRIC_COLORS } from '@/constants/themes';
import { useDialog } from '@/hooks/useDialog';
import { useProfile } from '@/hooks/useProfile';
import { useCountRidesQuery } from '@/lib/store/rideEndpoints';
import {
  useApplySetupToPastRidesMutation,
  useUpdateProfileMutation,
} from '@/lib/store/settingsEndpoints';
import {
  formatCount,
  formatQuantity,
  getQuantityParts,
} from '@/lib/text/quantities';
import type { RiderSetup } from '@/types/profile';

export function RiderSetupGroup() {
  const profile = useProfile();
  const { showDialog } = useDialog();
  const { data: rideCount = 0 } = useCountRidesQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const [applyToPastRides] = useApplySetupToPastRidesMutation();

  async function saveSetup(changes: Partial<RiderSetup>) {
    await updateProfile(changes).unwrap();
    // Past rides take the first weight without being asked.
    const isFirstWeight =
      'riderWeightKg' in changes && profile.riderWeightKg === null;
    if (rideCount === 0 || isFirstWeight) return;
    showDialog(
      <ActionDialog
        icon="history"
        title="Apply to past rides too?"
        message={`Saved for new rides. Applying it to your ${formatCount(rideCount, 'past ride')} as well changes the power figures there.`}
        actions={[
          {
            label: 'Apply to past rides',
            onPress: () => applyToPastRides(changes).unwrap(),
          },
        ]}
        cancelLabel="New rides only"
      />,
    );
  }

  function renderWeightRow(key: WeightKey) {
    const { title, icon } = WEIGHT_FIELDS[key];
    const weightKg = profile[key];
    const dialog = (
      <InputDialog
        title={title}
        icon={icon}
        {...getWeightFormProps(key, profile.units)}
        initialText={
          weightKg === null
            ? ''
            : getQuantityParts('weight', weightKg, profile.units).value
        }
        onSubmit={(nextWeightKg) => saveSetup({ [key]: nextWeightKg })}
      />
    );
    const value =
      weightKg === null
        ? 'Not set'
        : formatQuantity('weight', weightKg, profile.units);
    return (
      <Row
        icon={icon}
        color={METRIC_COLORS.power}
        label={title}
        value={value}
        onPress={() => showDialog(dialog)}
      />
    );
  }

  return (
    <RowGroup
      title="You and your bike"
      footnote="Used to estimate your power. Each ride keeps the settings it was ridden with."
    >
      {renderWeightRow('riderWeightKg')}
      {renderWeightRow('bikeWeightKg')}
      <ChoiceRow
        icon="bicycle"
        color={METRIC_COLORS.power}
        label="Bike type"
        options={BIKE_TYPE_OPTIONS}
        selectedValue={profile.bikeType}
        onSelect={(bikeType) => saveSetup({ bikeType })}
      />
    </RowGroup>
  );
}
