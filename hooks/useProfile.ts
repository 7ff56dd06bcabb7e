import { useGetProfileQuery } from '@/lib/store/settingsEndpoints';
import type { Profile } from '@/types/profile';

export function useProfile(): Profile {
  const { data: profile } = useGetProfileQuery();
  if (!profile)
    throw new Error('useProfile was called before AppRoot loaded the profile');
  return profile;
}
