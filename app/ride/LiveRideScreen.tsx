import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { EventBanner } from '@/app/events/EventBanner';
import { LiveGhostGap } from '@/app/ghost/LiveGhostGap';
import {
  HoldToStopButton,
  rideControlStyles,
} from '@/app/ride/HoldToStopButton';
import { LiveFigures } from '@/app/ride/LiveFigures';
import { LiveNotices } from '@/app/ride/LiveNotices';
import { StaleRidePrompt } from '@/app/ride/StaleRidePrompt';
import { useEndRide } from '@/app/ride/useEndRide';
import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useFailureDialog } from '@/components/ui/useFailureDialog';
import { MAX_FONT_SCALE, SPACING } from '@/constants/design';
import { useAction } from '@/hooks/useAction';
import { useClockTime } from '@/hooks/useClockTime';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';
import {
  getLiveDisplay,
  type RecordingState,
} from '@/lib/recording/liveDisplay';
import { selectActiveRide } from '@/lib/store/recordingSlice';
import { formatStopwatch } from '@/lib/text/time';
import type { ActiveRide } from '@/types/ride';

const STATE_HEADERS = {
  recording: { title: 'Riding', icon: 'record-circle' },
  autoPaused: { title: 'Auto-paused', icon: 'motion-pause' },
  paused: { title: 'Paused', icon: 'pause-circle' },
  notSaving: { title: 'Not saving', icon: 'content-save-alert' },
  noSignal: { title: 'No GPS', icon: 'crosshairs-question' },
} as const satisfies Record<RecordingState, unknown>;

export function LiveRideScreen() {
  const ride = useSelector(selectActiveRide);
  // The recorder lets go of the ride just before the navigation leaves this screen.
  if (!ride) {
    return (
      <Screen title="Finishing…">
        <Skeleton heights={[260, 200]} />
      </Screen>
    );
  }
  return ride.isStale ? (
    <StaleRidePrompt ride={ride} />
  ) : (
    <RideInProgress ride={ride} />
  );
}

function RideInProgress({ ride }: { ride: ActiveRide }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { colors } = useTheme();
  const { recorder } = useServices();
  const { stopRide } = useEndRide();
  const { runAction } = useAction(
    useFailureDialog({ title: 'Your ride is still open', cancelLabel: 'OK' }),
  );
  const { state, stats } = getLiveDisplay(ride, useClockTime());
  const { title, icon } = STATE_HEADERS[state];
  const isPaused = state === 'paused';
  const pauseLabel = isPaused ? 'Resume' : 'Pause';
  const elapsedText = formatStopwatch(stats.elapsedTimeS);

  function togglePause() {
    playHaptic('impact');
    return isPaused ? recorder.resumeRide() : recorder.pauseRide();
  }

  return (
    <Screen
      title={title}
      leading={<Icon name={icon} color={colors.companion} size={28} />}
      trailing={
        <View
          accessible
          role="group"
          aria-label={`Elapsed: ${elapsedText}`}
          style={styles.elapsed}
        >
          <AppText variant="heading" color="onScreen">
            {elapsedText}
          </AppText>
          <AppText variant="label" color="onScreenMuted">
            Elapsed
          </AppText>
        </View>
      }
      footer={
        <>
          <Touchable
            aria-label={pauseLabel}
            onPress={() => runAction(togglePause)}
            style={[
              rideControlStyles.control,
              { backgroundColor: colors.companion },
            ]}
          >
            <Icon
              name={isPaused ? 'play' : 'pause'}
              color={colors.onCompanion}
              size={34}
            />
            <AppText variant="heading" color="onCompanion">
              {pauseLabel}
            </AppText>
          </Touchable>
          <HoldToStopButton
            onHold={() => runAction(() => stopRide({ isConfirmed: true }))}
            onTap={() => runAction(() => stopRide({ isConfirmed: false }))}
          />
        </>
      }
    >
      <View style={styles.cards}>
        <LiveNotices
          hasWriteFailure={ride.hasWriteFailure}
          hasSignal={state !== 'noSignal'}
        />
        <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
          {ride.eventEntryId && (
            <EventBanner entryId={ride.eventEntryId} rideId={ride.id} />
          )}
          <LiveGhostGap
            ride={ride}
            hasSignal={state !== 'noSignal' && state !== 'notSaving'}
          />
          <LiveFigures
            stats={stats}
            pauseTitle={isPaused || state === 'autoPaused' ? title : null}
          />
        </MaxFontScaleContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: SPACING.sm },
  elapsed: { alignItems: 'flex-end' },
});
