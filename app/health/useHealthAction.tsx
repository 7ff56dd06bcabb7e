import { useFailureDialog } from '@/components/ui/useFailureDialog';
import { useAction } from '@/hooks/useAction';

/** An action whose failure is shown in a dialog. */
export function useHealthAction(failureTitle: string) {
  return useAction(
    useFailureDialog({ title: failureTitle, icon: 'heart-off-outline' }),
  );
}
