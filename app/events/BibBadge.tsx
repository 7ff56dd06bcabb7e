import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export function BibBadge({ bib }: { bib: number }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`Bib ${bib}`}
      style={[styles.badge, { backgroundColor: colors.raised }]}
    >
      <AppText variant="label" color="textMuted">
        Bib
      </AppText>
      <AppText variant="title" color="accent">
        {bib}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 68,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
