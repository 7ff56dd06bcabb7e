import { useSelector } from 'react-redux';

import { selectProfile } from '@/lib/store/settingsEndpoints';
import type { Profile } from '@/types/profile';

/** `AppRoot` holds the query. A subscription here would dispatch actions for every row that a list mounts. */
export function useProfile(): Profile {
  const profile = useSelector(selectProfile);
  if (!profile)
    throw new Error('useProfile was called before AppRoot loaded the profile');
  return profile;
}
