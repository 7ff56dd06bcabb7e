import { useTheme } from '@/hooks/useTheme';

export const ROUTE_WIDTH = 3.5;
export const CASING_WIDTH = 6;

export function useRouteColors() {
  const { colors, isDark } = useTheme();
  return {
    /** The outline that gives each grade colour its contrast with the ground. */
    casing: colors.screen,
    dimmed: isDark ? '#636368' : '#B4B8CF',
  };
}
