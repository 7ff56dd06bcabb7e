import { useNavigation } from '@react-navigation/native';

import { ActionDialog, type DialogAction } from '@/components/ui/ActionDialog';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { playHaptic } from '@/lib/haptics';
import { useFinishRideMutation } from '@/lib/store/recordingEndpoints';

const MIN_FIX_COUNT = 11;

/** The ways out of Live Ride, with the questions that guard them. */
export function useEndRide() {
  const { recorder } = useServices();
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const [finishRideMutation] = useFinishRideMutation();

  async function finishRide() {
    const rideId = await finishRideMutation().unwrap();
    playHaptic('success');
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Log' } },
        { name: 'Report', params: { rideId, isJustFinished: true } },
      ],
    });
  }

  const discardAction: DialogAction = {
    label: 'Discard ride',
    variant: 'destructive',
    async onPress() {
      await recorder.discardRide();
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    },
  };

  function confirmDiscard() {
    showDialog(
      <ActionDialog
        icon="trash-can-outline"
        tone="error"
        title="Discard this ride?"
        message="Everything recorded for it will be erased. This can’t be undone."
        actions={[discardAction]}
      />,
    );
  }

  async function stopRide({ isConfirmed }: { isConfirmed: boolean }) {
    const ride = recorder.getActiveRide();
    if (!ride) return;
    // After a failed write, fixCount leaves out the fixes that wait in memory.
    if (ride.fixCount < MIN_FIX_COUNT && !ride.hasWriteFailure) {
      const saveAction: DialogAction = {
        label: 'Save anyway',
        variant: 'secondary',
        onPress: finishRide,
      };
      showDialog(
        <ActionDialog
          icon="timer-sand"
          tone="warning"
          title="Almost nothing was recorded"
          message="This ride is too short for a report."
          actions={
            ride.fixCount > 0 ? [discardAction, saveAction] : [discardAction]
          }
          cancelLabel="Keep riding"
        />,
      );
    } else if (isConfirmed) {
      await finishRide();
    } else {
      showDialog(
        <ActionDialog
          icon="flag-checkered"
          title="Finish this ride?"
          message="Holding the stop button finishes without this question."
          actions={[{ label: 'Finish ride', onPress: finishRide }]}
          cancelLabel="Keep riding"
        />,
      );
    }
  }

  return { stopRide, confirmDiscard };
}
