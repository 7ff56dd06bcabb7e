import { LeaveEventDialog } from '@/app/events/LeaveEventDialog';
import { SharingControls } from '@/app/events/SharingControls';
import { useEventRide, type EventRideIds } from '@/app/events/useEventRide';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDialog } from '@/hooks/useDialog';

export function LiveSharingDialog(ids: EventRideIds) {
  const { showDialog, closeDialog } = useDialog();
  const { joined, status } = useEventRide(ids);
  const doneButton = (
    <Button label="Done" variant="secondary" onPress={closeDialog} />
  );

  if (!joined) {
    return (
      <Dialog
        {...status}
        message={`${status.message} Your ride is still being recorded.`}
      >
        {doneButton}
      </Dialog>
    );
  }
  return (
    <Dialog {...status} title="Who can watch">
      <SharingControls {...joined} />
      <Button
        label="Leave event"
        icon="exit-run"
        variant="secondary"
        onPress={() => showDialog(<LeaveEventDialog entry={joined.entry} />)}
      />
      {doneButton}
    </Dialog>
  );
}
