import { useEffect } from 'react';

import { ActionDialog } from '@/components/ui/ActionDialog';
import { useServices } from '@/hooks/useServices';
import type { HealthAccessProblem } from '@/types/health';

const describeProblem = (problem: HealthAccessProblem, storeName: string) =>
  ({
    denied: {
      title: `Wheelwake needs access to ${storeName}`,
      message: `Automatic saving is off. Your rides are safe in Wheelwake. To save them to ${storeName} too, allow workouts, routes, distance and heart rate there.`,
      actionLabel: `Open ${storeName}`,
    },
    notInstalled: {
      title: `${storeName} is missing or out of date`,
      message: `Automatic saving is off. Install or update ${storeName}, then try again.`,
      actionLabel: `Get ${storeName}`,
    },
    unsupported: {
      title: `${storeName} isn’t available on this device`,
      message: 'You can still export any ride as a GPX file.',
      actionLabel: null,
    },
  })[problem];

export function AccessProblemDialog({
  problem,
  onClose,
}: {
  problem: HealthAccessProblem;
  onClose: () => void;
}) {
  const { healthStore } = useServices();
  const { actionLabel, ...texts } = describeProblem(problem, healthStore.name);
  // On unmount, to cover each way of closing. After a kill the dialog is shown again.
  useEffect(() => onClose, [onClose]);
  return (
    <ActionDialog
      icon="heart-off-outline"
      tone="warning"
      {...texts}
      actions={
        actionLabel
          ? [{ label: actionLabel, onPress: () => healthStore.openSettings() }]
          : []
      }
      cancelLabel="Close"
    />
  );
}
