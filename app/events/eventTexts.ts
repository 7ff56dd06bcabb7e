import type { StatusText } from '@/components/ui/Notice';
import type { Options } from '@/components/ui/RadioGroup';
import type { ShareMode } from '@/lib/contracts/entry';
import { POSITION_INTERVAL_MS } from '@/lib/contracts/feed';
import type { EntryState, EntryStatus, EventRideStatus } from '@/types/live';

const MAX_POSITION_AGE_MS = 3 * POSITION_INTERVAL_MS;

export const SHARE_MODES: Options<ShareMode> = {
  invite: {
    label: 'Invite only',
    description: 'Only people who have your private link.',
  },
  team: {
    label: 'Team only',
    description:
      'People who have your link and your team’s code. The organiser hands out the code.',
  },
  public: {
    label: 'Public',
    description: 'Anyone who has a link, for a club page or social media.',
  },
};

const CLOSED_ENTRY_TEXTS: Record<Exclude<EntryState, 'active'>, StatusText> = {
  leaving: {
    icon: 'clock-outline',
    tone: 'warning',
    title: 'Leaving is pending',
    message:
      'No more positions are sent. Your entry and live track are erased as soon as your phone has a signal.',
  },
  released: {
    icon: 'account-off-outline',
    tone: 'warning',
    title: 'Your bib was released',
    message:
      'Your links have ended and your live track is erased. If you didn’t expect this, ask the organiser.',
  },
  eventDeleted: {
    icon: 'calendar-remove-outline',
    tone: 'warning',
    title: 'The event was deleted',
    message:
      'The organiser removed it. Your links have ended and your live track is erased.',
  },
  accessLost: {
    icon: 'lock-alert-outline',
    tone: 'error',
    title: 'This phone lost your entry',
    message:
      'It can’t share or erase anything for this bib. Ask the organiser to release the bib, then claim it again.',
  },
};

export const RIDE_TEXTS = {
  left: {
    icon: 'exit-run',
    tone: 'textMuted',
    title: 'You left the event',
    message: 'Your links have ended and your live track is erased.',
  },
  superseded: {
    icon: 'cellphone-arrow-down',
    tone: 'warning',
    title: 'Another phone took over',
    message:
      'This event ride was started on another phone, so this one has stopped sharing.',
  },
  eventOver: {
    icon: 'calendar-remove-outline',
    tone: 'warning',
    title: 'The event is over',
    message: 'Live sharing closes two days after the event’s date.',
  },
  delayed: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Not getting through',
    message: 'Your positions are saved, and are sent when the signal is back.',
  },
  completed: {
    icon: 'flag-checkered',
    tone: 'success',
    title: 'Course finished',
    message: 'Nothing after the finish line is shared.',
  },
  awaitingRepeat: {
    icon: 'eye-off-outline',
    tone: 'textMuted',
    title: 'Not shared yet',
    message:
      'Supporters still see your finish. If you set off along the course again, this ride replaces it.',
  },
  connecting: {
    icon: 'cloud-sync-outline',
    tone: 'textMuted',
    title: 'Connecting…',
    message: 'Sharing starts with your first position.',
  },
  paused: {
    icon: 'eye-off-outline',
    tone: 'textMuted',
    title: 'Position hidden',
    message: 'Supporters see that you’ve paused, but not where you are.',
  },
  hidden: {
    icon: 'eye-off-outline',
    tone: 'textMuted',
    title: 'Hidden off course',
    message: 'Supporters see where you are once you’re on the course.',
  },
  noGps: {
    icon: 'crosshairs-question',
    tone: 'warning',
    title: 'Waiting for GPS',
    message: 'Supporters get no updates until your phone finds its position.',
  },
  live: {
    icon: 'access-point',
    tone: 'success',
    title: 'Sharing live',
    message: 'Your position is sent every 10 seconds.',
  },
} satisfies Record<string, StatusText>;

/** What the rider must know about the sharing controls, if anything. */
export function describeSharing(entry: EntryStatus): StatusText | null {
  if (entry.state !== 'active') return CLOSED_ENTRY_TEXTS[entry.state];
  const describePending = (title: string, consequence: string): StatusText => ({
    icon: 'clock-outline',
    tone: 'warning',
    title,
    message: `It’s sent as soon as there’s a signal, before any new position. Until then, ${consequence}.`,
  });
  if (entry.isRevokePending)
    return describePending(
      'Revoke is pending',
      'old links show your track so far',
    );
  if (entry.isModePending)
    return describePending(
      'Change is pending',
      `your track so far stays “${SHARE_MODES[entry.confirmedShareMode].label}”`,
    );
  if (entry.isErasePending)
    return describePending(
      'Erasing is pending',
      'your links show the ride that you deleted',
    );
  if (entry.isTeamRefused)
    return {
      icon: 'account-group-outline',
      tone: 'warning',
      title: 'That team was removed',
      message:
        'Sharing is now “Invite only”. Choose another team, or share your private link.',
    };
  if (entry.isSharedLinkEnded)
    return {
      icon: 'link-variant-off',
      tone: 'accent',
      title: 'Old link has ended',
      message: 'Share the new one with the people who may still watch.',
    };
  return null;
}

/** Why this phone no longer shares the ride, or null if it does. */
export function describeSharingEnd(
  entry: EntryStatus | undefined,
  ride: EventRideStatus | undefined,
): StatusText | null {
  if (!entry) return RIDE_TEXTS.left;
  if (entry.state !== 'active') return CLOSED_ENTRY_TEXTS[entry.state];
  return ride?.state === 'superseded' || ride?.state === 'eventOver'
    ? RIDE_TEXTS[ride.state]
    : null;
}

/** Whether positions are getting through, and what supporters see. */
export function describeDelivery(
  ride: EventRideStatus | undefined,
  nowMs: number,
): StatusText {
  if (ride?.isRepeat && !ride.lastPosition)
    return ride.endReason === 'completed'
      ? RIDE_TEXTS.completed
      : RIDE_TEXTS.awaitingRepeat;
  if (!ride?.lastPosition) return RIDE_TEXTS.connecting;
  const { unsentCount, lastPosition } = ride;
  // One unsent position is the one in flight.
  if (unsentCount > 1) return RIDE_TEXTS.delayed;
  if (unsentCount > lastPosition.index) return RIDE_TEXTS.connecting;
  if (ride.endReason === 'completed') return RIDE_TEXTS.completed;
  if (lastPosition.isPaused) return RIDE_TEXTS.paused;
  if (nowMs - lastPosition.t > MAX_POSITION_AGE_MS) return RIDE_TEXTS.noGps;
  return lastPosition.lat === null ? RIDE_TEXTS.hidden : RIDE_TEXTS.live;
}

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

/** `date` is `YYYY-MM-DD`. It is the same day in every time zone. */
export const formatEventDate = (date: string) =>
  DATE_FORMAT.format(Date.parse(date));
