import { useEffect } from 'react';

import { ActionDialog } from '@/components/ui/ActionDialog';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { useGetAccountStatusQuery } from '@/lib/store/accountEndpoints';

export const useConflict = (eventCode: string) =>
  useGetAccountStatusQuery().data?.conflicts.find(
    (conflict) => conflict.eventCode === eventCode,
  );

/** Closes by itself if the conflict ends, as when the organiser releases a bib. */
export function ConflictDialog({ eventCode }: { eventCode: string }) {
  const { account } = useServices();
  const { closeDialog } = useDialog();
  const conflict = useConflict(eventCode);
  useEffect(() => {
    if (!conflict) closeDialog();
  }, [conflict, closeDialog]);
  if (!conflict) return null;

  const { eventName, guestEntry, accountEntry } = conflict;
  return (
    <ActionDialog
      icon="flag-checkered"
      title="Which bib is yours?"
      message={`For ${eventName}, this phone has bib ${guestEntry.bib} and your account has bib ${accountEntry.bib}. The one you don’t keep is freed, and its links stop working.`}
      actions={[guestEntry, accountEntry].map(({ id, bib }) => ({
        label: `Keep bib ${bib}`,
        onPress: () => account.resolveConflict(id),
      }))}
      cancelLabel="Decide later"
    />
  );
}
