import type { FallbackProps } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { selectHasActiveRide } from '@/lib/store/recordingSlice';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const hasActiveRide = useSelector(selectHasActiveRide);
  return (
    <Screen title="Wheelwake">
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This screen couldn’t be shown"
        message={
          hasActiveRide
            ? 'Your ride isn’t affected, and nothing has been lost.'
            : 'Your rides are safe.'
        }
        action={{
          label: hasActiveRide ? 'Back to my ride' : 'Start again',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
