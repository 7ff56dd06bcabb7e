import { useNavigation } from '@react-navigation/native';

import { ALWAYS_OPTION, findAccessProblem } from '@/app/ride/accessProblems';
import { ActionDialog, type DialogAction } from '@/components/ui/ActionDialog';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useServices } from '@/hooks/useServices';
import { playHaptic } from '@/lib/haptics';
import { useRequestLocationAccessMutation } from '@/lib/store/recordingEndpoints';
import type { LocationAccess } from '@/types/location';
import type { RideOptions } from '@/types/ride';

/** The way from a Start button, through the permission prompts and explainers, to Live Ride. */
export function useStartRide(options?: RideOptions) {
  const { location, recorder, notifier } = useServices();
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const [requestAccess] = useRequestLocationAccessMutation();
  const { runAction, isBusy, failureMessage } = useAction();

  async function startRecording() {
    await recorder.startRide(options);
    playHaptic('impact');
    void notifier.requestPermission();
    navigation.reset({ routes: [{ name: 'LiveRide' }] });
  }

  async function startWithAccess(access: LocationAccess) {
    const problem = findAccessProblem(access);
    if (!problem) return startRecording();
    const actions: DialogAction[] = [
      { label: 'Open Settings', onPress: () => location.openSettings() },
    ];
    if (!problem.isBlocking)
      actions.push({
        label: 'Start anyway',
        variant: 'secondary',
        onPress: startRecording,
      });
    showDialog(
      <ActionDialog {...problem} actions={actions} cancelLabel="Not now" />,
    );
  }

  const requestAccessAndStart = async () =>
    startWithAccess(await requestAccess().unwrap());

  async function checkAccessAndStart() {
    const access = await location.getAccess();
    if (access.permission === 'always' || !access.isServiceEnabled)
      return startWithAccess(access);
    if (access.permission !== 'undetermined') return requestAccessAndStart();
    // Google Play requires this disclosure before the system's prompt for background location.
    showDialog(
      <ActionDialog
        icon="map-marker-path"
        title="Record from your pocket"
        message={`Wheelwake uses your location to record your ride, even while the phone is locked or the app is closed. When your phone asks, choose ${ALWAYS_OPTION}.`}
        actions={[{ label: 'Continue', onPress: requestAccessAndStart }]}
        cancelLabel="Not now"
      />,
    );
  }

  return {
    startRide: () => runAction(checkAccessAndStart),
    isStarting: isBusy,
    failureMessage,
  };
}
