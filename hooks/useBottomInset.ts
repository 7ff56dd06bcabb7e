import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/design';

/** The distance from the bottom edge to the lowest control, on phones with and without a home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}
