import { ActionDialog } from '@/components/ui/ActionDialog';
import { useLeaveEventMutation } from '@/lib/store/eventEndpoints';
import type { EntryStatus } from '@/types/live';

export function LeaveEventDialog({ entry }: { entry: EntryStatus }) {
  const [leaveEvent] = useLeaveEventMutation();
  return (
    <ActionDialog
      icon="exit-run"
      tone="error"
      title="Leave this event?"
      message={`Bib ${entry.bib} is released, your links end and your live track is erased. What you record stays on this phone.`}
      actions={[
        {
          label: 'Leave event',
          variant: 'destructive',
          onPress: () => leaveEvent(entry.id).unwrap(),
        },
      ]}
    />
  );
}
