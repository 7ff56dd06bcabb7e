import { Platform } from 'react-native';

import type { NoticeProps } from '@/components/ui/Notice';
import type { LocationAccess } from '@/types/location';

interface AccessProblem extends NoticeProps {
  /** No fix can be recorded until it is solved. */
  isBlocking: boolean;
}

/** The name of the background permission in the phone's own settings. */
export const ALWAYS_OPTION = Platform.select({
  android: '“Allow all the time”',
  default: '“Always”',
});

const ACCESS_PROBLEMS = {
  serviceDisabled: {
    icon: 'map-marker-off-outline',
    tone: 'error',
    title: 'Location is switched off',
    message:
      'Location services are off, so nothing can be recorded. Switch them on in your phone’s Settings.',
    isBlocking: true,
  },
  denied: {
    icon: 'map-marker-off-outline',
    tone: 'error',
    title: 'Wheelwake needs your location',
    message: `A ride is recorded from your location. In your phone’s Settings, set it to ${ALWAYS_OPTION}.`,
    isBlocking: true,
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    tone: 'error',
    title: 'Precise location is off',
    message:
      'An approximate location is too rough to measure a ride. Switch on precise location for Wheelwake in your phone’s Settings.',
    isBlocking: true,
  },
  whenInUse: {
    icon: 'cellphone-lock',
    tone: 'warning',
    title: 'Your ride will stop when the phone locks',
    message: `Location is allowed only while Wheelwake is on screen. To record from your pocket, set it to ${ALWAYS_OPTION}.`,
    isBlocking: false,
  },
} satisfies Record<string, AccessProblem>;

/** The most serious obstacle to recording. */
export function findAccessProblem({
  permission,
  isPrecise,
  isServiceEnabled,
}: LocationAccess): AccessProblem | null {
  if (!isServiceEnabled) return ACCESS_PROBLEMS.serviceDisabled;
  if (permission === 'undetermined' || permission === 'denied')
    return ACCESS_PROBLEMS.denied;
  if (!isPrecise) return ACCESS_PROBLEMS.approximate;
  return permission === 'whenInUse' ? ACCESS_PROBLEMS.whenInUse : null;
}
