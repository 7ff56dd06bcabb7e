import { isTrimmed } from '@/app/report/trimRange';
import { ActionDialog, type DialogAction } from '@/components/ui/ActionDialog';
import { Row } from '@/components/ui/RowGroup';
import { useDialog } from '@/hooks/useDialog';
import { useShareRideMutation } from '@/lib/store/transferEndpoints';
import type { Ride } from '@/types/ride';

const CONTENT_MESSAGE =
  'The file holds your route, times, sensor data and weight.';

export function ExportRideRow({ ride }: { ride: Ride }) {
  const { showDialog } = useDialog();
  const [shareRide] = useShareRideMutation();
  const createAction = (
    label: string,
    isTrimApplied: boolean,
  ): DialogAction => ({
    label,
    variant: isTrimApplied ? 'primary' : 'secondary',
    onPress: () => shareRide({ rideId: ride.id, isTrimApplied }).unwrap(),
  });
  const dialog = (
    <ActionDialog
      icon="tray-arrow-up"
      title="Export as GPX"
      message={
        isTrimmed(ride)
          ? `${CONTENT_MESSAGE} With the whole recording, other apps also show what you trimmed.`
          : CONTENT_MESSAGE
      }
      actions={
        isTrimmed(ride)
          ? [
              createAction('Export trimmed ride', true),
              createAction('Export whole recording', false),
            ]
          : [createAction('Export ride', true)]
      }
    />
  );
  return (
    <Row
      icon="tray-arrow-up"
      label="Export as GPX"
      onPress={() => showDialog(dialog)}
    />
  );
}
