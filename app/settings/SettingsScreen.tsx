import { AccountGroup } from '@/app/account/AccountGroup';
import { DeleteGroup } from '@/app/account/DeleteGroup';
import { SensorsGroup } from '@/app/sensors/SensorsGroup';
import { AboutGroup } from '@/app/settings/AboutGroup';
import { APPEARANCE_OPTIONS, UNITS_OPTIONS } from '@/app/settings/options';
import { RiderSetupGroup } from '@/app/settings/RiderSetupGroup';
import { RidesGroup } from '@/app/settings/RidesGroup';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';
import {
  useGetAppearanceQuery,
  useSetAppearanceMutation,
  useUpdateProfileMutation,
} from '@/lib/store/settingsEndpoints';

export function SettingsScreen() {
  const profile = useProfile();
  const { data: appearance = 'system' } = useGetAppearanceQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const [setAppearance] = useSetAppearanceMutation();
  return (
    <Screen title="Settings">
      <AccountGroup />
      <RiderSetupGroup />
      <RowGroup title="Display">
        <ChoiceRow
          icon="ruler"
          label="Units"
          options={UNITS_OPTIONS}
          selectedValue={profile.units}
          onSelect={(units) => updateProfile({ units }).unwrap()}
        />
        <ChoiceRow
          icon="theme-light-dark"
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance}
          onSelect={(nextAppearance) => setAppearance(nextAppearance).unwrap()}
        />
      </RowGroup>
      <SensorsGroup />
      <RidesGroup />
      <DeleteGroup />
      <AboutGroup />
    </Screen>
  );
}
