import { useHealthAction } from '@/app/health/useHealthAction';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/RowGroup';
import type { ThemeColors } from '@/constants/themes';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useGetWorkoutStatusQuery } from '@/lib/store/healthEndpoints';
import type { WorkoutStatus } from '@/types/health';

const STATUS_DISPLAYS: Record<
  WorkoutStatus,
  { icon: IconName; color: keyof ThemeColors; value?: string }
> = {
  unsaved: { icon: 'heart-plus-outline', color: 'accent' },
  saving: { icon: 'sync', color: 'accent', value: 'Saving…' },
  saved: { icon: 'check-circle-outline', color: 'success', value: 'Saved' },
  outdated: { icon: 'update', color: 'warning', value: 'Trimmed since saving' },
  failed: {
    icon: 'alert-circle-outline',
    color: 'error',
    value: 'Not saved. Try again',
  },
};

export function SaveToHealthRow({ rideId }: { rideId: string }) {
  const { health, healthStore } = useServices();
  const { colors } = useTheme();
  const { currentData: status = 'unsaved' } = useGetWorkoutStatusQuery(rideId);
  const { runAction, isBusy } = useHealthAction(
    `Not saved to ${healthStore.name}`,
  );
  const { color, ...display } = STATUS_DISPLAYS[isBusy ? 'saving' : status];
  return (
    <Row
      {...display}
      color={colors[color]}
      label="Save to health store"
      onPress={() => runAction(() => health.saveRide(rideId))}
    />
  );
}
